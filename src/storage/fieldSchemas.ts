import * as v from 'valibot';

import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { STRIP_DURATIONS_S, STRIP_LEVELS } from '@/ecg/strip';
import { EXAM_IDS, PASS_PERCENTS } from '@/quiz/exams';

export const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

/** A session that follows a clock reset to 1970 starts at a negative time. */
export const timestampSchema = v.pipe(
  v.number(),
  v.minValue(-MAX_TIMESTAMP_MS),
  v.maxValue(MAX_TIMESTAMP_MS),
);
export const localDateSchema = v.pipe(v.string(), v.isoDate());
export const rhythmIdSchema = v.picklist(RHYTHM_IDS);
export const stripDurationSchema = v.picklist(STRIP_DURATIONS_S);
export const stripLevelSchema = v.picklist(STRIP_LEVELS);
export const stepChoicesSchema = v.record(v.string(), v.string());
export const rowSchema = v.custom<readonly unknown[]>(Array.isArray);

export const examRuleEntries = {
  examId: v.picklist(EXAM_IDS),
  passPercent: v.picklist(PASS_PERCENTS),
  hasLethalRule: v.boolean(),
};
