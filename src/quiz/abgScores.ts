import { PRIMARY_DISORDERS } from '@/abg/abgCase';
import { createAbgSteps } from '@/abg/abgSteps';
import { DISORDER_NAMES } from '@/abg/gasWording';

import { partitionSteps } from './gatedSteps';
import type { AbgAttempt } from './question';
import { getScore, type Score } from './score';

export interface NamedScore extends Score {
  readonly name: string;
}

export function scoreByStep(attempts: readonly AbgAttempt[]): NamedScore[] {
  const answers = attempts.flatMap(
    ({ abgCase, stepChoices }) => partitionSteps(createAbgSteps(abgCase), stepChoices).answered,
  );
  const titles = new Set(answers.map(({ step }) => step.title));
  return [...titles].map((name) => ({
    name,
    ...getScore(answers.filter(({ step }) => step.title === name)),
  }));
}

/** Omits a disorder that no case had. */
export function scoreByDisorder(attempts: readonly AbgAttempt[]): NamedScore[] {
  return PRIMARY_DISORDERS.map((disorder) => ({
    name: DISORDER_NAMES[disorder],
    ...getScore(attempts.filter(({ abgCase }) => abgCase.primary === disorder)),
  })).filter(({ attemptCount }) => attemptCount > 0);
}
