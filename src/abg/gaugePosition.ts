import { GENERATED_RANGES } from './gasPool';
import { NORMAL_RANGES, type Analyte } from './normalRanges';

/**
 * Returns a position from 0 to 1 on a gauge whose thirds are low, normal and high. The normal
 * bands of all three analytes then line up, so their directions can be compared at a glance.
 */
export function getGaugePosition(analyte: Analyte, value: number): number {
  const normal = NORMAL_RANGES[analyte];
  const full = GENERATED_RANGES[analyte];
  const lowFraction = getClampedFraction(value, full.min, normal.min);
  const normalFraction = getClampedFraction(value, normal.min, normal.max);
  const highFraction = getClampedFraction(value, normal.max, full.max);
  return (lowFraction + normalFraction + highFraction) / 3;
}

function getClampedFraction(value: number, min: number, max: number): number {
  return Math.min(Math.max((value - min) / (max - min), 0), 1);
}
