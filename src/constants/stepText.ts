export const STEP_TEXT = {
  now: 'Now',
  locked: 'locked',
  formatPosition: (stepNumber: number, stepCount: number): string =>
    `Step ${stepNumber} of ${stepCount}`,
  formatCorrection: (option: string): string => `Answer: ${option}`,
  formatKeyStatus: (label: string, isCorrect: boolean): string =>
    `${label}, answered ${isCorrect ? 'correctly' : 'wrongly'}`,
} as const;
