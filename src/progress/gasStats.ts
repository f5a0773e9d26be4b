import type { GasStepId } from '@/abg/gasWording';
import { getCorrectOptionIds } from '@/quiz/gasSteps';
import { getGasOutcomeId } from '@/quiz/pickGasQuestions';
import type { GasAttempt } from '@/quiz/question';

export interface GasStats {
  /** Omits a step that has never been answered. */
  readonly stepScores: Partial<Record<GasStepId, { correctCount: number; attemptCount: number }>>;
  /** By outcome id. Each attempt moves it halfway to 1 if wrong, and halfway to 0 if right. */
  readonly missRates: Map<string, number>;
}

export const EMPTY_GAS_STATS: GasStats = { stepScores: {}, missRates: new Map() };

const MAX_EXTRA_WEIGHT = 3;

/** Mutates the scores and rates of its first argument. */
export function tallyGas({ stepScores, missRates }: GasStats, attempt: GasAttempt): void {
  const { isCorrect, stepChoices } = attempt;
  const outcomeId = getGasOutcomeId(attempt);
  missRates.set(outcomeId, ((missRates.get(outcomeId) ?? 0) + (isCorrect ? 0 : 1)) / 2);
  const correctIds = getCorrectOptionIds(attempt);
  let stepId: GasStepId;
  for (stepId in correctIds) {
    const score = (stepScores[stepId] ??= { correctCount: 0, attemptCount: 0 });
    score.attemptCount += 1;
    if (stepChoices[stepId] === correctIds[stepId]) score.correctCount += 1;
  }
}

export function getGasWeight({ missRates }: GasStats, outcomeId: string): number {
  return 1 + MAX_EXTRA_WEIGHT * (missRates.get(outcomeId) ?? 0);
}
