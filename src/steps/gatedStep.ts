interface OptionAxis {
  readonly title: string;
  readonly options: readonly string[];
}

/** One multiple-choice question of a sequence in which each answer unlocks the next. */
export interface GatedStep<Id extends string = string> {
  readonly id: Id;
  readonly title: string;
  readonly prompt: string;
  readonly options: readonly string[];
  /** Set when `options` holds every pairing of two shorter lists, in row-major order. */
  readonly axes?: readonly [rows: OptionAxis, columns: OptionAxis];
  readonly correctIndex: number;
  /** Why the option at `correctIndex` is right, in this question's own numbers. */
  readonly reason: string;
}
