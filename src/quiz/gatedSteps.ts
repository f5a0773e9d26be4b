import type { GatedStep } from '@/steps/gatedStep';

export interface AnsweredStep {
  readonly step: GatedStep;
  readonly choice: number;
  readonly isCorrect: boolean;
}

interface StepPartition {
  readonly answered: readonly AnsweredStep[];
  /** Null once every step is answered. */
  readonly current: GatedStep | null;
  readonly locked: readonly GatedStep[];
}

/** `choices` holds one option index for each answered step, in step order. */
export function partitionSteps(
  steps: readonly GatedStep[],
  choices: readonly number[],
): StepPartition {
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
