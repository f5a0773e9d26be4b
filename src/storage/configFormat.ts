import * as v from 'valibot';

import { RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import { RATE_METHODS } from '@/quiz/question';
import type { SessionConfig } from '@/quiz/sessionConfig';
import { RHYTHM_STAGE_IDS } from '@/quiz/stages';

import { examRuleEntries, stripDurationSchema } from './fieldSchemas';
import { LEVEL_CODES, RHYTHM_CODES } from './savedCodes';

/** The fields that only some modes have. */
const optionsSchema = v.object({
  stage: v.optional(v.picklist(RHYTHM_STAGE_IDS)),
  isStepByStep: v.optional(v.boolean()),
  exam: v.optional(v.object(examRuleEntries)),
  rateMethod: v.optional(v.picklist(RATE_METHODS)),
  gasKind: v.optional(v.picklist(['quickAbg', 'advancedAbg'])),
});

/** parseConfig names the columns. */
const configRowSchema = v.tuple([
  v.number(),
  v.number(),
  v.nullable(v.number()),
  v.nullable(v.number()),
  v.number(),
  stripDurationSchema,
  optionsSchema,
]);

type ConfigRow = v.InferOutput<typeof configRowSchema>;

// Masks use arithmetic, since bitwise operators stop at 32 bits.
function getBitValue(rhythmId: RhythmId): number {
  return 2 ** RHYTHM_CODES.encode(rhythmId);
}

/** A bit mask over rhythm codes. */
export function encodePool(rhythmIds: readonly RhythmId[]): number {
  return rhythmIds.reduce((mask, rhythmId) => mask + getBitValue(rhythmId), 0);
}

function decodePool(mask: number): readonly RhythmId[] {
  const pool = RHYTHM_IDS.filter((rhythmId) => Math.floor(mask / getBitValue(rhythmId)) % 2 === 1);
  if (pool.length === 0) throw new RangeError(`Pool mask ${mask} holds no known rhythm`);
  return pool;
}

export function encodeConfig(config: SessionConfig): ConfigRow {
  const { questionPool, answerPool, questionLimit, timeLimitMs, level, durationS, ...options } =
    config;
  return [
    encodePool(questionPool),
    encodePool(answerPool),
    questionLimit,
    timeLimitMs,
    LEVEL_CODES.encode(level),
    durationS,
    options,
  ];
}

function parseConfig(row: unknown): SessionConfig {
  const [questionMask, answerMask, questionLimit, timeLimitMs, levelCode, durationS, options] =
    v.parse(configRowSchema, row);
  return {
    questionPool: decodePool(questionMask),
    answerPool: decodePool(answerMask),
    questionLimit,
    timeLimitMs,
    level: LEVEL_CODES.decode(levelCode),
    durationS,
    ...options,
  };
}

/** A long history repeats a few configs thousands of times. */
const configsByRowText = new Map<string, SessionConfig>();

/** Throws if `row` is malformed. */
export function decodeConfig(row: unknown): SessionConfig {
  const rowText = JSON.stringify(row);
  const config = configsByRowText.get(rowText) ?? parseConfig(row);
  configsByRowText.set(rowText, config);
  return config;
}
