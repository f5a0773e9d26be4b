import * as v from 'valibot';

import { GAS_UNITS } from '@/abg/gasUnits';
import { DAY_START_HOURS } from '@/calendar/localDate';
import { INTERVAL_UNITS } from '@/ecg/formatInterval';
import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { BADGE_IDS, NO_BADGES, type EarnedBadges } from '@/progress/badges';
import { BASICS_TOPIC_IDS } from '@/progress/lessons';
import { DEFAULT_PROFILE, THEME_SETTINGS, type Profile } from '@/progress/profile';
import { MIN_POOL_SIZE } from '@/quiz/pickQuestions';

import {
  examRuleEntries,
  localDateSchema,
  rhythmIdSchema,
  stripDurationSchema,
  stripLevelSchema,
  timestampSchema,
} from './fieldSchemas';
import { salvageFields, salvageValue, type ReportMalformed } from './salvage';

type ProfileSchemas = {
  readonly [Field in keyof Profile]: v.GenericSchema<unknown, Profile[Field]>;
};

const PROFILE_SCHEMAS: ProfileSchemas = {
  ...examRuleEntries,
  hasExtraTime: v.boolean(),
  plannedExam: v.nullable(v.object({ examId: examRuleEntries.examId, date: localDateSchema })),
  offeredRhythmIds: v.pipe(v.array(rhythmIdSchema), v.minLength(MIN_POOL_SIZE)),
  stripLevel: stripLevelSchema,
  stripDurationS: stripDurationSchema,
  intervalUnit: v.picklist(INTERVAL_UNITS),
  gasUnit: v.picklist(GAS_UNITS),
  isStripDescriptionOn: v.boolean(),
  isVibrationOn: v.boolean(),
  theme: v.picklist(THEME_SETTINGS),
  dayStartHour: v.picklist(DAY_START_HOURS),
  isBasicsSkipped: v.boolean(),
  isPathExtended: v.boolean(),
  disclaimerAcceptedAtMs: v.nullable(timestampSchema),
  studyDays: v.array(localDateSchema),
  excusedDays: v.array(localDateSchema),
  dailyDates: v.array(localDateSchema),
  lessonsRead: v.array(v.picklist([...BASICS_TOPIC_IDS, ...RHYTHM_IDS])),
  lessonPositions: v.record(
    v.picklist(BASICS_TOPIC_IDS),
    v.pipe(v.number(), v.integer(), v.minValue(0)),
  ),
};

const badgesSchema: v.GenericSchema<unknown, EarnedBadges> = v.record(
  v.picklist(BADGE_IDS),
  v.object({ earnedAtMs: timestampSchema, sessionId: v.string() }),
);

/** A field that is malformed, or that an earlier release did not save, takes its default. */
export function decodeProfile(data: unknown, reportMalformed: ReportMalformed): Profile {
  return { ...DEFAULT_PROFILE, ...salvageFields(PROFILE_SCHEMAS, data, reportMalformed) };
}

export function decodeBadges(data: unknown, reportMalformed: ReportMalformed): EarnedBadges {
  return salvageValue(badgesSchema, data, reportMalformed) ?? NO_BADGES;
}
