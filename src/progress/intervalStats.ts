import type { LocalDate } from '@/calendar/localDate';
import type { IntervalId } from '@/ecg/intervals/beatIntervals';
import { LARGE_BOX_MS } from '@/ecg/paperScale';
import { getErrorMs } from '@/quiz/intervalMarking';
import type { IntervalAttempt } from '@/quiz/question';
import type { Score } from '@/quiz/score';

import { addRecentResult, type RecentTally } from './rhythmStats';

interface IntervalStat extends Score, RecentTally {
  readonly lastDate?: LocalDate;
  /** The sum of the signed errors, and how many it holds. */
  readonly errorSumMs: number;
  readonly errorCount: number;
}

export type IntervalStats = Readonly<Record<IntervalId, IntervalStat>>;

const EMPTY_STAT: IntervalStat = {
  correctCount: 0,
  attemptCount: 0,
  recentMask: 0,
  errorSumMs: 0,
  errorCount: 0,
};

export const EMPTY_INTERVAL_STATS: IntervalStats = {
  pr: EMPTY_STAT,
  qrs: EMPTY_STAT,
  qt: EMPTY_STAT,
};

/** A larger error is a measurement of something else, and one of them would dominate the mean. */
const MAX_BIAS_ERROR_MS = LARGE_BOX_MS;
const MIN_BIAS_ERROR_COUNT = 2;

export function addIntervalResult(stats: IntervalStats, attempt: IntervalAttempt): IntervalStats {
  const stat = stats[attempt.intervalId];
  const errorMs = getErrorMs(attempt, attempt.measurement);
  const isInBias = errorMs !== null && Math.abs(errorMs) <= MAX_BIAS_ERROR_MS;
  return {
    ...stats,
    [attempt.intervalId]: {
      correctCount: stat.correctCount + Number(attempt.isCorrect),
      attemptCount: stat.attemptCount + 1,
      recentMask: addRecentResult(stat.recentMask, attempt.isCorrect),
      lastDate: attempt.date,
      errorSumMs: stat.errorSumMs + (isInBias ? errorMs : 0),
      errorCount: stat.errorCount + Number(isInBias),
    },
  };
}

/** The mean signed error; null with too few measurements to show a tendency. */
export function getBiasMs({ errorSumMs, errorCount }: IntervalStat): number | null {
  return errorCount < MIN_BIAS_ERROR_COUNT ? null : errorSumMs / errorCount;
}
