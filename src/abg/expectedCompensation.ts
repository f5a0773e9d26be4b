import type { Duration, GasValues, PrimaryDisorder } from './abgCase';
import { roundToDecimals } from './gasEquations';
import { BASELINE_HCO3, BASELINE_PACO2, type ValueRange } from './normalRanges';

/** Expected PaCO2 = slope × HCO3 + intercept ± tolerance, in mmHg. */
export const METABOLIC_RULES = {
  metabolicAcidosis: { name: 'Winters’ formula', slope: 1.5, intercept: 8, tolerance: 2 },
  metabolicAlkalosis: { name: 'the alkalosis formula', slope: 0.7, intercept: 20, tolerance: 5 },
} as const;

/** How far HCO3 follows each 10 mmHg of PaCO2. */
export const RESPIRATORY_RULES = {
  respiratoryAcidosis: { acute: 1, chronic: 4 },
  respiratoryAlkalosis: { acute: 2, chronic: 5 },
} as const;

export const HCO3_TOLERANCE = 2;

export type MetabolicDisorder = keyof typeof METABOLIC_RULES;
export type RespiratoryDisorder = keyof typeof RESPIRATORY_RULES;

/** Where compensation alone puts the value that did not cause the disorder. */
interface ExpectedBand extends ValueRange {
  readonly analyte: 'paco2' | 'hco3';
}

export function isMetabolic(disorder: PrimaryDisorder): disorder is MetabolicDisorder {
  return disorder in METABOLIC_RULES;
}

/** The value that responds to `disorder`. */
export function getCompensator(disorder: PrimaryDisorder): ExpectedBand['analyte'] {
  return isMetabolic(disorder) ? 'paco2' : 'hco3';
}

export function getExpectedPaco2(disorder: MetabolicDisorder, hco3: number): number {
  const { slope, intercept } = METABOLIC_RULES[disorder];
  return roundToDecimals(slope * hco3 + intercept, 2);
}

export function getExpectedHco3(
  disorder: RespiratoryDisorder,
  paco2: number,
  duration: Duration,
): number {
  const change = (RESPIRATORY_RULES[disorder][duration] * (paco2 - BASELINE_PACO2)) / 10;
  return roundToDecimals(BASELINE_HCO3 + change, 2);
}

/** With no `duration`, a respiratory band spans the acute and the chronic response. */
export function getExpectedBand(
  disorder: PrimaryDisorder,
  { paco2, hco3 }: Pick<GasValues, 'paco2' | 'hco3'>,
  duration?: Duration,
): ExpectedBand {
  if (isMetabolic(disorder)) {
    const expected = getExpectedPaco2(disorder, hco3);
    const { tolerance } = METABOLIC_RULES[disorder];
    return { analyte: 'paco2', min: expected - tolerance, max: expected + tolerance };
  }
  const first = getExpectedHco3(disorder, paco2, duration ?? 'acute');
  const second = getExpectedHco3(disorder, paco2, duration ?? 'chronic');
  return {
    analyte: 'hco3',
    min: Math.min(first, second) - HCO3_TOLERANCE,
    max: Math.max(first, second) + HCO3_TOLERANCE,
  };
}

/** The distance to the nearer limit of `band`: positive outside it, negative inside. */
export function getDistanceOutsideBand(gas: GasValues, band: ExpectedBand): number {
  const value = gas[band.analyte];
  return roundToDecimals(Math.max(band.min - value, value - band.max), 2);
}
