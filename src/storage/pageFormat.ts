import * as v from 'valibot';

import { RHYTHM_GROUPS } from '@/ecg/rhythmIds';
import type { HistoryPage } from '@/progress/history';
import { RATE_METHODS } from '@/quiz/question';
import { getQuestion, IDLE_PLAY_STATE, type Session } from '@/quiz/session';

import { attemptRowSchema, decodeAttempt, encodeAttempt } from './attemptRow';
import { localDateSchema, stripDurationSchema, timestampSchema } from './fieldSchemas';
import { encodePlayState, playStateSchema } from './playStateFormat';
import { MODE_CODES, RHYTHM_CODES, SESSION_STATE_CODES } from './savedCodes';

/** The fields that most sessions lack. */
const extrasSchema = v.object({
  rhythmPool: v.optional(v.array(v.number())),
  stage: v.optional(v.picklist(RHYTHM_GROUPS)),
  isStepByStep: v.optional(v.boolean()),
  rateMethod: v.optional(v.picklist(RATE_METHODS)),
  deadlineAtMs: v.optional(timestampSchema),
  dailyDate: v.optional(localDateSchema),
  playState: v.optional(playStateSchema),
});

/** decodeSession names the columns. */
const sessionRowSchema = v.tuple([
  v.string(),
  v.number(),
  v.number(),
  timestampSchema,
  v.nullable(v.number()),
  v.nullable(localDateSchema),
  stripDurationSchema,
  v.number(),
  extrasSchema,
  v.array(attemptRowSchema),
]);

function encodeExtras(session: Session): v.InferInput<typeof extrasSchema> {
  return {
    rhythmPool: session.rhythmPool?.map((rhythmId) => RHYTHM_CODES.encode(rhythmId)),
    stage: session.stage,
    isStepByStep: session.isStepByStep,
    rateMethod: session.rateMethod,
    deadlineAtMs: session.deadlineAtMs ?? undefined,
    dailyDate: session.dailyDate ?? undefined,
    playState: session.state === 'inProgress' ? encodePlayState(session) : undefined,
  };
}

function encodeSession(session: Session): v.InferInput<typeof sessionRowSchema> {
  const { startedAtMs, endedAtMs, attempts } = session;
  const origin = { startedAtMs, firstSequence: attempts[0]?.sequence ?? 0 };
  return [
    session.id,
    MODE_CODES.encode(session.mode),
    SESSION_STATE_CODES.encode(session.state),
    startedAtMs,
    endedAtMs === null ? null : endedAtMs - startedAtMs,
    session.studyDay,
    session.stripDurationS,
    origin.firstSequence,
    encodeExtras(session),
    attempts.map((attempt) => encodeAttempt(attempt, origin)),
  ];
}

function decodeSession([
  id,
  modeCode,
  stateCode,
  startedAtMs,
  durationMs,
  studyDay,
  stripDurationS,
  firstSequence,
  extras,
  attemptRows,
]: v.InferOutput<typeof sessionRowSchema>): Session {
  const mode = MODE_CODES.decode(modeCode);
  const origin = { startedAtMs, firstSequence };
  return {
    id,
    mode,
    state: SESSION_STATE_CODES.decode(stateCode),
    startedAtMs,
    endedAtMs: durationMs === null ? null : startedAtMs + durationMs,
    studyDay,
    stripDurationS,
    rhythmPool: extras.rhythmPool?.map(RHYTHM_CODES.decode),
    stage: extras.stage,
    isStepByStep: extras.isStepByStep,
    rateMethod: extras.rateMethod,
    deadlineAtMs: extras.deadlineAtMs ?? null,
    dailyDate: extras.dailyDate ?? null,
    attempts: attemptRows.map((attemptRow) => decodeAttempt(attemptRow, mode, origin)),
    ...(extras.playState ?? IDLE_PLAY_STATE),
  };
}

function isEndedOrPlayable(session: Session): boolean {
  if (session.state !== 'inProgress') return true;
  return session.pendingQuestions.length > 0 && !!getQuestion(session, session.questionIndex);
}

export const pageSchema: v.GenericSchema<unknown, HistoryPage> = v.array(
  v.pipe(sessionRowSchema, v.transform(decodeSession), v.check(isEndedOrPlayable)),
);

export function encodePage(page: HistoryPage): unknown {
  return page.map(encodeSession);
}
