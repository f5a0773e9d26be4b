import type { GasStepId } from '@/abg/gasWording';
import { isOnRoomAir } from '@/abg/oxygenation';

const STEP_NOUNS: Readonly<Record<GasStepId, string>> = {
  oxygenation: 'oxygenation',
  pH: 'pH',
  paco2: 'PaCO₂',
  hco3: 'HCO₃⁻',
  outcome: 'disorder',
  primary: 'primary disorder',
  compensation: 'compensation',
  anionGap: 'anion gap',
  further: 'further disorders',
};

export const ABG_TEXT = {
  commonCauses: 'Common causes',
  likelyCauses: 'Likely causes',
  working: 'The working',
  thisCase: 'In this case',
  map: { title: 'Acid-base map', thisGas: 'This gas', normal: 'Normal' },
  byStep: 'By step',
  byDisorder: 'By disorder',
  pao2: 'PaO₂',
  sodium: 'Na⁺',
  chloride: 'Cl⁻',
  quickHint: 'Find the disorder, and tap its compensation.',
  formatOutcomeLabel: (disorder: string, compensation: string): string =>
    `${disorder}: ${compensation}`,
  formatOxygen: (pao2: string, normalRange: string): string =>
    `PaO₂ ${pao2} on room air (normal ${normalRange})`,
  formatOxygenGiven: (oxygenPercent: number): string =>
    isOnRoomAir({ oxygenPercent }) ? 'On room air.' : `On ${oxygenPercent}% oxygen.`,
  formatVerdict: (wrongStepCount: number, stepCount: number): string =>
    wrongStepCount === 0
      ? 'Correct at every step'
      : `Wrong at ${wrongStepCount} of ${stepCount} steps`,
  /** These two follow "You" or "You first". */
  formatWrongChoice: (label: string): string => `chose ${label.toLowerCase()}`,
  formatWrongSteps: (stepIds: readonly GasStepId[]): string =>
    stepIds.length > 2
      ? `went wrong at ${stepIds.length} steps`
      : `misread the ${stepIds.map((id) => STEP_NOUNS[id]).join(' and ')}`,
  method: {
    overline: 'Four steps, always in order',
    title: 'ABG method',
    workedExample: 'Worked example',
    disorders: 'The four disorders',
    caveats: 'Beyond the exam',
    startQuiz: 'Start ABG Quiz',
    formatStepNumber: (stepNumber: number): string => `Step ${stepNumber}`,
    formatNormal: (range: string): string => `Normal ${range}`,
  },
  lesson: {
    example: 'Try one',
    notes: 'Worth knowing',
    startQuiz: 'Start Advanced ABG',
    formatOverline: (step: string): string => `Advanced ABG · ${step}`,
  },
} as const;
