import type { Artifact } from '@/ecg/strip';
import { sampleRange, type Range } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';

import type { Curve } from './curve';
import { sampleNoiseCurve, sampleOscillation } from './randomCurves';

/** Sizes are fractions of the QRS height, so that the true complexes always stand out. */
interface Interference {
  readonly frequencyHz: Range;
  readonly swing: Range;
  readonly noiseBands: readonly { readonly spacingMs: number; readonly gain: Range }[];
}

const INTERFERENCE: Record<Artifact['mimics'], Interference> = {
  // Rhythmic movement, such as brushing the teeth.
  ventricularTachycardia: {
    frequencyHz: [3.2, 4.2],
    swing: [0.36, 0.44],
    noiseBands: [
      { spacingMs: 500, gain: [0.04, 0.1] },
      { spacingMs: 9, gain: [0.03, 0.07] },
    ],
  },
  // A pulled electrode, with tensed muscle.
  ventricularFibrillation: {
    frequencyHz: [4.5, 7],
    swing: [0.2, 0.28],
    noiseBands: [
      { spacingMs: 420, gain: [0.08, 0.22] },
      { spacingMs: 40, gain: [0.05, 0.08] },
      { spacingMs: 8, gain: [0.04, 0.13] },
    ],
  },
};
const FADE_MS = 140;

/** Moves a curve that starts at time 0 into the span, and fades it in and out. */
function fitToSpan(curve: Curve, { onsetMs, endMs }: Artifact): Curve {
  const spanMs = endMs - onsetMs;
  const knots = curve
    .filter(({ timeMs }) => timeMs > 0 && timeMs < spanMs)
    .map(({ timeMs, mv }) => ({
      timeMs: onsetMs + timeMs,
      mv: mv * Math.min(1, timeMs / FADE_MS, (spanMs - timeMs) / FADE_MS),
    }));
  return [{ timeMs: onsetMs, mv: 0 }, ...knots, { timeMs: endMs, mv: 0 }];
}

export function sampleArtifactCurves(
  random: Random,
  artifact: Artifact,
  qrsHeightMv: number,
): Curve[] {
  const { frequencyHz, swing, noiseBands } = INTERFERENCE[artifact.mimics];
  const spanMs = artifact.endMs - artifact.onsetMs;
  const swingMv = qrsHeightMv * sampleRange(random, swing);
  return [
    sampleOscillation(random, sampleRange(random, frequencyHz), swingMv, spanMs),
    ...noiseBands.map(({ spacingMs, gain }) =>
      sampleNoiseCurve(random, spacingMs, qrsHeightMv * sampleRange(random, gain), spanMs),
    ),
  ].map((curve) => fitToSpan(curve, artifact));
}
