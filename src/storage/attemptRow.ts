import { addDays, countDaysBetween, type LocalDate } from '@/calendar/localDate';
import type { Attempt } from '@/quiz/question';

import { decodeAnswer, decodeNumber, encodeAnswer, type ReadCell } from './answerCells';
import { MAX_TIMESTAMP_MS } from './fieldSchemas';
import { KIND_CODES, MISS_STATE_CODES, VERDICT_CODES } from './savedCodes';

/** A row saves its sequence number, time and date as offsets from these values of its session. */
export interface RowOrigin {
  readonly firstSequence: number;
  readonly startedAtMs: number;
  readonly firstDate: LocalDate;
}

/** The kind and two times, the cells of that kind, then four cells with trailing zeros omitted. */
export type AttemptRow = readonly unknown[];

function omitTrailingZeros(cells: readonly number[]): number[] {
  return cells.slice(0, cells.findLastIndex((cell) => cell !== 0) + 1);
}

export function encodeAttempt(attempt: Attempt, rowIndex: number, origin: RowOrigin): AttemptRow {
  return [
    KIND_CODES.encode(attempt.kind),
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

/** Throws if a cell of `row` is malformed or holds an unknown code. */
export function decodeAttempt(row: unknown, rowIndex: number, origin: RowOrigin): Attempt {
  if (!Array.isArray(row)) throw new TypeError(`Expected an array for row; received ${row}`);
  let cellIndex = 0;
  const readCell: ReadCell = () => row[cellIndex++];
  const kind = KIND_CODES.decode(readCell());
  const createdAtMs = origin.startedAtMs + decodeNumber(readCell());
  if (Math.abs(createdAtMs) > MAX_TIMESTAMP_MS) {
    throw new RangeError(`createdAtMs ${createdAtMs} is out of range`);
  }
  const answeredMs = decodeNumber(readCell());
  const answer = decodeAnswer(kind, readCell);
  const readTrailingCell = (): number => (cellIndex < row.length ? decodeNumber(readCell()) : 0);
  const isCorrect = VERDICT_CODES.decode(readTrailingCell()) === 'correct';
  const missState = MISS_STATE_CODES.decode(readTrailingCell());
  const dayOffset = readTrailingCell();
  const date = dayOffset === 0 ? origin.firstDate : addDays(origin.firstDate, dayOffset);
  const sequence = origin.firstSequence + rowIndex + readTrailingCell();
  // A spread would copy every attempt at launch.
  return Object.assign(answer, { sequence, createdAtMs, date, answeredMs, isCorrect, missState });
}
