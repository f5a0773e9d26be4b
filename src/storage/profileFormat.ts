import * as v from 'valibot';

import { INTERVAL_UNITS } from '@/ecg/formatInterval';
import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { BADGE_IDS, type EarnedBadges } from '@/progress/badges';
import { BASICS_TOPIC_IDS } from '@/progress/lessons';
import { DEFAULT_PROFILE, THEME_SETTINGS, type Profile } from '@/progress/profile';

import {
  localDateSchema,
  rhythmIdSchema,
  stripDurationSchema,
  stripLevelSchema,
  timestampSchema,
} from './fieldSchemas';

export interface ProfileDocument {
  readonly profile: Profile;
  /** Marks a reset in an existing key, since a full store would refuse a new one. */
  readonly isResetPending: boolean;
}

const profileDocumentSchema: v.GenericSchema<unknown, ProfileDocument> = v.object({
  profile: v.object({
    offeredRhythmIds: v.optional(v.array(rhythmIdSchema), () => [
      ...DEFAULT_PROFILE.offeredRhythmIds,
    ]),
    stripLevel: v.optional(stripLevelSchema, DEFAULT_PROFILE.stripLevel),
    stripDurationS: stripDurationSchema,
    intervalUnit: v.optional(v.picklist(INTERVAL_UNITS), DEFAULT_PROFILE.intervalUnit),
    isVibrationOn: v.boolean(),
    theme: v.picklist(THEME_SETTINGS),
    disclaimerAcceptedAtMs: v.nullable(timestampSchema),
    studyDays: v.array(localDateSchema),
    dailyDates: v.array(localDateSchema),
    lessonsRead: v.array(v.picklist([...BASICS_TOPIC_IDS, ...RHYTHM_IDS])),
  }),
  isResetPending: v.boolean(),
});

const badgesSchema: v.GenericSchema<unknown, EarnedBadges> = v.record(
  v.picklist(BADGE_IDS),
  v.object({ earnedAtMs: timestampSchema, sessionId: v.string() }),
);

export function decodeProfileDocument(data: unknown): ProfileDocument {
  return v.parse(profileDocumentSchema, data);
}

export function decodeBadges(data: unknown): EarnedBadges {
  return v.parse(badgesSchema, data);
}
