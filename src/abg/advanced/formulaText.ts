import type { Duration } from '../abgCase';
import {
  METABOLIC_RULES,
  RESPIRATORY_RULES,
  type MetabolicDisorder,
  type RespiratoryDisorder,
} from '../expectedCompensation';
import { roundToDecimals } from '../gasEquations';
import { formatPressure, MMHG_PER_KPA, type GasUnit } from '../gasUnits';
import { BASELINE_HCO3, BASELINE_PACO2 } from '../normalRanges';

/** `hco3Term` is a value or a symbol. In kPa the familiar formula is kept, and then converted. */
export function formatPaco2Formula(
  disorder: MetabolicDisorder,
  hco3Term: string,
  unit: GasUnit,
): string {
  const { slope, intercept } = METABOLIC_RULES[disorder];
  const formula = `${slope} × ${hco3Term} + ${intercept}`;
  return unit === 'kPa' ? `(${formula}) ÷ ${MMHG_PER_KPA}` : formula;
}

/** `paco2Term` is a value in `unit`, or a symbol. */
export function formatHco3Formula(
  disorder: RespiratoryDisorder,
  duration: Duration,
  paco2Term: string,
  unit: GasUnit,
): string {
  const slope = (RESPIRATORY_RULES[disorder][duration] * (unit === 'kPa' ? MMHG_PER_KPA : 1)) / 10;
  const baseline = formatPressure(BASELINE_PACO2, unit);
  return disorder === 'respiratoryAcidosis'
    ? `${BASELINE_HCO3} + ${slope} × (${paco2Term} − ${baseline})`
    : `${BASELINE_HCO3} − ${slope} × (${baseline} − ${paco2Term})`;
}

/** Unlike a measured pressure, a formula's result keeps its fraction of a mmHg. */
export function formatExpectedPaco2(pressureMmHg: number, unit: GasUnit): string {
  if (unit === 'kPa') return formatPressure(pressureMmHg, unit);
  return `${roundToDecimals(pressureMmHg, 1)}`;
}
