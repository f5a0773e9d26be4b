import type { LayoutContext } from '@/ecg/timing/layout';
import { sampleJitter, sampleQuantiles, type Quantiles } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';

import type { Curve, Knot } from './curve';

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

/** A smooth random curve between -limitMv and limitMv, with knots about `spacingMs` apart. */
export function sampleNoiseCurve(
  random: Random,
  spacingMs: number,
  limitMv: number,
  durationMs: number,
): Curve {
  const knots: Knot[] = [];
  let timeMs = -spacingMs * random();
  while (timeMs < durationMs + 1.5 * spacingMs) {
    knots.push({ timeMs, mv: sampleJitter(random, limitMv) });
    timeMs += spacingMs * (0.5 + random());
  }
  return knots;
}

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
