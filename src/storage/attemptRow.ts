import { addDays, countDaysBetween, type LocalDate } from '@/calendar/localDate';
import type { Attempt } from '@/quiz/question';

import { decodeAnswer, decodeNumber, encodeAnswer, type ReadCell } from './answerCells';
import { KIND_CODES, MISS_STATE_CODES } from './savedCodes';

/** A row saves its sequence number, time and date as offsets from these values of its session. */
export interface RowOrigin {
  readonly firstSequence: number;
  readonly startedAtMs: number;
  readonly firstDate: LocalDate;
}

/** Seven cells that every kind has, then those of the row's kind. */
export type AttemptRow = readonly unknown[];

export function encodeAttempt(attempt: Attempt, origin: RowOrigin): AttemptRow {
  return [
    KIND_CODES.encode(attempt.kind),
    attempt.sequence - origin.firstSequence,
    attempt.createdAtMs - origin.startedAtMs,
    attempt.date === origin.firstDate ? 0 : countDaysBetween(origin.firstDate, attempt.date),
    attempt.answeredMs,
    Number(attempt.isCorrect),
    MISS_STATE_CODES.encode(attempt.missState),
    ...encodeAnswer(attempt),
  ];
}

/** Throws if a cell of `row` is malformed or holds an unknown code. */
export function decodeAttempt(row: AttemptRow, origin: RowOrigin): Attempt {
  let cellIndex = 0;
  const readCell: ReadCell = () => row[cellIndex++];
  const kind = KIND_CODES.decode(readCell());
  const sequence = origin.firstSequence + decodeNumber(readCell());
  const createdAtMs = origin.startedAtMs + decodeNumber(readCell());
  const dayOffset = decodeNumber(readCell());
  return {
    sequence,
    createdAtMs,
    date: dayOffset === 0 ? origin.firstDate : addDays(origin.firstDate, dayOffset),
    answeredMs: decodeNumber(readCell()),
    isCorrect: decodeNumber(readCell()) === 1,
    missState: MISS_STATE_CODES.decode(readCell()),
    ...decodeAnswer(kind, readCell),
  };
}
