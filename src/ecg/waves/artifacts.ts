import { sampleJitter, sampleNearMinimum, sampleRange, type Range } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';

import type { Curve, Knot } from './curve';

/** Real baseline noise weakens with frequency. The faster bands stay far below a P wave. */
const WANDER_BANDS: readonly { readonly knotSpacingMs: number; readonly limitMv: Range }[] = [
  { knotSpacingMs: 1400, limitMv: [0.01, 0.08] },
  { knotSpacingMs: 350, limitMv: [0.004, 0.02] },
  { knotSpacingMs: 40, limitMv: [0.002, 0.008] },
];
const MUSCLE_NOISE_LIMIT_MV: Range = [0.005, 0.03];
const MUSCLE_NOISE_SMOOTHING: Range = [0.05, 0.45];

export function sampleWanderCurves(random: Random, durationMs: number, gain: number): Curve[] {
  return WANDER_BANDS.map(({ knotSpacingMs, limitMv }) => {
    const bandLimitMv = gain * sampleNearMinimum(random, limitMv);
    const knots: Knot[] = [];
    let timeMs = -knotSpacingMs * random();
    while (timeMs < durationMs + 1.5 * knotSpacingMs) {
      knots.push({ timeMs, mv: sampleJitter(random, bandLimitMv) });
      timeMs += knotSpacingMs * (0.5 + random());
    }
    return knots;
  });
}

export function addMuscleNoise(samples: Float32Array, random: Random): void {
  const limitMv = sampleNearMinimum(random, MUSCLE_NOISE_LIMIT_MV);
  const smoothing = sampleRange(random, MUSCLE_NOISE_SMOOTHING);
  let noiseMv = 0;
  for (let index = 0; index < samples.length; index += 1) {
    noiseMv = smoothing * noiseMv + (1 - smoothing) * limitMv * (random() - random());
    (samples[index] as number) += noiseMv;
  }
}
