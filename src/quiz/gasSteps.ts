import { createAbgSteps, createOutcomeStep, getAbgKeys } from '@/abg/abgSteps';
import { createAdvancedSteps, getAdvancedKeys } from '@/abg/advanced/advancedSteps';
import { getOutcomeId } from '@/abg/gasOutcomes';
import type { GasUnit } from '@/abg/gasUnits';
import type { GasStepId } from '@/abg/gasWording';
import type { GatedStep } from '@/steps/gatedStep';

import type { GasAttempt, GasQuestion } from './question';

interface StepResult {
  readonly stepId: GasStepId;
  readonly isCorrect: boolean;
}

/** `unit` changes only the wording, so marking can omit it. */
export function createGasSteps(
  question: GasQuestion,
  unit: GasUnit = 'mmHg',
): readonly GatedStep<GasStepId>[] {
  switch (question.kind) {
    case 'abg':
      return createAbgSteps(question.abgCase, unit);
    case 'quickAbg':
      return [createOutcomeStep(question.abgCase, unit)];
    case 'advancedAbg':
      return createAdvancedSteps(question.advancedCase, unit);
  }
}

function getGasKeys(question: GasQuestion): Partial<Record<GasStepId, string>> {
  switch (question.kind) {
    case 'abg':
      return getAbgKeys(question.abgCase);
    case 'quickAbg':
      return { outcome: getOutcomeId(question.abgCase) };
    case 'advancedAbg':
      return getAdvancedKeys(question.advancedCase);
  }
}

/** In step order. Launch calls it for every gas in history, so only a wrong one is marked again. */
export function listStepResults(attempt: GasAttempt): StepResult[] {
  const keys = attempt.isCorrect ? attempt.stepChoices : getGasKeys(attempt);
  return (Object.keys(keys) as GasStepId[]).map((stepId) => ({
    stepId,
    isCorrect: attempt.stepChoices[stepId] === keys[stepId],
  }));
}
