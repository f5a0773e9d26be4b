import * as v from 'valibot';

import { COMPENSATIONS, PRIMARY_DISORDERS } from '@/abg/abgCase';
import { PICTURE_IDS } from '@/abg/advanced/clinicalPictures';
import { INTERVAL_IDS } from '@/ecg/intervals/beatIntervals';
import { RATE_METHODS, type Answer, type Question, type QuestionKind } from '@/quiz/question';
import type { PlayState, Session } from '@/quiz/session';
import { UINT32_RANGE } from '@/random/mulberry32';

import {
  localDateSchema,
  rhythmIdSchema,
  stepChoicesSchema,
  stripDurationSchema,
  stripLevelSchema,
  timestampSchema,
} from './fieldSchemas';

/** One schema for each kind of `Union`. */
type SchemasByKind<Union extends Question | Answer> = {
  readonly [Kind in QuestionKind]: v.GenericSchema<Extract<Union, { kind: Kind }>>;
};

export const stripKeySchema = v.object({
  rhythmId: rhythmIdSchema,
  seed: v.pipe(v.number(), v.integer(), v.minValue(0), v.ltValue(UINT32_RANGE)),
  durationS: stripDurationSchema,
  level: stripLevelSchema,
});

const GAS_VALUE_SCHEMAS = { pH: v.number(), paco2: v.number(), hco3: v.number(), pao2: v.number() };

const abgCaseSchema = v.object({
  ...GAS_VALUE_SCHEMAS,
  primary: v.picklist(PRIMARY_DISORDERS),
  compensation: v.picklist(COMPENSATIONS),
});

const advancedCaseSchema = v.object({
  ...GAS_VALUE_SCHEMAS,
  oxygenPercent: v.number(),
  sodium: v.number(),
  chloride: v.number(),
  pictureId: v.picklist(PICTURE_IDS),
});

const QUESTION_SCHEMAS: SchemasByKind<Question> = {
  strip: v.object({
    kind: v.literal('strip'),
    stripKey: stripKeySchema,
    watch: v.optional(v.object({ falseAlarmCount: v.number(), noticeMs: v.nullable(v.number()) })),
  }),
  rate: v.object({
    kind: v.literal('rate'),
    stripKey: stripKeySchema,
    method: v.picklist(RATE_METHODS),
  }),
  interval: v.object({
    kind: v.literal('interval'),
    stripKey: stripKeySchema,
    beatIndex: v.number(),
    intervalId: v.picklist(INTERVAL_IDS),
    expectedMs: v.nullable(v.number()),
  }),
  abg: v.object({ kind: v.literal('abg'), abgCase: abgCaseSchema }),
  quickAbg: v.object({ kind: v.literal('quickAbg'), abgCase: abgCaseSchema }),
  advancedAbg: v.object({ kind: v.literal('advancedAbg'), advancedCase: advancedCaseSchema }),
};

const ANSWER_SCHEMAS: SchemasByKind<Answer> = {
  strip: v.object({ kind: v.literal('strip'), chosen: v.nullable(rhythmIdSchema) }),
  rate: v.object({ kind: v.literal('rate'), enteredBpm: v.number() }),
  interval: v.object({
    kind: v.literal('interval'),
    measurement: v.nullable(
      v.object({ durationMs: v.nullable(v.number()), fromMs: v.nullable(v.number()) }),
    ),
  }),
  abg: v.object({ kind: v.literal('abg'), stepChoices: stepChoicesSchema }),
  quickAbg: v.object({ kind: v.literal('quickAbg'), stepChoices: stepChoicesSchema }),
  advancedAbg: v.object({ kind: v.literal('advancedAbg'), stepChoices: stepChoicesSchema }),
};

const pendingQuestionSchema = v.intersect([
  v.union(Object.values(QUESTION_SCHEMAS)),
  v.object({
    reviewedMiss: v.optional(v.object({ sessionId: v.string(), attemptIndex: v.number() })),
  }),
]);

/** At most one session a mode is open, so play state is saved by field name. */
export const playStateSchema: v.GenericSchema<PlayState> = v.object({
  questionIndex: v.number(),
  questionShownAtMs: timestampSchema,
  pendingQuestions: v.array(pendingQuestionSchema),
  stepChoices: stepChoicesSchema,
  drafts: v.array(
    v.object({
      answer: v.nullable(v.union(Object.values(ANSWER_SCHEMAS))),
      date: localDateSchema,
      isFlagged: v.boolean(),
      answeredMs: v.number(),
    }),
  ),
  openWatch: v.optional(v.object({ positionMs: v.number(), falseAlarmCount: v.number() })),
  lockedUntilMs: timestampSchema,
  checkpointAtMs: timestampSchema,
});

export function encodePlayState(session: Session): PlayState {
  return {
    questionIndex: session.questionIndex,
    questionShownAtMs: session.questionShownAtMs,
    pendingQuestions: session.pendingQuestions,
    stepChoices: session.stepChoices,
    drafts: session.drafts,
    openWatch: session.openWatch,
    lockedUntilMs: session.lockedUntilMs,
    checkpointAtMs: session.checkpointAtMs,
  };
}
