import type { Attempt } from './question';

export interface Score {
  readonly correctCount: number;
  readonly attemptCount: number;
}

export function getScore(results: readonly { readonly isCorrect: boolean }[]): Score {
  const correctCount = results.filter(({ isCorrect }) => isCorrect).length;
  return { correctCount, attemptCount: results.length };
}

/** Rounded, but 100 only for a perfect score. Returns 0 with no attempts. */
export function getPercent({ correctCount, attemptCount }: Score): number {
  if (attemptCount === 0) return 0;
  const maxPercent = correctCount < attemptCount ? 99 : 100;
  return Math.min(Math.round((100 * correctCount) / attemptCount), maxPercent);
}

/** Returns null with no attempts. */
export function getAverageAnswerMs(attempts: readonly Attempt[]): number | null {
  if (attempts.length === 0) return null;
  return attempts.reduce((sum, { answeredMs }) => sum + answeredMs, 0) / attempts.length;
}
