import { addDays, countDaysBetween, type LocalDate } from '@/calendar/localDate';
import type { Answer, Attempt, Question, StripAttempt } from '@/quiz/question';

import {
  decodeAnswer,
  decodeChosenRhythm,
  decodeNumber,
  decodeStripKey,
  encodeAnswer,
} from './answerCells';
import { MAX_TIMESTAMP_MS } from './fieldSchemas';
import { KIND_CODES, MISS_STATE_CODES, VERDICT_CODES, type RowKind } from './savedCodes';

/** A row saves its sequence number, time and date as offsets from these values of its session. */
export interface RowOrigin {
  readonly firstSequence: number;
  readonly startedAtMs: number;
  readonly firstDate: LocalDate;
}

/** The kind and two times, the cells of that kind, then four cells with trailing zeros omitted. */
export type AttemptRow = readonly unknown[];

const ANSWER_START_INDEX = 3;
const STRIP_END_INDEX = 7;

function omitTrailingZeros(cells: readonly number[]): number[] {
  return cells.slice(0, cells.findLastIndex((cell) => cell !== 0) + 1);
}

export function encodeAttempt(attempt: Attempt, rowIndex: number, origin: RowOrigin): AttemptRow {
  return [
    KIND_CODES.encode(attempt.kind === 'strip' && attempt.watch ? 'watchedStrip' : attempt.kind),
    attempt.createdAtMs - origin.startedAtMs,
    attempt.answeredMs,
    ...encodeAnswer(attempt),
    ...omitTrailingZeros([
      VERDICT_CODES.encode(attempt.isCorrect ? 'correct' : 'wrong'),
      MISS_STATE_CODES.encode(attempt.missState),
      attempt.date === origin.firstDate ? 0 : countDaysBetween(origin.firstDate, attempt.date),
      attempt.sequence - origin.firstSequence - rowIndex,
    ]),
  ];
}

interface RowTrailer extends Pick<Attempt, 'isCorrect' | 'missState'> {
  readonly dayOffset: number;
  readonly sequenceOffset: number;
}

function decodeTrailer(cells: readonly unknown[]): RowTrailer {
  const [verdictCode = 0, missCode = 0, dayOffset = 0, sequenceOffset = 0] = cells;
  return {
    isCorrect: VERDICT_CODES.decode(verdictCode) === 'correct',
    missState: MISS_STATE_CODES.decode(missCode),
    dayOffset: decodeNumber(dayOffset),
    sequenceOffset: decodeNumber(sequenceOffset),
  };
}

const DEFAULT_TRAILER = decodeTrailer([]);

/** Returns the answer, and the index of the cell after it. */
function readAnswer(
  kind: Exclude<RowKind, 'strip'>,
  row: AttemptRow,
): { answer: Question & Answer; endIndex: number } {
  let endIndex = ANSWER_START_INDEX;
  const answer = decodeAnswer(kind, () => row[endIndex++]);
  return { answer, endIndex };
}

/** Throws if a cell of `row` is malformed or holds an unknown code. */
export function decodeAttempt(row: unknown, rowIndex: number, origin: RowOrigin): Attempt {
  if (!Array.isArray(row)) throw new TypeError(`Expected an array for row; received ${row}`);
  const kind = KIND_CODES.decode(row[0]);
  const createdAtMs = origin.startedAtMs + decodeNumber(row[1]);
  if (Math.abs(createdAtMs) > MAX_TIMESTAMP_MS) {
    throw new RangeError(`createdAtMs ${createdAtMs} is out of range`);
  }
  const answeredMs = decodeNumber(row[2]);
  const other = kind === 'strip' ? null : readAnswer(kind, row);
  const endIndex = other?.endIndex ?? STRIP_END_INDEX;
  const { isCorrect, missState, dayOffset, sequenceOffset } =
    endIndex === row.length ? DEFAULT_TRAILER : decodeTrailer(row.slice(endIndex));
  const date = dayOffset === 0 ? origin.firstDate : addDays(origin.firstDate, dayOffset);
  const sequence = origin.firstSequence + rowIndex + sequenceOffset;
  if (other)
    return { sequence, createdAtMs, date, answeredMs, isCorrect, missState, ...other.answer };
  // Most rows are strips, and a cell reader and a spread for each would slow the load of history.
  return {
    kind: 'strip',
    stripKey: decodeStripKey(row[3], row[4], row[5]),
    chosen: decodeChosenRhythm(row[6]),
    sequence,
    createdAtMs,
    date,
    answeredMs,
    isCorrect,
    missState,
  } satisfies Required<Omit<StripAttempt, 'watch'>>;
}
