export const ABG_TEXT = {
  commonCauses: 'Common causes',
  byStep: 'By step',
  byDisorder: 'By disorder',
  formatOxygen: (pao2: number): string => `PaO₂ ${pao2} mmHg on room air, for information`,
  formatVerdict: (wrongStepCount: number, stepCount: number): string =>
    wrongStepCount === 0
      ? 'Correct at every step'
      : `Wrong at ${wrongStepCount} of ${stepCount} steps`,
  method: {
    overline: 'Four steps, always in order',
    title: 'ABG method',
    workedExample: 'Worked example',
    disorders: 'The four disorders',
    caveats: 'Beyond the exam',
    startQuiz: 'Start ABG Quiz',
    formatStepNumber: (stepNumber: number): string => `Step ${stepNumber}`,
    formatNormal: (range: string, unit: string): string => `Normal ${range} ${unit}`.trim(),
  },
} as const;
