import { ROOM_AIR_PERCENT } from './gasEquations';
import { formatPressure, formatPressureWithUnit, type GasUnit } from './gasUnits';
import { NORMAL_RANGES, type ValueRange } from './normalRanges';

/** mmHg, on room air. */
const NORMAL_PAO2: ValueRange = { min: 80, max: 100 };
/** mmHg. A lower PaO2 is respiratory failure. */
export const FAILURE_PAO2 = 60;
/** mmHg. On added oxygen, a lower PaO2 ÷ FiO2 is respiratory failure. */
const FAILURE_PF_RATIO = 300;

export type Oxygenation = 'normal' | 'hypoxemia' | 'type1Failure' | 'type2Failure';

export interface OxygenValues {
  /** mmHg */
  readonly pao2: number;
  /** mmHg */
  readonly paco2: number;
  /** FiO2 × 100 */
  readonly oxygenPercent: number;
}

export function isOnRoomAir({ oxygenPercent }: Pick<OxygenValues, 'oxygenPercent'>): boolean {
  return oxygenPercent === ROOM_AIR_PERCENT;
}

export function getPfRatio({ pao2, oxygenPercent }: OxygenValues): number {
  return (100 * pao2) / oxygenPercent;
}

export function assessOxygenation(values: OxygenValues): Oxygenation {
  const failure = values.paco2 > NORMAL_RANGES.paco2.max ? 'type2Failure' : 'type1Failure';
  if (values.pao2 < FAILURE_PAO2) return failure;
  if (isOnRoomAir(values)) return values.pao2 < NORMAL_PAO2.min ? 'hypoxemia' : 'normal';
  return getPfRatio(values) < FAILURE_PF_RATIO ? failure : 'normal';
}

export function formatNormalPao2(unit: GasUnit): string {
  return `${formatPressure(NORMAL_PAO2.min, unit)} to ${formatPressure(NORMAL_PAO2.max, unit)}`;
}

/** 300 mmHg, or 40 kPa. */
export function formatFailurePfRatio(unit: GasUnit): string {
  return `${Number(formatPressure(FAILURE_PF_RATIO, unit))} ${unit}`;
}

export function explainOxygenation(values: OxygenValues, unit: GasUnit): string {
  const pao2 = `The PaO₂ of ${formatPressure(values.pao2, unit)}`;
  if (values.pao2 < FAILURE_PAO2) {
    const despite = isOnRoomAir(values) ? '' : ` even on ${values.oxygenPercent}% oxygen`;
    const limit = formatPressureWithUnit(FAILURE_PAO2, unit);
    return `${pao2} is under ${limit}${despite}, which is respiratory failure. ${explainFailureType(values, unit)}`;
  }
  if (!isOnRoomAir(values)) return explainPfRatio(values, unit);
  const range = `the normal range of ${formatNormalPao2(unit)}`;
  if (values.pao2 < NORMAL_PAO2.min) return `${pao2} is below ${range}, which is hypoxaemia.`;
  return values.pao2 > NORMAL_PAO2.max
    ? `${pao2} is above ${range}, so there is no hypoxaemia. Blowing off CO₂ leaves more room for oxygen.`
    : `${pao2} is within ${range}, so there is no hypoxaemia.`;
}

function explainFailureType(values: OxygenValues, unit: GasUnit): string {
  const paco2 = `The PaCO₂ of ${formatPressure(values.paco2, unit)}`;
  return assessOxygenation(values) === 'type2Failure'
    ? `${paco2} is high, so it is type 2.`
    : `${paco2} is not high, so it is type 1.`;
}

/** The ratio is worked from the displayed PaO2, so that the learner's own sum agrees. */
function explainPfRatio(values: OxygenValues, unit: GasUnit): string {
  const pao2 = formatPressure(values.pao2, unit);
  const fio2 = values.oxygenPercent / 100;
  const working = `On oxygen, use the P/F ratio, PaO₂ ÷ the fraction given: ${pao2} ÷ ${fio2} = ${Math.round(Number(pao2) / fio2)}.`;
  const limit = formatFailurePfRatio(unit);
  return assessOxygenation(values) === 'normal'
    ? `${working} That is well over the ${limit} that marks respiratory failure.`
    : `${working} That is under ${limit}, which is respiratory failure. ${explainFailureType(values, unit)}`;
}
