import { CORE_RHYTHM_IDS, RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import type { StripDurationS, StripLevel } from '@/ecg/strip';

import {
  DEFAULT_EXAM_RULES,
  EXAMS,
  getExamTimeLimitMs,
  type ExamRules,
  type ExamSettings,
} from './exams';
import { MODES, type ModeId } from './modes';
import type { GasKind, RateMethod } from './question';
import type { RhythmStageId } from './stages';

/** Resolved when a session starts and saved with it, so that no later setting changes its rules. */
export interface SessionConfig {
  /** The rhythms that can be asked, in the order of RHYTHM_IDS. */
  readonly questionPool: readonly RhythmId[];
  /** The rhythms that can be chosen, in the order of RHYTHM_IDS. */
  readonly answerPool: readonly RhythmId[];
  /** Null when questions continue until the time limit or until the learner leaves. */
  readonly questionLimit: number | null;
  readonly timeLimitMs: number | null;
  readonly level: StripLevel;
  readonly durationS: StripDurationS;
  /** Rhythm Quiz: practises this stage of the guided path. */
  readonly stage?: RhythmStageId;
  /** Rhythm Quiz: the five reading steps come before each naming. */
  readonly isStepByStep?: boolean;
  /** Set in a Mock Exam. */
  readonly exam?: ExamRules;
  /** Required by the Rate Drill. */
  readonly rateMethod?: RateMethod;
  /** ABG Quiz: omitted for the standard four steps. */
  readonly gasKind?: Exclude<GasKind, 'abg'>;
}

/** An omitted field comes from the mode or from the learner's settings. */
export interface SessionOptions extends Partial<SessionConfig> {
  readonly mode: ModeId;
}

export const GAS_SESSION_OPTIONS: Readonly<Record<GasKind, SessionOptions>> = {
  abg: { mode: 'abg' },
  quickAbg: { mode: 'abg', gasKind: 'quickAbg' },
  advancedAbg: { mode: 'abg', gasKind: 'advancedAbg', questionLimit: 5 },
};

/** The strips that the learner has chosen to practise on. */
export interface StripSettings {
  readonly offeredRhythmIds: readonly RhythmId[];
  readonly stripLevel: StripLevel;
  readonly stripDurationS: StripDurationS;
}

/** Also removes duplicates. */
function sortRhythmIds(rhythmIds: readonly RhythmId[]): RhythmId[] {
  return RHYTHM_IDS.filter((rhythmId) => rhythmIds.includes(rhythmId));
}

/** A list as short as `rhythmIds` would give answers away, so it is the core or every rhythm. */
function getAnswerPool(rhythmIds: readonly RhythmId[]): readonly RhythmId[] {
  const isCoreOnly = rhythmIds.every((rhythmId) => CORE_RHYTHM_IDS.includes(rhythmId));
  return isCoreOnly ? CORE_RHYTHM_IDS : RHYTHM_IDS;
}

export function resolveConfig(
  { mode, ...overrides }: SessionOptions,
  settings: StripSettings,
): SessionConfig {
  const { followsStripChoice, hasSweep, questionLimit, timeLimitMs } = MODES[mode];
  const offeredIds = followsStripChoice ? settings.offeredRhythmIds : CORE_RHYTHM_IDS;
  const questionPool = overrides.questionPool ?? offeredIds;
  const requestedIds = overrides.answerPool ?? [];
  // An answer pool from an earlier session can lack a rhythm that this one asks.
  const answerPool = questionPool.every((rhythmId) => requestedIds.includes(rhythmId))
    ? requestedIds
    : getAnswerPool([...offeredIds, ...questionPool]);
  return {
    questionLimit,
    timeLimitMs,
    level: followsStripChoice ? settings.stripLevel : 'textbook',
    durationS: settings.stripDurationS,
    ...overrides,
    ...(hasSweep && { level: 'ward', durationS: 10 }),
    questionPool: sortRhythmIds(questionPool),
    answerPool: sortRhythmIds(answerPool),
  };
}

export function createExamOptions(settings: ExamSettings): SessionOptions {
  const { examId, passPercent, hasLethalRule } = settings;
  const { questionPool, level, stripCount, measurementCount } = EXAMS[examId];
  return {
    mode: 'mock',
    questionPool,
    level,
    questionLimit: stripCount + measurementCount,
    timeLimitMs: getExamTimeLimitMs(settings),
    exam: { examId, passPercent, hasLethalRule },
  };
}

export function getExamRules({ exam }: SessionConfig): ExamRules {
  return exam ?? DEFAULT_EXAM_RULES;
}

export function isLearnOpen({ exam }: SessionConfig): boolean {
  return exam === undefined || EXAMS[exam.examId].isLearnOpen;
}
