import type { GasUnit } from './gasUnits';
import { formatNormalRange, getAnalyteUnit } from './gasWording';
import type { Analyte } from './normalRanges';

export interface LessonRule {
  readonly term: string;
  readonly meaning: string;
}

export interface LessonSection {
  readonly overline: string;
  readonly title: string;
  /** With its unit. Omitted where the section reads no single value. */
  readonly normalRange?: string;
  readonly introduction: string;
  readonly rules: readonly LessonRule[];
}

export function createMethodSections(unit: GasUnit): readonly LessonSection[] {
  const formatRange = (analyte: Analyte): string =>
    `${formatNormalRange(analyte, unit)} ${getAnalyteUnit(analyte, unit)}`.trim();
  return [
    {
      overline: 'Step 1',
      title: 'Read the pH',
      normalRange: formatRange('pH'),
      introduction:
        'An “-aemia” is the state of the blood, and an “-osis” is a process that pushes it there. Acidaemia always means a low pH, but an acidosis can be present at a normal one.',
      rules: [
        { term: 'Low', meaning: 'Acidaemia, so there is an acidosis' },
        { term: 'High', meaning: 'Alkalaemia, so there is an alkalosis' },
        { term: 'Normal', meaning: 'Note which side of 7.40 it is on, and keep going' },
      ],
    },
    {
      overline: 'Step 2',
      title: 'Read the PaCO₂',
      normalRange: formatRange('paco2'),
      introduction:
        'This is the respiratory value. CO₂ acts as an acid, and the lungs blow it off.',
      rules: [
        { term: 'Low', meaning: 'Pushes the pH up, towards alkaline' },
        { term: 'High', meaning: 'Pushes the pH down, towards acid' },
      ],
    },
    {
      overline: 'Step 3',
      title: 'Read the HCO₃⁻',
      normalRange: formatRange('hco3'),
      introduction:
        'This is the metabolic value. Bicarbonate is a base, and the kidneys control it.',
      rules: [
        { term: 'Low', meaning: 'Pushes the pH down, towards acid' },
        { term: 'High', meaning: 'Pushes the pH up, towards alkaline' },
      ],
    },
    {
      overline: 'Step 4',
      title: 'Name the disorder and its compensation',
      introduction:
        'The value that pushes the way the pH has gone names the primary disorder: PaCO₂ makes it respiratory, HCO₃⁻ metabolic. If the pH is normal, go by its side of 7.40. Then see whether the other value is pushing back.',
      rules: [
        { term: 'None', meaning: 'The other value is still normal' },
        { term: 'Partial', meaning: 'The other value pushes back, but the pH is still abnormal' },
        { term: 'Full', meaning: 'The other value pushes back, and the pH is normal' },
      ],
    },
    {
      overline: 'To remember it',
      title: 'ROME',
      introduction: 'Respiratory Opposite, Metabolic Equal. Compare the way each number has moved.',
      rules: [
        { term: 'Opposite', meaning: 'The pH and PaCO₂ move opposite ways: respiratory' },
        { term: 'Equal', meaning: 'The pH and HCO₃⁻ move the same way: metabolic' },
      ],
    },
  ];
}

export const LESSON_CAVEATS: readonly string[] = [
  'Exams ask about full compensation, but in patients compensation rarely brings the pH all the way back to normal.',
  '“Uncompensated” means only that the other value is still in range. That is expected in an acute respiratory disorder, because the kidneys need days, and in a mild metabolic one. Otherwise, too little or too much compensation suggests a second disorder.',
  'When PaCO₂ and HCO₃⁻ push the pH the same way (one high, the other low), the disorder is mixed. Only Advanced ABG has mixed and normal gases.',
  'PaO₂ plays no part in naming the disorder, but a low one can be the most urgent finding on the page.',
  'Normal ranges vary a little between courses and laboratories. A PaCO₂ of 35 to 45 mmHg is 4.7 to 6.0 kPa.',
];
