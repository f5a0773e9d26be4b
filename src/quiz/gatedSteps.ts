import type { GatedStep } from '@/steps/gatedStep';

export interface AnsweredStep<Step extends GatedStep = GatedStep> {
  readonly step: Step;
  readonly choice: number;
  readonly isCorrect: boolean;
}

export interface StepPartition<Step extends GatedStep> {
  readonly answered: readonly AnsweredStep<Step>[];
  /** Null once every step is answered. */
  readonly current: Step | null;
  readonly locked: readonly Step[];
}

/** `choices` holds one option index for each answered step, in step order. */
export function partitionSteps<Step extends GatedStep>(
  steps: readonly Step[],
  choices: readonly number[],
): StepPartition<Step> {
  const answered = steps.flatMap((step, index) => {
    const choice = choices[index];
    return choice === undefined ? [] : [{ step, choice, isCorrect: choice === step.correctIndex }];
  });
  const [current = null, ...locked] = steps.slice(answered.length);
  return { answered, current, locked };
}

export function areStepsComplete(steps: readonly GatedStep[], choices: readonly number[]): boolean {
  return choices.length >= steps.length;
}

export function areStepsCorrect(steps: readonly GatedStep[], choices: readonly number[]): boolean {
  return steps.every((step, index) => choices[index] === step.correctIndex);
}
