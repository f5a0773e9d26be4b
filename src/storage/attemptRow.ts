import * as v from 'valibot';

import { STRIP_DURATIONS_S, type StripDurationS } from '@/ecg/strip';
import type { ModeId } from '@/quiz/modes';
import type {
  AbgAttempt,
  Attempt,
  AttemptTiming,
  RateAttempt,
  StripAttempt,
} from '@/quiz/question';

import {
  COMPENSATION_CODES,
  DISORDER_CODES,
  MISS_STATE_CODES,
  RATE_METHOD_CODES,
  RHYTHM_CODES,
} from './savedCodes';

/** A row saves its sequence number and time as offsets from these values of its session. */
interface RowOrigin {
  readonly firstSequence: number;
  readonly startedAtMs: number;
}

/** Three timing columns, then five or more that depend on the session's mode. */
type AttemptRow = [number, number, number, number, number, number, number, number, ...number[]];

const MIN_COLUMN_COUNT = 8;
const BLANK_ANSWER_CODE = -1;

// One check for the whole row: a schema for each column triples the time to load history.
export const attemptRowSchema = v.custom<AttemptRow>(
  (row) => Array.isArray(row) && row.length >= MIN_COLUMN_COUNT && row.every(Number.isFinite),
);

export function encodeAttempt(attempt: Attempt, origin: RowOrigin): AttemptRow {
  const timing = [
    attempt.sequence - origin.firstSequence,
    attempt.createdAtMs - origin.startedAtMs,
    attempt.answeredMs,
  ] as const;
  const correctBit = Number(attempt.isCorrect);
  if (attempt.kind === 'abg') {
    const { pH, paco2, hco3, pao2, primary, compensation } = attempt.abgCase;
    const gas = [pH, paco2, hco3, pao2] as const;
    const label = [DISORDER_CODES.encode(primary), COMPENSATION_CODES.encode(compensation)];
    return [...timing, ...gas, correctBit, ...label, ...attempt.stepChoices];
  }
  const strip = [RHYTHM_CODES.encode(attempt.rhythmId), attempt.seed, attempt.durationS] as const;
  if (attempt.kind === 'rate') {
    const methodCode = RATE_METHOD_CODES.encode(attempt.method);
    return [...timing, ...strip, attempt.enteredBpm, correctBit, methodCode];
  }
  const chosenCode = attempt.chosen ? RHYTHM_CODES.encode(attempt.chosen) : BLANK_ANSWER_CODE;
  return [...timing, ...strip, chosenCode, MISS_STATE_CODES.encode(attempt.missState)];
}

function decodeDuration(seconds: number): StripDurationS {
  const durationS = STRIP_DURATIONS_S.find((candidate) => candidate === seconds);
  if (!durationS) throw new RangeError(`Unknown strip duration ${seconds}`);
  return durationS;
}

/** Most rows are of this kind, and a literal with no spread is much quicker to build and read. */
function decodeStripRow(row: AttemptRow, timing: AttemptTiming): StripAttempt {
  const { 3: rhythmCode, 4: seed, 5: seconds, 6: chosenCode, 7: missCode } = row;
  return {
    kind: 'strip',
    rhythmId: RHYTHM_CODES.decode(rhythmCode),
    seed,
    durationS: decodeDuration(seconds),
    chosen: chosenCode === BLANK_ANSWER_CODE ? null : RHYTHM_CODES.decode(chosenCode),
    isCorrect: chosenCode === rhythmCode,
    missState: MISS_STATE_CODES.decode(missCode),
    sequence: timing.sequence,
    createdAtMs: timing.createdAtMs,
    answeredMs: timing.answeredMs,
  };
}

function decodeRateRow(row: AttemptRow, timing: AttemptTiming): RateAttempt {
  const { 3: rhythmCode, 4: seed, 5: seconds, 6: enteredBpm, 7: correctBit, 8: methodCode } = row;
  return {
    kind: 'rate',
    rhythmId: RHYTHM_CODES.decode(rhythmCode),
    seed,
    durationS: decodeDuration(seconds),
    method: RATE_METHOD_CODES.decode(methodCode),
    enteredBpm,
    isCorrect: correctBit === 1,
    ...timing,
  };
}

function decodeAbgRow(row: AttemptRow, timing: AttemptTiming): AbgAttempt {
  const { 3: pH, 4: paco2, 5: hco3, 6: pao2, 7: correctBit } = row;
  const [disorderCode, compensationCode, ...stepChoices] = row.slice(MIN_COLUMN_COUNT);
  const primary = DISORDER_CODES.decode(disorderCode);
  const compensation = COMPENSATION_CODES.decode(compensationCode);
  const abgCase = { pH, paco2, hco3, pao2, primary, compensation };
  return { kind: 'abg', abgCase, stepChoices, isCorrect: correctBit === 1, ...timing };
}

/** Throws a RangeError if `row` holds an unknown code. */
export function decodeAttempt(row: AttemptRow, mode: ModeId, origin: RowOrigin): Attempt {
  const { 0: sequenceOffset, 1: timeOffsetMs, 2: answeredMs } = row;
  const timing = {
    sequence: origin.firstSequence + sequenceOffset,
    createdAtMs: origin.startedAtMs + timeOffsetMs,
    answeredMs,
  };
  if (mode === 'abg') return decodeAbgRow(row, timing);
  return mode === 'rate' ? decodeRateRow(row, timing) : decodeStripRow(row, timing);
}
