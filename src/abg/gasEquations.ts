import type { GasValues } from './abgCase';

export const ROOM_AIR_PERCENT = 21;

/** Humidified room air at sea level. */
const ROOM_AIR_OXYGEN_MMHG = 150;
/** The reciprocal of a respiratory quotient of 0.8. */
const OXYGEN_DISPLACED_PER_CO2 = 1.25;

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

/** The Henderson-Hasselbalch equation. */
export function calculatePh(paco2: number, hco3: number): number {
  return 6.1 + Math.log10(hco3 / (0.03 * paco2));
}

/** The pH is rounded as it is displayed. */
export function createGas(paco2: number, hco3: number): GasValues {
  return { pH: roundToDecimals(calculatePh(paco2, hco3), 2), paco2, hco3 };
}

/** The alveolar gas equation, rounded down. */
export function calculateAlveolarOxygenMmHg(paco2: number, oxygenPercent: number): number {
  const inspiredMmHg = (ROOM_AIR_OXYGEN_MMHG * oxygenPercent) / ROOM_AIR_PERCENT;
  return Math.floor(inspiredMmHg - OXYGEN_DISPLACED_PER_CO2 * paco2);
}
