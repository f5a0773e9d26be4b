import type { Compensation, GasOutcome, GasValues, PrimaryDisorder } from './abgCase';
import { CONCENTRATION_UNITS, formatPressure, type GasUnit } from './gasUnits';
import { NORMAL_RANGES, type Analyte, type Level } from './normalRanges';

export const ANALYTE_NAMES: Readonly<Record<Analyte, string>> = {
  pH: 'pH',
  paco2: 'PaCO₂',
  hco3: 'HCO₃⁻',
};

/** The steps of every kind of case. The ids are saved with learners' answers. */
export const GAS_STEP_TITLES = {
  oxygenation: 'Oxygenation',
  ...ANALYTE_NAMES,
  outcome: 'Disorder and compensation',
  primary: 'Primary disorder',
  compensation: 'Expected compensation',
  anionGap: 'Anion gap',
  further: 'Further disorders',
} as const;

export type GasStepId = keyof typeof GAS_STEP_TITLES;

export const GAS_STEP_IDS = Object.keys(GAS_STEP_TITLES) as readonly GasStepId[];

export const LEVEL_PREPOSITIONS: Readonly<Record<Level, string>> = {
  low: 'below',
  normal: 'within',
  high: 'above',
};

export const DISORDER_NAMES: Readonly<Record<PrimaryDisorder, string>> = {
  respiratoryAcidosis: 'Respiratory acidosis',
  respiratoryAlkalosis: 'Respiratory alkalosis',
  metabolicAcidosis: 'Metabolic acidosis',
  metabolicAlkalosis: 'Metabolic alkalosis',
};

export const COMPENSATION_NAMES: Readonly<Record<Compensation, string>> = {
  none: 'None',
  partial: 'Partial',
  full: 'Full',
};

const COMPENSATION_ADJECTIVES: Readonly<Record<Compensation, string>> = {
  none: 'uncompensated',
  partial: 'partially compensated',
  full: 'fully compensated',
};

export function formatOutcome({ primary, compensation }: GasOutcome): string {
  return `${DISORDER_NAMES[primary]}, ${COMPENSATION_ADJECTIVES[compensation]}`;
}

/** For example "Respiratory acidosis and metabolic alkalosis". */
export function joinNames(names: readonly string[]): string {
  return names.map((name, index) => (index === 0 ? name : name.toLowerCase())).join(' and ');
}

export function getAnalyteUnit(analyte: Analyte, unit: GasUnit): string {
  return { pH: '', paco2: unit, hco3: CONCENTRATION_UNITS[unit] }[analyte];
}

export function formatAnalyteValue(analyte: Analyte, value: number, unit: GasUnit): string {
  if (analyte === 'paco2') return formatPressure(value, unit);
  return value.toFixed(analyte === 'pH' ? 2 : 0);
}

export function formatNormalRange(analyte: Analyte, unit: GasUnit): string {
  const { min, max } = NORMAL_RANGES[analyte];
  return `${formatAnalyteValue(analyte, min, unit)} to ${formatAnalyteValue(analyte, max, unit)}`;
}

/** For example "PaCO₂ of 55". */
export function quoteValue(gas: GasValues, analyte: Analyte, unit: GasUnit): string {
  return `${ANALYTE_NAMES[analyte]} of ${formatAnalyteValue(analyte, gas[analyte], unit)}`;
}
