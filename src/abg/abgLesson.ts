import type { Analyte } from './normalRanges';

export interface LessonRule {
  readonly term: string;
  readonly meaning: string;
}

interface LessonStep {
  readonly title: string;
  /** The value that this step reads; null for the step that combines them. */
  readonly analyte: Analyte | null;
  readonly introduction: string;
  readonly rules: readonly LessonRule[];
}

export const LESSON_STEPS: readonly LessonStep[] = [
  {
    title: 'Read the pH',
    analyte: 'pH',
    introduction: 'The pH shows whether the blood is too acidic or too alkaline.',
    rules: [
      { term: 'Low', meaning: 'Acidosis' },
      { term: 'High', meaning: 'Alkalosis' },
      { term: 'Normal', meaning: 'Note which side of 7.40 it is on, and keep going' },
    ],
  },
  {
    title: 'Read the PaCO₂',
    analyte: 'paco2',
    introduction: 'This is the respiratory value. CO₂ acts as an acid, and the lungs blow it off.',
    rules: [
      { term: 'Low', meaning: 'Pushes the pH up, towards alkaline' },
      { term: 'High', meaning: 'Pushes the pH down, towards acid' },
    ],
  },
  {
    title: 'Read the HCO₃⁻',
    analyte: 'hco3',
    introduction: 'This is the metabolic value. Bicarbonate is a base, and the kidneys control it.',
    rules: [
      { term: 'Low', meaning: 'Pushes the pH down, towards acid' },
      { term: 'High', meaning: 'Pushes the pH up, towards alkaline' },
    ],
  },
  {
    title: 'Name the disorder and its compensation',
    analyte: null,
    introduction:
      'The value that pushes the way the pH has gone names the primary disorder: PaCO₂ makes it respiratory, HCO₃⁻ metabolic. If the pH is normal, go by its side of 7.40. Then see whether the other value is pushing back.',
    rules: [
      { term: 'None', meaning: 'The other value is still normal' },
      { term: 'Partial', meaning: 'The other value pushes back, but the pH is still abnormal' },
      { term: 'Full', meaning: 'The other value pushes back, and the pH is normal' },
    ],
  },
];

export const LESSON_CAVEATS: readonly string[] = [
  'Exams ask about full compensation, but in patients compensation rarely brings the pH all the way back to normal.',
  'An acute respiratory disorder is uncompensated because the kidneys need days. Otherwise, too little or too much compensation suggests a second disorder.',
  'When PaCO₂ and HCO₃⁻ push the pH the same way (one high, the other low), the disorder is mixed. The quiz leaves mixed and normal gases out.',
  'Strictly, a low pH is acidaemia and a high pH is alkalaemia. Acidosis and alkalosis are the processes behind them.',
  'PaO₂ describes oxygenation. It plays no part in naming the disorder.',
  'Normal ranges vary a little between courses and laboratories. A PaCO₂ of 35 to 45 mmHg is 4.7 to 6.0 kPa.',
];
