import * as v from 'valibot';

import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { BADGE_IDS, type EarnedBadges } from '@/progress/badges';
import { BASICS_TOPIC_IDS } from '@/progress/lessons';
import { THEME_SETTINGS, type Profile } from '@/progress/profile';

import { localDateSchema, stripDurationSchema, timestampSchema } from './fieldSchemas';

export interface ProfileDocument {
  readonly profile: Profile;
  /** Marks a reset in an existing key, since a full store would refuse a new one. */
  readonly isResetPending: boolean;
}

export const profileDocumentSchema: v.GenericSchema<unknown, ProfileDocument> = v.object({
  profile: v.object({
    stripDurationS: stripDurationSchema,
    isVibrationOn: v.boolean(),
    theme: v.picklist(THEME_SETTINGS),
    disclaimerAcceptedAtMs: v.nullable(timestampSchema),
    studyDays: v.array(localDateSchema),
    dailyDates: v.array(localDateSchema),
    lessonsRead: v.array(v.picklist([...BASICS_TOPIC_IDS, ...RHYTHM_IDS])),
  }),
  isResetPending: v.boolean(),
});

export const badgesSchema: v.GenericSchema<unknown, EarnedBadges> = v.record(
  v.picklist(BADGE_IDS),
  v.object({ earnedAtMs: timestampSchema, sessionId: v.string() }),
);
