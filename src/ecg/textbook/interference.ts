import type { LayoutContext } from '@/ecg/timing/layout';
import { sampleQuantiles, sampleRange, type Quantiles, type Range } from '@/ecg/timing/range';
import type { Curve } from '@/ecg/waves/curve';
import { sampleNoiseCurve } from '@/ecg/waves/randomCurves';
import type { Random } from '@/random/mulberry32';

interface BaselineArtifact {
  readonly limitMv: Quantiles;
  readonly bands: readonly { readonly spacingMs: number; readonly gain: number }[];
}

const WANDER: BaselineArtifact = {
  limitMv: [0.01, 0.026, 0.04, 0.056, 0.08, 0.11, 0.18],
  bands: [
    { spacingMs: 1400, gain: 1 },
    { spacingMs: 400, gain: 0.45 },
  ],
};
/** Ripple can be as wide as a P wave, so each band stays under a sixth of the smallest one. */
const RIPPLE: BaselineArtifact = {
  limitMv: [0.004, 0.007, 0.009, 0.012, 0.015],
  bands: [
    { spacingMs: 130, gain: 1 },
    { spacingMs: 24, gain: 0.8 },
  ],
};
const FLAT_LINE = { spacingMs: 600, noiseLimitMv: 0.013, driftLimitMv: 0.021 };

export function sampleBaselineCurves(random: Random, durationMs: number): Curve[] {
  return [WANDER, RIPPLE].flatMap((artifact) => {
    const limitMv = sampleQuantiles(random, artifact.limitMv);
    return artifact.bands.map(({ spacingMs, gain }) =>
      sampleNoiseCurve(random, spacingMs, gain * limitMv, durationMs),
    );
  });
}

/** Follows ventilation, since a ruler-flat line suggests a loose lead rather than asystole. */
export function sampleFlatLineCurve({ random, durationMs, breathing }: LayoutContext): Curve {
  const { spacingMs, noiseLimitMv, driftLimitMv } = FLAT_LINE;
  return sampleNoiseCurve(random, spacingMs, noiseLimitMv, durationMs).map(({ timeMs, mv }) => ({
    timeMs,
    mv: mv + driftLimitMv * breathing(timeMs),
  }));
}

const MUSCLE_LIMIT_MV: Quantiles = [0.003, 0.013, 0.023, 0.031, 0.039, 0.056];
/** A two-pole resonator gives the noise a broad peak between 25 and 55 Hz, as recorders do. */
const POLE_RADIUS: Range = [0.15, 0.6];
const POLE_COSINE: Range = [0.2, 0.8];
/** Muscle tone changes from moment to moment, so the noise comes in bursts. */
const BURST_DEPTH: Range = [0.1, 0.85];
const BURST_SAMPLE_COUNT = 13;

export function addMuscleNoise(samples: Float32Array, random: Random, maxLimitMv: number): void {
  const limitMv = Math.min(sampleQuantiles(random, MUSCLE_LIMIT_MV), maxLimitMv);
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
