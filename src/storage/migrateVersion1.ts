import * as v from 'valibot';

import { getLocalDate, countDaysBetween, type LocalDate } from '@/calendar/localDate';
import { createRateOptions } from '@/ecg/findings/rateOptions';
import { generateStrip } from '@/ecg/generateStrip';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';

import { decodeNumber } from './answerCells';
import type { AttemptRow } from './attemptRow';
import { encodePool } from './configFormat';
import {
  localDateSchema,
  rhythmIdSchema,
  rowSchema,
  stripDurationSchema,
  timestampSchema,
} from './fieldSchemas';
import { KIND_CODES, LEVEL_CODES, MISS_STATE_CODES, MODE_CODES, RHYTHM_CODES } from './savedCodes';

// Version 1 left these values implicit in its code. They are history, and must not change.

/** The question limit and time limit in ms, by mode code. */
const MODE_LIMITS = [
  [10, null],
  [null, 60_000],
  [null, null],
  [10, null],
  [20, 900_000],
  [5, null],
  [10, null],
  [200, null],
];

/** Option ids in the order that saved indexes refer to, by step id in step order. */
type OptionIds = Readonly<Record<string, readonly string[]>>;

const LEVEL_IDS = ['low', 'normal', 'high'];

const GAS_OPTION_IDS: OptionIds = {
  pH: LEVEL_IDS,
  paco2: LEVEL_IDS,
  hco3: LEVEL_IDS,
  outcome: [
    'respiratoryAcidosis',
    'respiratoryAlkalosis',
    'metabolicAcidosis',
    'metabolicAlkalosis',
  ].flatMap((primary) => [`${primary}/none`, `${primary}/partial`, `${primary}/full`]),
};

/** The first reading step, rate, has options that depend on the strip. */
const READING_OPTION_IDS: OptionIds = {
  regularity: ['regular', 'earlyBeats', 'irregular', 'chaotic'],
  pWaves: ['upright', 'sinusBeatsOnly', 'someBlocked', 'flutter', 'inverted'],
  pr: ['short', 'normal', 'long', 'lengthening', 'unrelated'],
  qrs: ['narrow', 'wide', 'mixed', 'none'],
};

const TEXTBOOK_CODE = LEVEL_CODES.encode('textbook');
const NO_MISS_CODE = MISS_STATE_CODES.encode('none');

const questionSchema = v.union([
  v.looseObject({ kind: v.literal('abg') }),
  v.pipe(
    v.looseObject({
      kind: v.picklist(['strip', 'rate']),
      rhythmId: rhythmIdSchema,
      seed: v.number(),
      durationS: stripDurationSchema,
    }),
    v.transform(({ rhythmId, seed, durationS, ...question }) => ({
      ...question,
      stripKey: { rhythmId, seed, durationS, level: 'textbook' as const },
    })),
  ),
]);

const playStateSchema = v.looseObject({
  pendingQuestions: v.array(questionSchema),
  stepChoices: v.array(v.number()),
  drafts: v.array(v.looseObject({ chosen: v.unknown() })),
});

const sessionRowSchema = v.tuple([
  v.unknown(),
  v.number(),
  v.unknown(),
  timestampSchema,
  v.unknown(),
  v.nullable(localDateSchema),
  v.unknown(),
  v.unknown(),
  v.looseObject({
    rhythmPool: v.optional(v.array(v.unknown())),
    playState: v.optional(playStateSchema),
  }),
  v.array(rowSchema),
]);

function migrateChoices(optionIds: OptionIds, optionIndexes: readonly unknown[]): unknown {
  return Object.fromEntries(
    Object.entries(optionIds)
      .slice(0, optionIndexes.length)
      .map(([stepId, ids], stepIndex) => [stepId, ids[decodeNumber(optionIndexes[stepIndex])]]),
  );
}

function getOptionIds(question: v.InferOutput<typeof questionSchema>): OptionIds {
  if (question.kind === 'abg') return GAS_OPTION_IDS;
  const { options } = createRateOptions(generateStrip(question.stripKey));
  return { rate: options.map(({ id }) => id), ...READING_OPTION_IDS };
}

function migratePlayState(
  playState: v.InferOutput<typeof playStateSchema>,
  date: LocalDate,
): unknown {
  const {
    pendingQuestions: [question],
    stepChoices,
    drafts,
  } = playState;
  return {
    ...playState,
    stepChoices: question ? migrateChoices(getOptionIds(question), stepChoices) : {},
    drafts: drafts.map(({ chosen, ...draft }) => ({
      ...draft,
      answer: chosen === null ? null : { kind: 'strip', chosen },
      date,
    })),
  };
}

/** A version 1 row has no kind: the mode of its session decides its columns. */
function migrateAttemptRow(row: AttemptRow, modeCode: number, dayOffset: number): AttemptRow {
  const [sequenceOffset, timeOffsetMs, answeredMs, ...cells] = row;
  const timing = [sequenceOffset, timeOffsetMs, dayOffset, answeredMs];
  if (modeCode === MODE_CODES.encode('abg')) {
    const [pH, paco2, hco3, pao2, correctBit, disorder, compensation, ...choices] = cells;
    const gas = [pH, paco2, hco3, pao2, disorder, compensation];
    const stepChoices = migrateChoices(GAS_OPTION_IDS, choices);
    return [KIND_CODES.encode('abg'), ...timing, correctBit, NO_MISS_CODE, ...gas, stepChoices];
  }
  const [rhythmCode, seed, durationS, ...answer] = cells;
  const stripKey = [rhythmCode, seed, durationS, TEXTBOOK_CODE];
  if (modeCode === MODE_CODES.encode('rate')) {
    const [enteredBpm, correctBit, methodCode] = answer;
    const common = [KIND_CODES.encode('rate'), ...timing, correctBit, NO_MISS_CODE];
    return [...common, ...stripKey, methodCode, enteredBpm];
  }
  const [chosenCode, missCode] = answer;
  const correctBit = Number(chosenCode === rhythmCode);
  return [KIND_CODES.encode('strip'), ...timing, correctBit, missCode, ...stripKey, chosenCode];
}

function migrateSessionRow(row: unknown): unknown {
  const [
    id,
    modeCode,
    stateCode,
    startedAtMs,
    durationMs,
    studyDay,
    durationS,
    firstSequence,
    extras,
    attemptRows,
  ] = v.parse(sessionRowSchema, row);
  const { rhythmPool, stage, isStepByStep, rateMethod, deadlineAtMs, dailyDate, playState } =
    extras;
  // The saved study day is the only record of the time zone that the session was played in.
  const getDate = (timeOffsetMs: unknown): LocalDate =>
    studyDay ?? getLocalDate(startedAtMs + decodeNumber(timeOffsetMs));
  const firstDate = getDate(0);
  const configRow = [
    encodePool(rhythmPool?.map(RHYTHM_CODES.decode) ?? CORE_RHYTHM_IDS),
    encodePool(CORE_RHYTHM_IDS),
    ...(MODE_LIMITS[modeCode] ?? []),
    TEXTBOOK_CODE,
    durationS,
    { stage, isStepByStep, rateMethod },
  ];
  return [
    id,
    modeCode,
    stateCode,
    startedAtMs,
    durationMs,
    firstDate,
    firstSequence,
    configRow,
    { deadlineAtMs, dailyDate, playState: playState && migratePlayState(playState, firstDate) },
    attemptRows.map((attemptRow) =>
      migrateAttemptRow(attemptRow, modeCode, countDaysBetween(firstDate, getDate(attemptRow[1]))),
    ),
  ];
}

/** Converts the data of a version 1 page to that of a version 2 page. */
export function migrateVersion1Page(data: unknown): unknown {
  return v.parse(rowSchema, data).map(migrateSessionRow);
}
