import { PRIMARY_DISORDERS, type PrimaryDisorder } from '@/abg/abgCase';
import { interpretCase } from '@/abg/advanced/advancedCase';
import { DISORDER_NAMES, GAS_STEP_IDS, GAS_STEP_TITLES } from '@/abg/gasWording';

import { listStepResults } from './gasSteps';
import type { GasAttempt } from './question';
import { getScore, type Score } from './score';

interface NamedScore extends Score {
  readonly name: string;
}

/** Omits a step that no case had. */
export function scoreByStep(attempts: readonly GasAttempt[]): NamedScore[] {
  const results = attempts.flatMap(listStepResults);
  return GAS_STEP_IDS.map((id) => ({
    name: GAS_STEP_TITLES[id],
    ...getScore(results.filter(({ stepId }) => stepId === id)),
  })).filter(({ attemptCount }) => attemptCount > 0);
}

/** Omits a disorder that no case had. A mixed gas counts toward each of its disorders. */
export function scoreByDisorder(attempts: readonly GasAttempt[]): NamedScore[] {
  return PRIMARY_DISORDERS.map((disorder) => ({
    name: DISORDER_NAMES[disorder],
    ...getScore(attempts.filter((attempt) => listDisorders(attempt).includes(disorder))),
  })).filter(({ attemptCount }) => attemptCount > 0);
}

function listDisorders(attempt: GasAttempt): readonly PrimaryDisorder[] {
  switch (attempt.kind) {
    case 'abg':
    case 'quickAbg':
      return [attempt.abgCase.primary];
    case 'advancedAbg':
      return interpretCase(attempt.advancedCase).processes;
  }
}
