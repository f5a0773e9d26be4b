import type { GatedStep, StepChoices } from '@/steps/gatedStep';

export interface AnsweredStep<Step extends GatedStep = GatedStep> {
  readonly step: Step;
  readonly chosenId: string;
  readonly isCorrect: boolean;
}

interface StepPartition<Step extends GatedStep> {
  readonly answered: readonly AnsweredStep<Step>[];
  /** Null once every step is answered. */
  readonly current: Step | null;
  readonly locked: readonly Step[];
}

export function partitionSteps<Step extends GatedStep>(
  steps: readonly Step[],
  choices: StepChoices,
): StepPartition<Step> {
  const answered = steps.flatMap((step) => {
    const chosenId = choices[step.id];
    return chosenId === undefined ? [] : { step, chosenId, isCorrect: chosenId === step.correctId };
  });
  const [current = null, ...locked] = steps.filter(({ id }) => choices[id] === undefined);
  return { answered, current, locked };
}

export function areStepsComplete(steps: readonly GatedStep[], choices: StepChoices): boolean {
  return steps.every(({ id }) => choices[id] !== undefined);
}

export function areStepsCorrect(steps: readonly GatedStep[], choices: StepChoices): boolean {
  return steps.every(({ id, correctId }) => choices[id] === correctId);
}
