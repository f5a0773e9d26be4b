import * as v from 'valibot';

import type {
  AbgAttempt,
  Attempt,
  AttemptTiming,
  RateAttempt,
  StripAttempt,
} from '@/quiz/question';

import { stripDurationSchema } from './fieldSchemas';
import {
  COMPENSATION_TABLE,
  DISORDER_TABLE,
  MISS_STATE_TABLE,
  RATE_METHOD_TABLE,
  RHYTHM_TABLE,
} from './savedCodes';

/** A row saves its sequence number and time as offsets from these values of its session. */
export interface RowOrigin {
  readonly firstSequence: number;
  readonly startedAtMs: number;
}

const KIND_CODES = { strip: 0, rate: 1, abg: 2 } as const;

const numberSchema = v.number();
const bitSchema = v.picklist([0, 1]);
const timingColumns = [numberSchema, numberSchema, numberSchema] as const;
const stripColumns = [RHYTHM_TABLE.schema, numberSchema, stripDurationSchema] as const;
const gasColumns = [numberSchema, numberSchema, numberSchema, numberSchema] as const;

const stripRowSchema = v.tuple([
  v.literal(KIND_CODES.strip),
  ...timingColumns,
  ...stripColumns,
  v.nullable(RHYTHM_TABLE.schema),
  MISS_STATE_TABLE.schema,
]);

const rateRowSchema = v.tuple([
  v.literal(KIND_CODES.rate),
  ...timingColumns,
  ...stripColumns,
  RATE_METHOD_TABLE.schema,
  numberSchema,
  bitSchema,
]);

const abgRowSchema = v.tuple([
  v.literal(KIND_CODES.abg),
  ...timingColumns,
  ...gasColumns,
  DISORDER_TABLE.schema,
  COMPENSATION_TABLE.schema,
  v.array(numberSchema),
  bitSchema,
]);

// A union would build an issue for each schema that a row does not match.
export const attemptRowSchema = v.lazy((row) => {
  const kindCode: unknown = Array.isArray(row) ? row[0] : undefined;
  if (kindCode === KIND_CODES.abg) return abgRowSchema;
  return kindCode === KIND_CODES.rate ? rateRowSchema : stripRowSchema;
});

type AttemptRow = v.InferInput<typeof attemptRowSchema>;

export function encodeAttempt(attempt: Attempt, origin: RowOrigin): AttemptRow {
  const timing = [
    attempt.sequence - origin.firstSequence,
    attempt.createdAtMs - origin.startedAtMs,
    attempt.answeredMs,
  ] as const;
  const correctBit = attempt.isCorrect ? 1 : 0;
  if (attempt.kind === 'abg') {
    const { pH, paco2, hco3, pao2, primary, compensation } = attempt.abgCase;
    const gas = [pH, paco2, hco3, pao2] as const;
    const label = [DISORDER_TABLE.codes[primary], COMPENSATION_TABLE.codes[compensation]] as const;
    return [KIND_CODES.abg, ...timing, ...gas, ...label, [...attempt.stepChoices], correctBit];
  }
  const strip = [RHYTHM_TABLE.codes[attempt.rhythmId], attempt.seed, attempt.durationS] as const;
  if (attempt.kind === 'rate') {
    const methodCode = RATE_METHOD_TABLE.codes[attempt.method];
    return [KIND_CODES.rate, ...timing, ...strip, methodCode, attempt.enteredBpm, correctBit];
  }
  const chosenCode = attempt.chosen === null ? null : RHYTHM_TABLE.codes[attempt.chosen];
  const missCode = MISS_STATE_TABLE.codes[attempt.missState];
  return [KIND_CODES.strip, ...timing, ...strip, chosenCode, missCode];
}

function decodeStripRow(
  row: v.InferOutput<typeof stripRowSchema>,
  timing: AttemptTiming,
): StripAttempt {
  const [, , , , rhythmId, seed, durationS, chosen, missState] = row;
  const isCorrect = chosen === rhythmId;
  return { kind: 'strip', rhythmId, seed, durationS, chosen, isCorrect, missState, ...timing };
}

function decodeRateRow(
  row: v.InferOutput<typeof rateRowSchema>,
  timing: AttemptTiming,
): RateAttempt {
  const [, , , , rhythmId, seed, durationS, method, enteredBpm, correctBit] = row;
  const isCorrect = correctBit === 1;
  return { kind: 'rate', rhythmId, seed, durationS, method, enteredBpm, isCorrect, ...timing };
}

function decodeAbgRow(row: v.InferOutput<typeof abgRowSchema>, timing: AttemptTiming): AbgAttempt {
  const [, , , , pH, paco2, hco3, pao2, primary, compensation, stepChoices, correctBit] = row;
  const abgCase = { pH, paco2, hco3, pao2, primary, compensation };
  return { kind: 'abg', abgCase, stepChoices, isCorrect: correctBit === 1, ...timing };
}

export function decodeAttempt(
  row: v.InferOutput<typeof attemptRowSchema>,
  origin: RowOrigin,
): Attempt {
  const [, sequenceOffset, timeOffsetMs, answeredMs] = row;
  const timing = {
    sequence: origin.firstSequence + sequenceOffset,
    createdAtMs: origin.startedAtMs + timeOffsetMs,
    answeredMs,
  };
  if (row[0] === KIND_CODES.abg) return decodeAbgRow(row, timing);
  return row[0] === KIND_CODES.rate ? decodeRateRow(row, timing) : decodeStripRow(row, timing);
}
