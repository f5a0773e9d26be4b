export const STEP_TEXT = {
  correct: 'Correct',
  wrong: 'Wrong',
  formatPosition: (stepNumber: number, stepCount: number): string =>
    `Step ${stepNumber} of ${stepCount}`,
  formatCorrection: (option: string): string => `Answer: ${option}`,
  formatLockedLabel: (title: string): string => `${title}, locked`,
} as const;
