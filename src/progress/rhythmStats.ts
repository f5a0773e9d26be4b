import { RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import type { Score } from '@/quiz/score';

export interface RhythmStat extends Score {
  /** Whether each of the last ten attempts was correct, oldest first. */
  readonly recentResults: readonly boolean[];
  /** Stays true once any five consecutive attempts held four correct ones. */
  readonly isMastered: boolean;
}

export type RhythmStats = Readonly<Record<RhythmId, RhythmStat>>;

const RECENT_WINDOW = 10;
const MASTERY_WINDOW = 5;
const MASTERY_CORRECT_COUNT = 4;
const WEAK_MIN_ATTEMPTS = 5;
const WEAK_ACCURACY = 0.7;
const UNATTEMPTED_ACCURACY = 0.5;

const EMPTY_STAT: RhythmStat = {
  attemptCount: 0,
  correctCount: 0,
  recentResults: [],
  isMastered: false,
};

export const EMPTY_RHYTHM_STATS = Object.fromEntries(
  RHYTHM_IDS.map((rhythmId) => [rhythmId, EMPTY_STAT]),
) as RhythmStats;

function countCorrect(results: readonly boolean[]): number {
  return results.filter(Boolean).length;
}

function showsMastery(recentResults: readonly boolean[]): boolean {
  return (
    recentResults.length >= MASTERY_WINDOW &&
    countCorrect(recentResults.slice(-MASTERY_WINDOW)) >= MASTERY_CORRECT_COUNT
  );
}

export function addResult(stat: RhythmStat, isCorrect: boolean): RhythmStat {
  const recentResults = stat.recentResults.slice(1 - RECENT_WINDOW);
  recentResults.push(isCorrect);
  return {
    attemptCount: stat.attemptCount + 1,
    correctCount: stat.correctCount + Number(isCorrect),
    recentResults,
    isMastered: stat.isMastered || showsMastery(recentResults),
  };
}

function getRecentAccuracy({ recentResults }: RhythmStat): number {
  return recentResults.length === 0
    ? UNATTEMPTED_ACCURACY
    : countCorrect(recentResults) / recentResults.length;
}

export function isWeak(stat: RhythmStat): boolean {
  return stat.attemptCount >= WEAK_MIN_ATTEMPTS && getRecentAccuracy(stat) < WEAK_ACCURACY;
}

export function getSelectionWeight(stat: RhythmStat): number {
  return 1 + 3 * (1 - getRecentAccuracy(stat));
}

export function listWeakRhythms(
  stats: RhythmStats,
  pool: readonly RhythmId[] = RHYTHM_IDS,
): RhythmId[] {
  return pool.filter((rhythmId) => isWeak(stats[rhythmId]));
}

/** The counts behind overall accuracy. */
export function sumRhythmStats(stats: RhythmStats): Score {
  const allStats = Object.values(stats);
  return {
    attemptCount: allStats.reduce((sum, stat) => sum + stat.attemptCount, 0),
    correctCount: allStats.reduce((sum, stat) => sum + stat.correctCount, 0),
  };
}
