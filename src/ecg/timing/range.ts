import type { Random } from '@/random/mulberry32';
import { sampleInteger, sampleUniform } from '@/random/sampling';

export type Range = readonly [min: number, max: number];

/** A skewed distribution, as evenly spaced quantiles from its minimum to its maximum. */
export type Quantiles = readonly [number, number, ...number[]];

export function sampleRange(random: Random, range: Range): number {
  return sampleUniform(random, range[0], range[1]);
}

export function sampleQuantiles(random: Random, quantiles: Quantiles): number {
  const index = sampleInteger(random, 1, quantiles.length - 1);
  return sampleUniform(random, quantiles[index - 1] as number, quantiles[index] as number);
}

/** Uniform between -limit and limit. */
export function sampleJitter(random: Random, limit: number): number {
  return limit * (2 * random() - 1);
}

/** Both bounds are inclusive. */
export function isWithinRange(value: number, [min, max]: Range): boolean {
  return value >= min && value <= max;
}

export function clampToRange(value: number, range: Range): number {
  return Math.max(range[0], Math.min(range[1], value));
}
