import { CORE_RHYTHM_IDS, RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import { MODES } from '@/quiz/modes';
import { isNaming } from '@/quiz/question';
import { getPercent, getScore } from '@/quiz/score';
import type { Session } from '@/quiz/session';
import type { StripSettings } from '@/quiz/sessionConfig';

export const RHYTHM_SETS = ['core', 'all', 'custom'] as const;

export type RhythmSet = (typeof RHYTHM_SETS)[number];

export const PRESET_RHYTHM_IDS = { core: CORE_RHYTHM_IDS, all: RHYTHM_IDS } as const;

/** What to make harder next. */
export type StepUp = 'level' | 'rhythms';

const STEP_UP_PERCENT = 90;
const STEP_UP_MIN_STRIP_COUNT = 10;

function includesAll(pool: readonly RhythmId[], rhythmIds: readonly RhythmId[]): boolean {
  return rhythmIds.every((rhythmId) => pool.includes(rhythmId));
}

export function includesCore(pool: readonly RhythmId[]): boolean {
  return includesAll(pool, CORE_RHYTHM_IDS);
}

/** Best scores earn badges, so the other kinds of gas, a stage or a few rhythms set none. */
export function canSetBest({ mode, config }: Session): boolean {
  if (MODES[mode].picker === 'abg') return config.gasKind === undefined;
  return config.stage === undefined && includesCore(config.questionPool);
}

export function getRhythmSet(rhythmIds: readonly RhythmId[]): RhythmSet {
  if (includesCore(rhythmIds) && includesAll(CORE_RHYTHM_IDS, rhythmIds)) return 'core';
  return includesAll(rhythmIds, RHYTHM_IDS) ? 'all' : 'custom';
}

/** Returns null if `settings` are already the hardest. */
export function getStepUp({ offeredRhythmIds, stripLevel }: StripSettings): StepUp | null {
  if (stripLevel === 'textbook') return 'level';
  return getRhythmSet(offeredRhythmIds) === 'all' ? null : 'rhythms';
}

/** A high score on part of the learner's set, such as a stage or a pair, does not qualify. */
export function isReadyToStepUp(
  { mode, config, attempts }: Session,
  settings: StripSettings,
): boolean {
  const score = getScore(attempts.filter(isNaming));
  return (
    MODES[mode].picker !== 'weak' &&
    MODES[mode].isTracked &&
    config.stage === undefined &&
    config.level === settings.stripLevel &&
    includesAll(config.questionPool, settings.offeredRhythmIds) &&
    score.attemptCount >= STEP_UP_MIN_STRIP_COUNT &&
    getPercent(score) >= STEP_UP_PERCENT
  );
}
