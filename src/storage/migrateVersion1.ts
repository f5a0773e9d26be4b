import * as v from 'valibot';

import { getLocalDate, countDaysBetween, type LocalDate } from '@/calendar/localDate';
import { createRateOptions } from '@/ecg/findings/rateOptions';
import { generateStrip } from '@/ecg/generateStrip';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import type { Strip } from '@/ecg/strip';
import { getMeanRateBpm } from '@/ecg/timing/intervals';
import type { StepChoices } from '@/steps/gatedStep';

import { encodeStepChoices } from './answerCells';
import type { AttemptRow } from './attemptRow';
import { decodeNumber } from './cells';
import { encodePool } from './configFormat';
import {
  localDateSchema,
  rhythmIdSchema,
  rowSchema,
  stripDurationSchema,
  timestampSchema,
} from './fieldSchemas';
import { tryDecode } from './salvage';
import {
  KIND_CODES,
  LEVEL_CODES,
  MISS_STATE_CODES,
  MODE_CODES,
  RHYTHM_CODES,
  VERDICT_CODES,
} from './savedCodes';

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
  v.fallback(v.looseObject({}), {}),
  rowSchema,
]);

function migrateChoices(optionIds: OptionIds, optionIndexes: readonly unknown[]): StepChoices {
  return Object.fromEntries(
    Object.entries(optionIds)
      .slice(0, optionIndexes.length)
      .map(([stepId, ids], stepIndex) => [
        stepId,
        v.parse(v.string(), ids[decodeNumber(optionIndexes[stepIndex])]),
      ]),
  );
}

/** Version 1 averaged every R-R of a Mobitz strip, which could move the right option's index. */
function listRateOptionIds(strip: Strip): string[] {
  const { options, correctId } = createRateOptions(strip);
  const version1Step = createRateOptions({ ...strip, rateBpm: getMeanRateBpm(strip.rrMs) });
  const correctIndex = version1Step.options.findIndex(({ id }) => id === version1Step.correctId);
  const wrongIds = options.map(({ id }) => id).filter((id) => id !== correctId);
  return [...wrongIds.slice(0, correctIndex), correctId, ...wrongIds.slice(correctIndex)];
}

function getOptionIds(question: v.InferOutput<typeof questionSchema>): OptionIds {
  if (question.kind === 'abg') return GAS_OPTION_IDS;
  return { rate: listRateOptionIds(generateStrip(question.stripKey)), ...READING_OPTION_IDS };
}

function migratePlayState(data: unknown, date: LocalDate): unknown {
  const playState = v.parse(playStateSchema, data);
  const {
    pendingQuestions: [question],
    stepChoices,
    drafts,
  } = playState;
  return {
    ...playState,
    checkpointAtMs: 0,
    stepChoices: question ? migrateChoices(getOptionIds(question), stepChoices) : {},
    drafts: drafts.map(({ chosen, ...draft }) => ({
      ...draft,
      answer: chosen === null ? null : { kind: 'strip', chosen },
      date,
    })),
  };
}

function encodeVerdict(isCorrect: boolean): number {
  return VERDICT_CODES.encode(isCorrect ? 'correct' : 'wrong');
}

/** A row up to its miss state. A version 1 row has no kind: the mode decides its columns. */
function migrateAnswerCells(row: AttemptRow, modeCode: number): unknown[] {
  const [, timeOffsetMs, answeredMs, ...cells] = row;
  const times = [timeOffsetMs, answeredMs];
  if (modeCode === MODE_CODES.encode('abg')) {
    const [pH, paco2, hco3, pao2, correctBit, disorder, compensation, ...choices] = cells;
    const gas = [pH, paco2, hco3, pao2, disorder, compensation];
    const stepChoices = encodeStepChoices(migrateChoices(GAS_OPTION_IDS, choices));
    const verdict = encodeVerdict(decodeNumber(correctBit) === 1);
    return [KIND_CODES.encode('abg'), ...times, ...gas, stepChoices, verdict, NO_MISS_CODE];
  }
  // A duration with no level code is that of a Textbook strip.
  const [rhythmCode, seed, durationS, ...answer] = cells;
  const stripKey = [rhythmCode, seed, durationS];
  if (modeCode === MODE_CODES.encode('rate')) {
    const [enteredBpm, correctBit, methodCode] = answer;
    const outcome = [encodeVerdict(decodeNumber(correctBit) === 1), NO_MISS_CODE];
    return [KIND_CODES.encode('rate'), ...times, ...stripKey, methodCode, enteredBpm, ...outcome];
  }
  const [chosenCode, missCode] = answer;
  const verdict = encodeVerdict(chosenCode === rhythmCode);
  return [KIND_CODES.encode('strip'), ...times, ...stripKey, chosenCode, verdict, missCode];
}

function migrateConfig(
  modeCode: number,
  durationS: unknown,
  { rhythmPool, stage, isStepByStep, rateMethod }: Record<string, unknown>,
): unknown {
  const questionPool = v.parse(v.optional(rowSchema), rhythmPool)?.map(RHYTHM_CODES.decode);
  return [
    encodePool(questionPool ?? CORE_RHYTHM_IDS),
    encodePool(CORE_RHYTHM_IDS),
    ...(MODE_LIMITS[modeCode] ?? []),
    TEXTBOOK_CODE,
    durationS,
    { stage, isStepByStep, rateMethod },
  ];
}

function migrateSessionRow(
  row: unknown,
  configIndex: number,
): { configRow: unknown; sessionRow: unknown } {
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
  const { deadlineAtMs, dailyDate } = extras;
  // The saved study day is the only record of the time zone that the session was played in.
  const getDate = (timeOffsetMs: unknown): LocalDate =>
    studyDay ?? getLocalDate(startedAtMs + decodeNumber(timeOffsetMs), null);
  const firstDate = getDate(0);
  const playState =
    extras.playState && tryDecode(() => migratePlayState(extras.playState, firstDate));

  function migrateAttemptRow(attemptRow: unknown, rowIndex: number): AttemptRow {
    const cells = v.parse(rowSchema, attemptRow);
    const [sequenceOffset, timeOffsetMs] = cells;
    return [
      ...migrateAnswerCells(cells, modeCode),
      countDaysBetween(firstDate, getDate(timeOffsetMs)),
      decodeNumber(sequenceOffset) - rowIndex,
    ];
  }

  const sessionRow = [
    id,
    modeCode,
    stateCode,
    startedAtMs,
    durationMs,
    firstDate,
    firstSequence,
    configIndex,
    { deadlineAtMs, dailyDate, playState },
    attemptRows.map((attemptRow, index) => tryDecode(() => migrateAttemptRow(attemptRow, index))),
  ];
  return { configRow: tryDecode(() => migrateConfig(modeCode, durationS, extras)), sessionRow };
}

/** Converts a version 1 page to version 2. A malformed part becomes null, for decodePage to report. */
export function migrateVersion1Page(data: unknown): unknown {
  const rows = v
    .parse(rowSchema, data)
    .map((row, rowIndex) => tryDecode(() => migrateSessionRow(row, rowIndex)));
  return {
    configs: rows.map((row) => row && row.configRow),
    sessions: rows.map((row) => row && row.sessionRow),
  };
}
