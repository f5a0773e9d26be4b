import type { Attempt } from './question';

export interface Score {
  readonly correctCount: number;
  readonly attemptCount: number;
  /** Rounded; 0 with no attempts. */
  readonly percent: number;
}

export function getScore(attempts: readonly Attempt[]): Score {
  const attemptCount = attempts.length;
  const correctCount = attempts.filter(({ isCorrect }) => isCorrect).length;
  const percent = attemptCount === 0 ? 0 : Math.round((100 * correctCount) / attemptCount);
  return { correctCount, attemptCount, percent };
}

/** Returns null with no attempts. */
export function getAverageAnswerMs(attempts: readonly Attempt[]): number | null {
  if (attempts.length === 0) return null;
  return attempts.reduce((sum, { answeredMs }) => sum + answeredMs, 0) / attempts.length;
}
