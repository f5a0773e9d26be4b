import { sampleQuantiles, sampleRange, type Quantiles, type Range } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';

const LIMIT_MV: Quantiles = [0.003, 0.013, 0.023, 0.031, 0.039, 0.056];
/** A two-pole resonator gives the noise a broad peak between 25 and 55 Hz, as recorders do. */
const POLE_RADIUS: Range = [0.15, 0.6];
const POLE_COSINE: Range = [0.2, 0.8];
/** Muscle tone changes from moment to moment, so the noise comes in bursts. */
const BURST_DEPTH: Range = [0.1, 0.85];
const BURST_SAMPLE_COUNT = 13;

export function addMuscleNoise(samples: Float32Array, random: Random, maxLimitMv: number): void {
  const limitMv = Math.min(sampleQuantiles(random, LIMIT_MV), maxLimitMv);
  const radius = sampleRange(random, POLE_RADIUS);
  const feedback = 2 * radius * sampleRange(random, POLE_COSINE);
  const burstDepth = sampleRange(random, BURST_DEPTH);
  let burstLimitMv = 0;
  let lastMv = 0;
  let secondLastMv = 0;
  for (let index = 0; index < samples.length; index += 1) {
    if (index % BURST_SAMPLE_COUNT === 0) {
      burstLimitMv = limitMv * (1 - burstDepth * Math.sqrt(random()));
    }
    // Squaring favors small values, as a Gaussian would, while the limit still holds.
    const uniform = 2 * random() - 1;
    const whiteMv = burstLimitMv * uniform * Math.abs(uniform);
    const noiseMv = whiteMv + feedback * lastMv - radius * radius * secondLastMv;
    (samples[index] as number) += noiseMv;
    secondLastMv = lastMv;
    lastMv = noiseMv;
  }
}
