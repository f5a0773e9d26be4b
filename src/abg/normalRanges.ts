import type { GasValues } from './abgCase';

export const ANALYTES = ['pH', 'paco2', 'hco3'] as const;

export type Analyte = (typeof ANALYTES)[number];

export const LEVELS = ['low', 'normal', 'high'] as const;

export type Level = (typeof LEVELS)[number];

/** Both limits are inclusive. */
export interface ValueRange {
  readonly min: number;
  readonly max: number;
}

export const NORMAL_RANGES: Readonly<Record<Analyte, ValueRange>> = {
  pH: { min: 7.35, max: 7.45 },
  paco2: { min: 35, max: 45 },
  hco3: { min: 22, max: 26 },
};

export const MIDPOINT_PH = 7.4;
/** The values from which the compensation formulas measure a change. */
export const BASELINE_PACO2 = 40;
export const BASELINE_HCO3 = 24;

/** Courses that teach a range of 21 to 28 call these normal. */
export const DISPUTED_HCO3_VALUES: readonly number[] = [21, 27, 28];
/** Too close to 7.40 to name the primary disorder fairly. */
export const AMBIGUOUS_PH_RANGE: ValueRange = { min: 7.39, max: 7.41 };

export function isInRange(value: number, { min, max }: ValueRange): boolean {
  return value >= min && value <= max;
}

export function getLevel(gas: GasValues, analyte: Analyte): Level {
  const { min, max } = NORMAL_RANGES[analyte];
  if (gas[analyte] < min) return 'low';
  return gas[analyte] > max ? 'high' : 'normal';
}
