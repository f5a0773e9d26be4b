export interface StepOption {
  /** Saved with a learner's answer, so it must not be renamed. */
  readonly id: string;
  readonly label: string;
}

interface OptionAxis {
  readonly title: string;
  readonly labels: readonly string[];
}

/** One multiple-choice question of a sequence in which each answer unlocks the next. */
export interface GatedStep<Id extends string = string> {
  readonly id: Id;
  readonly title: string;
  readonly prompt: string;
  readonly options: readonly StepOption[];
  /** Set when `options` holds every pairing of two shorter lists, in row-major order. */
  readonly axes?: readonly [rows: OptionAxis, columns: OptionAxis];
  readonly correctId: string;
  /** Why the option with `correctId` is right, in this question's own numbers. */
  readonly reason: string;
}

/** The chosen option's id for each answered step's id. */
export type StepChoices = Readonly<Record<string, string>>;

export function getOptionLabel({ options }: GatedStep, optionId: string): string {
  return options.find(({ id }) => id === optionId)?.label ?? '';
}
