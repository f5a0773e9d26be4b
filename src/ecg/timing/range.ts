import type { Random } from '@/random/mulberry32';
import { sampleUniform } from '@/random/sampling';

export type Range = readonly [min: number, max: number];

export function sampleRange(random: Random, range: Range): number {
  return sampleUniform(random, range[0], range[1]);
}

/** Triangular distribution with its mode at the midpoint. */
export function sampleNearMidpoint(random: Random, range: Range): number {
  return (sampleRange(random, range) + sampleRange(random, range)) / 2;
}

/** Triangular distribution with its mode at the minimum. */
export function sampleNearMinimum(random: Random, range: Range): number {
  return Math.min(sampleRange(random, range), sampleRange(random, range));
}

/** Uniform between -limit and limit. */
export function sampleJitter(random: Random, limit: number): number {
  return sampleUniform(random, -limit, limit);
}
