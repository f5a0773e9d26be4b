import type { Duration } from '../abgCase';
import type { LessonRule, LessonSection } from '../abgLesson';
import {
  HCO3_TOLERANCE,
  METABOLIC_RULES,
  type MetabolicDisorder,
  type RespiratoryDisorder,
} from '../expectedCompensation';
import {
  CONCENTRATION_UNITS,
  formatPressure,
  formatPressureWithUnit,
  type GasUnit,
} from '../gasUnits';
import { DISORDER_NAMES, GAS_STEP_TITLES } from '../gasWording';
import { DELTA_RATIO_LIMITS, MAX_NORMAL_GAP, MIN_RAISED_GAP } from '../interpretGas';
import { BASELINE_HCO3, BASELINE_PACO2, NORMAL_RANGES } from '../normalRanges';
import { FAILURE_PAO2, formatFailurePfRatio, formatNormalPao2 } from '../oxygenation';

import { ADVANCED_STEP_IDS, type AdvancedStepId } from './advancedSteps';
import type { PictureId } from './clinicalPictures';
import { formatHco3Formula, formatPaco2Formula } from './formulaText';

/** The pH step is taught by the four-step method. */
export const ADVANCED_LESSON_IDS = ADVANCED_STEP_IDS.filter((stepId) => stepId !== 'pH');

export type AdvancedLessonId = (typeof ADVANCED_LESSON_IDS)[number];

interface LessonContent extends Omit<LessonSection, 'overline' | 'title'> {
  readonly summary: string;
  readonly notes: readonly string[];
  /** Its examples are drawn from these. */
  readonly pictureIds: readonly PictureId[];
  /** The earlier steps whose answers an example states. */
  readonly givenStepIds: readonly AdvancedStepId[];
  readonly hasMap: boolean;
}

export type AdvancedLesson = LessonContent & LessonSection & { readonly id: AdvancedLessonId };

const LESSON_FACTORIES: Readonly<Record<AdvancedLessonId, (unit: GasUnit) => LessonContent>> = {
  oxygenation: (unit) => ({
    summary: 'Hypoxaemia, and the two respiratory failures',
    normalRange: `${formatNormalPao2(unit)} ${unit}`,
    introduction:
      'Read the PaO₂ first, and always beside the oxygen being given. The normal range is for room air.',
    rules: [
      { term: 'Hypoxaemia', meaning: 'A PaO₂ below the normal range' },
      {
        term: 'Type 1 failure',
        meaning: `A PaO₂ under ${formatPressureWithUnit(FAILURE_PAO2, unit)}, with a normal or low PaCO₂`,
      },
      {
        term: 'Type 2 failure',
        meaning: `A PaO₂ under ${formatPressureWithUnit(FAILURE_PAO2, unit)}, with a high PaCO₂`,
      },
      {
        term: 'On oxygen',
        meaning: `Divide the PaO₂ by the fraction given, the FiO₂ (40% is 0.4). This P/F ratio shows failure under ${formatFailurePfRatio(unit)}, even if the PaO₂ looks normal`,
      },
    ],
    notes: [
      'Type 1 is a failure to take oxygen up. Type 2 is a failure to move enough air.',
      `Courses start type 2 above a PaCO₂ of ${formatPressureWithUnit(NORMAL_RANGES.paco2.max, unit)} or a little higher, and some need no low PaO₂ for it.`,
      'Added oxygen can hide type 2, because it lifts the PaO₂ while the PaCO₂ stays high.',
      'The normal PaO₂ falls with age and with altitude.',
    ],
    pictureIds: ['panicAttack', 'pulmonaryEmbolism', 'pneumonia', 'opioidOverdose', 'copdFlare'],
    givenStepIds: [],
    hasMap: false,
  }),
  primary: (unit) => ({
    summary: 'Acidaemia, acidosis, and which to name first',
    introduction:
      'The pH shows acidaemia, alkalaemia or neither. Several processes can lie behind it, and the primary one pushes the way the pH has gone.',
    rules: [
      { term: 'One value pushes', meaning: 'PaCO₂ makes it respiratory, and HCO₃⁻ metabolic' },
      {
        term: 'Both push',
        meaning: `Both are disorders. Name first the one that has moved further, as a share of its normal: ${formatPressure(BASELINE_PACO2, unit)} for PaCO₂, ${BASELINE_HCO3} for HCO₃⁻`,
      },
      { term: 'Normal pH', meaning: 'Go by its side of 7.40' },
      { term: 'All normal', meaning: 'There is none so far, but still work out the anion gap' },
    ],
    notes: [
      'Blood cannot be acidaemic and alkalaemic at once, but an acidosis and an alkalosis often occur together.',
      'A normal pH beside a very abnormal PaCO₂ and HCO₃⁻ usually means two disorders.',
    ],
    pictureIds: ['diarrhea', 'pulmonaryEdema', 'hyperemesis', 'salicylates', 'stableCopd'],
    givenStepIds: [],
    hasMap: false,
  }),
  compensation: (unit) => ({
    summary: 'Winters’ formula, its relatives and the map',
    introduction:
      'The body compensates by a predictable amount. Work out where the other value should be. If it is somewhere else, a second disorder put it there.',
    rules: [
      createMetabolicRule('metabolicAcidosis', unit),
      createMetabolicRule('metabolicAlkalosis', unit),
      createRespiratoryRule('respiratoryAcidosis', unit),
      createRespiratoryRule('respiratoryAlkalosis', unit),
    ],
    notes: [
      'The formula for metabolic acidosis is Winters’. The one for alkalosis is rougher, and courses differ on it.',
      'The lungs start within minutes, but can take half a day to reach the expected PaCO₂.',
      'The kidneys need days, so the history decides: hours are acute, and weeks are chronic. If it could be either, anything between the two fits.',
      `For each ${formatPressureWithUnit(10, unit)} that the PaCO₂ rises, the HCO₃⁻ rises by 1 (acute) or 4 (chronic). For the same fall, it falls by 2 or 5. Some courses use 3.5 and 4 as the chronic figures.`,
      'A normal PaCO₂ in a marked metabolic acidosis is not reassuring. It should be low.',
    ],
    pictureIds: [
      'ketoacidosis',
      'lateSalicylates',
      'seizure',
      'opioidOverdose',
      'sedationWithSaline',
      'cirrhosis',
      'copdWithDiuretic',
    ],
    givenStepIds: ['primary'],
    hasMap: true,
  }),
  anionGap: (unit) => ({
    summary: 'The acid that the gas does not measure',
    normalRange: `up to ${MAX_NORMAL_GAP} ${CONCENTRATION_UNITS[unit]}`,
    introduction:
      'The gap is Na⁺ − Cl⁻ − HCO₃⁻. It stands for the anions that are not in that sum, and it widens when an acid such as lactate adds its own.',
    rules: [
      {
        term: 'Normal',
        meaning: 'If there is a metabolic acidosis, chloride has replaced the bicarbonate',
      },
      {
        term: `${MAX_NORMAL_GAP + 1} to ${MIN_RAISED_GAP - 1}`,
        meaning: 'Borderline: laboratories differ, and alone it proves nothing',
      },
      {
        term: `${MIN_RAISED_GAP} or more`,
        meaning: 'Very likely a metabolic acidosis, whatever the pH',
      },
    ],
    notes: [
      'For a raised (high) gap, think of lactate, ketones, kidney failure and poisons.',
      'For an acidosis with a normal gap, think of diarrhoea, saline and renal tubular acidosis.',
      'A low albumin narrows the gap, by about 2.5 for each 10 g/L. These cases have a normal albumin.',
      'An alkalosis alone can widen the gap a little, so many courses want 20 before they name a hidden acidosis.',
      'Some courses add potassium to the sodium, which raises each limit by about 4.',
    ],
    pictureIds: ['diarrhea', 'salineInfusion', 'ketoacidosis', 'uremiaWithVomiting'],
    givenStepIds: [],
    hasMap: false,
  }),
  further: () => ({
    summary: 'Mixed gases and the delta ratio',
    introduction: `Unexpected compensation is one clue to a further disorder, and a raised gap is another. With a raised gap, also compare its rise with the fall in HCO₃⁻. That is the delta ratio: (gap − ${MAX_NORMAL_GAP}) ÷ (${BASELINE_HCO3} − HCO₃⁻).`,
    rules: [
      {
        term: 'PaCO₂',
        meaning: 'Higher than expected adds a respiratory acidosis, and lower an alkalosis',
      },
      {
        term: 'HCO₃⁻',
        meaning: 'Lower than expected adds a metabolic acidosis, and higher an alkalosis',
      },
      {
        term: `Ratio under ${DELTA_RATIO_LIMITS.min}`,
        meaning: 'The HCO₃⁻ has fallen too far: add a normal-gap acidosis',
      },
      {
        term: `Ratio over ${DELTA_RATIO_LIMITS.max}`,
        meaning: 'It has fallen too little, or not at all: add a metabolic alkalosis',
      },
    ],
    notes: [
      'A respiratory acidosis and alkalosis cannot occur together, but metabolic ones can.',
      `The ratio is a rough guide. It misleads when the HCO₃⁻ did not start at ${BASELINE_HCO3}, as in a chronic respiratory disorder.`,
    ],
    pictureIds: [
      'ketoacidosis',
      'ketoacidosisWithVomiting',
      'diarrheaWithShock',
      'sepsis',
      'pneumoniaWithShock',
      'alcoholicKetoacidosis',
    ],
    givenStepIds: ['primary', 'compensation', 'anionGap'],
    hasMap: true,
  }),
};

export function createAdvancedLesson(id: AdvancedLessonId, unit: GasUnit): AdvancedLesson {
  const overline = `Step ${ADVANCED_STEP_IDS.indexOf(id) + 1}`;
  return { id, overline, title: GAS_STEP_TITLES[id], ...LESSON_FACTORIES[id](unit) };
}

function createMetabolicRule(disorder: MetabolicDisorder, unit: GasUnit): LessonRule {
  const tolerance = formatPressure(METABOLIC_RULES[disorder].tolerance, unit);
  return {
    term: DISORDER_NAMES[disorder],
    meaning: `PaCO₂ within ${tolerance} of\n${formatPaco2Formula(disorder, 'HCO₃⁻', unit)}`,
  };
}

function createRespiratoryRule(disorder: RespiratoryDisorder, unit: GasUnit): LessonRule {
  const formatLine = (duration: Duration): string =>
    `${formatHco3Formula(disorder, duration, 'PaCO₂', unit)} if ${duration}`;
  return {
    term: DISORDER_NAMES[disorder],
    meaning: `HCO₃⁻ within ${HCO3_TOLERANCE} of\n${formatLine('acute')}, or\n${formatLine('chronic')}`,
  };
}
