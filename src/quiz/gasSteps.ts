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

/** By step id. Launch calls it for every gas in history, so only a wrong one is marked again. */
export function getCorrectOptionIds(attempt: GasAttempt): Partial<Record<GasStepId, string>> {
  if (attempt.isCorrect) return attempt.stepChoices;
  switch (attempt.kind) {
    case 'abg':
      return getAbgKeys(attempt.abgCase);
    case 'quickAbg':
      return { outcome: getOutcomeId(attempt.abgCase) };
    case 'advancedAbg':
      return getAdvancedKeys(attempt.advancedCase);
  }
}

/** In step order. */
export function listStepResults(attempt: GasAttempt): StepResult[] {
  return Object.entries(getCorrectOptionIds(attempt)).map(([stepId, correctId]) => ({
    stepId: stepId as GasStepId,
    isCorrect: attempt.stepChoices[stepId] === correctId,
  }));
}
