import * as v from 'valibot';

import type { HistoryPage } from '@/progress/history';
import { DEFAULT_PROFILE } from '@/progress/profile';
import { getQuestion, IDLE_PLAY_STATE, type Session } from '@/quiz/session';
import { resolveConfig, type SessionConfig } from '@/quiz/sessionConfig';

import { decodeAttempt, encodeAttempt, type RowOrigin } from './attemptRow';
import { decodeArray, decodeNumber, decodeTimestamp } from './cells';
import { decodeConfig, encodeConfig } from './configFormat';
import { localDateSchema, rowSchema, timestampSchema } from './fieldSchemas';
import { migrateVersion1Page } from './migrateVersion1';
import { encodePlayState, playStateSchema } from './playStateFormat';
import {
  salvageFields,
  salvageRows,
  salvageValue,
  tryDecode,
  type ReportMalformed,
  type SalvagedFields,
} from './salvage';
import { MODE_CODES, SESSION_STATE_CODES } from './savedCodes';
import type { SavedData } from './savedData';

/** The origin date of a session with no attempts. */
const EPOCH_DATE = '1970-01-01';

/** The fields that most sessions lack. */
const EXTRA_SCHEMAS = {
  deadlineAtMs: timestampSchema,
  dailyDate: localDateSchema,
  isLearnUsed: v.boolean(),
  flaggedIndexes: v.array(v.number()),
  isResultUnseen: v.boolean(),
  playState: playStateSchema,
};

/** Sessions repeat a few configs, so a session row holds an index into `configs`. */
const pageSchema = v.object({
  configs: v.fallback(rowSchema, []),
  sessions: rowSchema,
  streakBreaks: v.optional(v.unknown(), []),
});

const streakBreaksSchema = v.array(v.number());

export interface SavedPage {
  readonly sessions: HistoryPage;
  readonly streakBreaks: readonly number[];
}

type PagedData = Pick<SavedData, 'history' | 'streakBreaks'>;

function encodeExtras(session: Session): SalvagedFields<typeof EXTRA_SCHEMAS> {
  return {
    deadlineAtMs: session.deadlineAtMs ?? undefined,
    dailyDate: session.dailyDate ?? undefined,
    isLearnUsed: session.isLearnUsed,
    flaggedIndexes: session.flaggedIndexes?.slice(),
    isResultUnseen: session.isResultUnseen || undefined,
    playState: session.state === 'inProgress' ? encodePlayState(session) : undefined,
  };
}

function encodeSession(session: Session, configIndex: number): unknown[] {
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
    configIndex,
    encodeExtras(session),
    attempts.map((attempt, rowIndex) => encodeAttempt(attempt, rowIndex, origin)),
  ];
}

function isPlayable(session: Session): boolean {
  if (session.config.timeLimitMs !== null && session.deadlineAtMs === null) return false;
  return session.pendingQuestions.length > 0 && !!getQuestion(session, session.questionIndex);
}

/** Keeps the answers of an open session that cannot be resumed. */
export function abandonSession(session: Session): Session {
  const endedAtMs = session.attempts.at(-1)?.createdAtMs ?? session.startedAtMs;
  return { ...session, ...IDLE_PLAY_STATE, state: 'abandoned', endedAtMs };
}

/** `questionIndex` counts attempts, so it is out of date once a row has been left out. */
function skipToPendingQuestion(session: Session): Session {
  return { ...session, questionIndex: session.attempts.length, stepChoices: {} };
}

/** A null item of `configs` is malformed: its sessions take the default config of their mode. */
function decodeSession(
  row: unknown,
  configs: readonly (SessionConfig | null)[],
  reportMalformed: ReportMalformed,
): Session {
  const cells = decodeArray(row);
  const { 0: id, 1: modeCode, 2: stateCode, 3: startCell, 4: durationCell } = cells;
  const { 5: firstDate, 6: sequenceCell, 7: configCell, 8: extrasCell, 9: attemptsCell } = cells;
  if (typeof id !== 'string') throw new TypeError(`Expected a string for id; received ${id}`);
  if (typeof firstDate !== 'string' || !v.ISO_DATE_REGEX.test(firstDate)) {
    throw new TypeError(`Expected YYYY-MM-DD for firstDate; received ${firstDate}`);
  }
  const startedAtMs = decodeTimestamp(startCell, 0);
  const origin = { startedAtMs, firstDate, firstSequence: decodeNumber(sequenceCell) };
  const attemptRows = decodeArray(attemptsCell);
  const mode = MODE_CODES.decode(modeCode);
  const config = configs[decodeNumber(configCell)];
  if (!config) reportMalformed();
  const extras = salvageFields(EXTRA_SCHEMAS, extrasCell, reportMalformed);
  const session: Session = {
    id,
    mode,
    config: config ?? resolveConfig({ mode }, DEFAULT_PROFILE),
    state: SESSION_STATE_CODES.decode(stateCode),
    startedAtMs,
    endedAtMs: durationCell === null ? null : decodeTimestamp(durationCell, startedAtMs),
    deadlineAtMs: extras.deadlineAtMs ?? null,
    dailyDate: extras.dailyDate ?? null,
    isLearnUsed: extras.isLearnUsed,
    flaggedIndexes: extras.flaggedIndexes,
    isResultUnseen: extras.isResultUnseen ?? false,
    attempts: salvageRows(
      attemptRows,
      (attemptRow, rowIndex) => decodeAttempt(attemptRow, rowIndex, origin),
      reportMalformed,
    ),
    ...(extras.playState ?? IDLE_PLAY_STATE),
  };
  if (session.state !== 'inProgress') return session;
  const resumed =
    session.attempts.length < attemptRows.length ? skipToPendingQuestion(session) : session;
  if (config && isPlayable(resumed)) return resumed;
  reportMalformed();
  return abandonSession(session);
}

/** Leaves out malformed rows. Throws if `data` has no list of sessions. */
export function decodePage(
  data: unknown,
  reportMalformed: ReportMalformed,
  version: number,
): SavedPage {
  const page = v.parse(pageSchema, version === 1 ? migrateVersion1Page(data) : data);
  const configs = page.configs.map((row) => tryDecode(() => decodeConfig(row)));
  const sessions = salvageRows(
    page.sessions,
    (row) => decodeSession(row, configs, reportMalformed),
    reportMalformed,
  ).filter(({ state, attempts }) => state === 'inProgress' || attempts.length > 0);
  const streakBreaks = salvageValue(streakBreaksSchema, page.streakBreaks, reportMalformed) ?? [];
  return { sessions, streakBreaks };
}

/** A page that could not be read loads as empty, so that later pages keep their indexes. */
export function joinPages(pages: readonly (SavedPage | null | undefined)[]): PagedData {
  return {
    history: pages.map((page) => page?.sessions ?? []),
    streakBreaks: Object.fromEntries(pages.map((page, index) => [index, page?.streakBreaks ?? []])),
  };
}

export function encodePage(data: PagedData, pageIndex: number): v.InferInput<typeof pageSchema> {
  const configTexts: string[] = [];
  const sessions = (data.history[pageIndex] ?? []).map((session) => {
    const configText = JSON.stringify(encodeConfig(session.config));
    if (!configTexts.includes(configText)) configTexts.push(configText);
    return encodeSession(session, configTexts.indexOf(configText));
  });
  const configs = configTexts.map((text) => JSON.parse(text));
  return { configs, sessions, streakBreaks: data.streakBreaks[pageIndex] ?? [] };
}
