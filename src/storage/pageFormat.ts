import * as v from 'valibot';

import type { HistoryPage } from '@/progress/history';
import { getQuestion, IDLE_PLAY_STATE, type Session } from '@/quiz/session';

import { decodeAttempt, encodeAttempt, type RowOrigin } from './attemptRow';
import { configRowSchema, decodeConfig, encodeConfig } from './configFormat';
import { localDateSchema, rowSchema, timestampSchema } from './fieldSchemas';
import { migrateVersion1Page } from './migrateVersion1';
import { encodePlayState, playStateSchema } from './playStateFormat';
import { MODE_CODES, SESSION_STATE_CODES } from './savedCodes';

/** The origin date of a session with no attempts. */
const EPOCH_DATE = '1970-01-01';

/** The fields that most sessions lack. */
const extrasSchema = v.object({
  deadlineAtMs: v.optional(timestampSchema),
  dailyDate: v.optional(localDateSchema),
  isResultUnseen: v.optional(v.boolean()),
  playState: v.optional(playStateSchema),
});

/** decodeSession names the columns. */
const sessionRowSchema = v.tuple([
  v.string(),
  v.number(),
  v.number(),
  timestampSchema,
  v.nullable(v.number()),
  localDateSchema,
  v.number(),
  configRowSchema,
  extrasSchema,
  v.array(rowSchema),
]);

function encodeExtras(session: Session): v.InferInput<typeof extrasSchema> {
  return {
    deadlineAtMs: session.deadlineAtMs ?? undefined,
    dailyDate: session.dailyDate ?? undefined,
    isResultUnseen: session.isResultUnseen || undefined,
    playState: session.state === 'inProgress' ? encodePlayState(session) : undefined,
  };
}

function encodeSession(session: Session): v.InferInput<typeof sessionRowSchema> {
  const { startedAtMs, endedAtMs, attempts } = session;
  const origin: RowOrigin = {
    startedAtMs,
    firstDate: attempts[0]?.date ?? EPOCH_DATE,
    firstSequence: attempts[0]?.sequence ?? 0,
  };
  return [
    session.id,
    MODE_CODES.encode(session.mode),
    SESSION_STATE_CODES.encode(session.state),
    startedAtMs,
    endedAtMs === null ? null : endedAtMs - startedAtMs,
    origin.firstDate,
    origin.firstSequence,
    encodeConfig(session.config),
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
  firstDate,
  firstSequence,
  configRow,
  extras,
  attemptRows,
]: v.InferOutput<typeof sessionRowSchema>): Session {
  const origin = { startedAtMs, firstDate, firstSequence };
  return {
    id,
    mode: MODE_CODES.decode(modeCode),
    config: decodeConfig(configRow),
    state: SESSION_STATE_CODES.decode(stateCode),
    startedAtMs,
    endedAtMs: durationMs === null ? null : startedAtMs + durationMs,
    deadlineAtMs: extras.deadlineAtMs ?? null,
    dailyDate: extras.dailyDate ?? null,
    isResultUnseen: extras.isResultUnseen ?? false,
    attempts: attemptRows.map((attemptRow) => decodeAttempt(attemptRow, origin)),
    ...(extras.playState ?? IDLE_PLAY_STATE),
  };
}

function isEndedOrPlayable(session: Session): boolean {
  if (session.state !== 'inProgress') return true;
  return session.pendingQuestions.length > 0 && !!getQuestion(session, session.questionIndex);
}

const pageSchema: v.GenericSchema<unknown, HistoryPage> = v.array(
  v.pipe(sessionRowSchema, v.transform(decodeSession), v.check(isEndedOrPlayable)),
);

/** Throws if `data` is malformed. */
export function decodePage(data: unknown, version: number): HistoryPage {
  return v.parse(pageSchema, version === 1 ? migrateVersion1Page(data) : data);
}

export function encodePage(page: HistoryPage): unknown {
  return page.map(encodeSession);
}
