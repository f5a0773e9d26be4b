import { RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import type { Score } from '@/quiz/score';

export interface RhythmTally {
  attemptCount: number;
  correctCount: number;
  /** A bit for each of the last ten results, newest lowest, so that a replay copies no array. */
  recentMask: number;
  /** Stays true once four correct attempts fall within five consecutive ones. */
  isMastered: boolean;
}

export type RhythmStat = Readonly<RhythmTally>;

export type RecentTally = Pick<RhythmStat, 'attemptCount' | 'recentMask'>;

export type RhythmStats = Readonly<Record<RhythmId, RhythmStat>>;

export const RECENT_WINDOW = 10;
const RECENT_WINDOW_MASK = (1 << RECENT_WINDOW) - 1;
const MASTERY_WINDOW = 5;
const MASTERY_CORRECT_COUNT = 4;
const WEAK_MIN_ATTEMPTS = 5;
const WEAK_ACCURACY = 0.7;
const UNATTEMPTED_ACCURACY = 0.5;

const EMPTY_STAT: RhythmStat = {
  attemptCount: 0,
  correctCount: 0,
  recentMask: 0,
  isMastered: false,
};

export const EMPTY_RHYTHM_STATS = Object.fromEntries(
  RHYTHM_IDS.map((rhythmId) => [rhythmId, EMPTY_STAT]),
) as RhythmStats;

function countCorrect(results: readonly boolean[]): number {
  return results.filter(Boolean).length;
}

function showsMastery(recentResults: readonly boolean[]): boolean {
  return countCorrect(recentResults.slice(-MASTERY_WINDOW)) >= MASTERY_CORRECT_COUNT;
}

/** Whether each of the last ten attempts was correct, oldest first. */
export function listRecentResults({ attemptCount, recentMask }: RecentTally): boolean[] {
  const length = Math.min(attemptCount, RECENT_WINDOW);
  return Array.from({ length }, (_, age) => (recentMask & (1 << age)) !== 0).reverse();
}

export function addRecentResult(recentMask: number, isCorrect: boolean): number {
  return ((recentMask << 1) | (isCorrect ? 1 : 0)) & RECENT_WINDOW_MASK;
}

/** Mutates `stat`. */
export function tallyResult(stat: RhythmTally, isCorrect: boolean): void {
  stat.attemptCount += 1;
  stat.correctCount += isCorrect ? 1 : 0;
  stat.recentMask = addRecentResult(stat.recentMask, isCorrect);
  stat.isMastered ||= showsMastery(listRecentResults(stat));
}

export function getRecentScore(stat: RecentTally): Score {
  const results = listRecentResults(stat);
  return { correctCount: countCorrect(results), attemptCount: results.length };
}

function getRecentAccuracy(stat: RhythmStat): number {
  const { correctCount, attemptCount } = getRecentScore(stat);
  return attemptCount === 0 ? UNATTEMPTED_ACCURACY : correctCount / attemptCount;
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
