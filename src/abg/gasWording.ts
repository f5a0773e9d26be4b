import type { Compensation, GasOutcome, PrimaryDisorder } from './abgCase';
import { NORMAL_RANGES, type Analyte } from './normalRanges';

export const ANALYTE_NAMES: Readonly<Record<Analyte, string>> = {
  pH: 'pH',
  paco2: 'PaCO₂',
  hco3: 'HCO₃⁻',
};

export const ANALYTE_UNITS: Readonly<Record<Analyte, string>> = {
  pH: '',
  paco2: 'mmHg',
  hco3: 'mEq/L',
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

export function formatAnalyteValue(analyte: Analyte, value: number): string {
  return value.toFixed(analyte === 'pH' ? 2 : 0);
}

export function formatNormalRange(analyte: Analyte): string {
  const { min, max } = NORMAL_RANGES[analyte];
  return `${formatAnalyteValue(analyte, min)} to ${formatAnalyteValue(analyte, max)}`;
}
