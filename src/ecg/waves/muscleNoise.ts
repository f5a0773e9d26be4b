import { sampleQuantiles, sampleRange, type Quantiles, type Range } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';

const LIMIT_MV: Quantiles = [0.004, 0.018, 0.03, 0.04, 0.06];
/** Recorders differ in bandwidth: 0 passes white noise, and 0.5 averages neighboring samples. */
const SMOOTHING: Range = [0.12, 0.5];
/** Muscle tone changes from moment to moment, so the noise comes in bursts. */
const BURST_DEPTH: Range = [0.2, 0.85];
const BURST_SAMPLE_COUNT = 23;

export function addMuscleNoise(samples: Float32Array, random: Random, gain: number): void {
  const limitMv = gain * sampleQuantiles(random, LIMIT_MV);
  const smoothing = sampleRange(random, SMOOTHING);
  const burstDepth = sampleRange(random, BURST_DEPTH);
  let burstLimitMv = 0;
  let previousMv = 0;
  for (let index = 0; index < samples.length; index += 1) {
    if (index % BURST_SAMPLE_COUNT === 0) burstLimitMv = limitMv * (1 - burstDepth * random());
    const whiteMv = burstLimitMv * (random() - random());
    (samples[index] as number) += whiteMv + smoothing * (previousMv - whiteMv);
    previousMv = whiteMv;
  }
}
