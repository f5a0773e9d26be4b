import type { GasStepId } from '@/abg/gasWording';
import { listStepResults } from '@/quiz/gasSteps';
import { getGasOutcomeId } from '@/quiz/pickGasQuestions';
import type { GasAttempt } from '@/quiz/question';
import type { Score } from '@/quiz/score';

export interface GasStats {
  /** Omits a step that has never been answered. */
  readonly stepScores: Partial<Record<GasStepId, Score>>;
  /** By outcome id. Each attempt moves it halfway to 1 if wrong, and halfway to 0 if right. */
  readonly missRates: Record<string, number>;
}

export const EMPTY_GAS_STATS: GasStats = { stepScores: {}, missRates: {} };

const MAX_EXTRA_WEIGHT = 3;

export function copyGasStats({ stepScores, missRates }: GasStats): GasStats {
  return { stepScores: { ...stepScores }, missRates: { ...missRates } };
}

/** Mutates the records of its first argument. */
export function tallyGas({ stepScores, missRates }: GasStats, attempt: GasAttempt): void {
  const outcomeId = getGasOutcomeId(attempt);
  missRates[outcomeId] = ((missRates[outcomeId] ?? 0) + Number(!attempt.isCorrect)) / 2;
  for (const { stepId, isCorrect } of listStepResults(attempt)) {
    const score = stepScores[stepId];
    stepScores[stepId] = {
      correctCount: (score?.correctCount ?? 0) + Number(isCorrect),
      attemptCount: (score?.attemptCount ?? 0) + 1,
    };
  }
}

export function getGasWeight({ missRates }: GasStats, outcomeId: string): number {
  return 1 + MAX_EXTRA_WEIGHT * (missRates[outcomeId] ?? 0);
}
