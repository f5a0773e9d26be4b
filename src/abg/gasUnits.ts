/** The learner's pressure unit. Cases are held and marked in mmHg, and converted for display. */
export const GAS_UNITS = ['mmHg', 'kPa'] as const;

export type GasUnit = (typeof GAS_UNITS)[number];

export const MMHG_PER_KPA = 7.5;

/** The two are numerically equal for the monovalent ions of a gas report. */
export const CONCENTRATION_UNITS: Readonly<Record<GasUnit, string>> = {
  mmHg: 'mEq/L',
  kPa: 'mmol/L',
};

/** A tenth of a kPa is under 1 mmHg, so whole mmHg values stay distinct and in order. */
export function formatPressure(pressureMmHg: number, unit: GasUnit): string {
  return unit === 'kPa' ? (pressureMmHg / MMHG_PER_KPA).toFixed(1) : pressureMmHg.toFixed(0);
}

export function formatPressureWithUnit(pressureMmHg: number, unit: GasUnit): string {
  return `${formatPressure(pressureMmHg, unit)} ${unit}`;
}
