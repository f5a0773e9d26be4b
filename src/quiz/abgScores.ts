import { PRIMARY_DISORDERS } from '@/abg/abgCase';
import { createAbgSteps } from '@/abg/abgSteps';
import { DISORDER_NAMES } from '@/abg/gasWording';

import { partitionSteps } from './gatedSteps';
import type { AbgAttempt } from './question';

export interface NamedScore {
  readonly name: string;
  readonly correctCount: number;
  readonly attemptCount: number;
}

export function scoreByStep(attempts: readonly AbgAttempt[]): NamedScore[] {
  const answers = attempts.flatMap(
    ({ abgCase, stepChoices }) => partitionSteps(createAbgSteps(abgCase), stepChoices).answered,
  );
  const titles = new Set(answers.map(({ step }) => step.title));
  return [...titles].map((title) =>
    countResults(
      title,
      answers.filter(({ step }) => step.title === title),
    ),
  );
}

/** Omits a disorder that no case had. */
export function scoreByDisorder(attempts: readonly AbgAttempt[]): NamedScore[] {
  return PRIMARY_DISORDERS.map((disorder) =>
    countResults(
      DISORDER_NAMES[disorder],
      attempts.filter(({ abgCase }) => abgCase.primary === disorder),
    ),
  ).filter(({ attemptCount }) => attemptCount > 0);
}

function countResults(name: string, results: readonly { isCorrect: boolean }[]): NamedScore {
  const correctCount = results.filter(({ isCorrect }) => isCorrect).length;
  return { name, correctCount, attemptCount: results.length };
}
