import { addDays, countDaysBetween, type LocalDate } from '@/calendar/localDate';
import type { Answer, Attempt, Question } from '@/quiz/question';

import { decodeAnswer, decodeChosenRhythm, decodeStripKey, encodeAnswer } from './answerCells';
import { decodeNumber, decodeTimestamp } from './cells';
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

type Trailer = {
  -readonly [Field in 'isCorrect' | 'missState' | 'date' | 'sequence']: Attempt[Field];
};

/** Mutates `attempt`, which holds the values that four zeros stand for. */
function applyTrailer(attempt: Trailer, cells: readonly unknown[]): void {
  const { 0: verdictCode, 1: missCode = 0, 2: dayOffset = 0, 3: sequenceOffset = 0 } = cells;
  attempt.isCorrect = VERDICT_CODES.decode(verdictCode) === 'correct';
  attempt.missState = MISS_STATE_CODES.decode(missCode);
  if (dayOffset !== 0) attempt.date = addDays(attempt.date, decodeNumber(dayOffset));
  attempt.sequence += decodeNumber(sequenceOffset);
}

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
  const createdAtMs = decodeTimestamp(row[1], origin.startedAtMs);
  // V8 holds the cells of a row with a large seed as floats, and would box this one in every attempt.
  const answeredMs = Math.round(decodeNumber(row[2]));
  const sequence = origin.firstSequence + rowIndex;
  const date = origin.firstDate;
  const other = kind === 'strip' ? null : readAnswer(kind, row);
  // Most rows are strips, and a cell reader and a spread for each would slow the load of history.
  const attempt: Attempt = other
    ? {
        sequence,
        createdAtMs,
        date,
        answeredMs,
        isCorrect: true,
        missState: 'none',
        ...other.answer,
      }
    : {
        kind: 'strip',
        stripKey: decodeStripKey(row[3], row[4], row[5]),
        chosen: decodeChosenRhythm(row[6]),
        sequence,
        createdAtMs,
        date,
        answeredMs,
        isCorrect: true,
        missState: 'none',
      };
  const endIndex = other ? other.endIndex : STRIP_END_INDEX;
  if (row.length > endIndex) applyTrailer(attempt, row.slice(endIndex));
  return attempt;
}
