import * as v from 'valibot';

import { COMPENSATIONS, PRIMARY_DISORDERS } from '@/abg/abgCase';
import { RATE_METHODS } from '@/quiz/question';
import type { PlayState, Session } from '@/quiz/session';

import { rhythmIdSchema, stripDurationSchema, timestampSchema } from './fieldSchemas';

const stripKeyEntries = {
  rhythmId: rhythmIdSchema,
  seed: v.number(),
  durationS: stripDurationSchema,
};

const questionSchema = v.variant('kind', [
  v.object({
    kind: v.literal('strip'),
    ...stripKeyEntries,
    reviewedMiss: v.optional(v.object({ sessionId: v.string(), attemptIndex: v.number() })),
  }),
  v.object({ kind: v.literal('rate'), ...stripKeyEntries, method: v.picklist(RATE_METHODS) }),
  v.object({
    kind: v.literal('abg'),
    abgCase: v.object({
      pH: v.number(),
      paco2: v.number(),
      hco3: v.number(),
      pao2: v.number(),
      primary: v.picklist(PRIMARY_DISORDERS),
      compensation: v.picklist(COMPENSATIONS),
    }),
  }),
]);

/** At most three sessions are open at once, so their play state is saved by field name. */
export const playStateSchema: v.GenericSchema<PlayState> = v.object({
  questionIndex: v.number(),
  questionShownAtMs: timestampSchema,
  pendingQuestions: v.array(questionSchema),
  stepChoices: v.array(v.number()),
  drafts: v.array(
    v.object({
      chosen: v.nullable(rhythmIdSchema),
      isFlagged: v.boolean(),
      answeredMs: v.number(),
    }),
  ),
  lockedUntilMs: timestampSchema,
});

export function encodePlayState(session: Session): PlayState {
  return {
    questionIndex: session.questionIndex,
    questionShownAtMs: session.questionShownAtMs,
    pendingQuestions: session.pendingQuestions,
    stepChoices: session.stepChoices,
    drafts: session.drafts,
    lockedUntilMs: session.lockedUntilMs,
  };
}
