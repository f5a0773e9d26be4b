import type { Fibrillation } from '@/ecg/timing/layout';
import type { Random } from '@/random/mulberry32';

import { sampleNoiseCurve } from './baselineCurves';
import type { Curve } from './curve';
import { sampleOscillation } from './oscillation';

/** Wavefronts at unrelated frequencies interfere, so their sum never repeats. */
const WAVEFRONTS = [
  { frequencyRatio: 1, gain: 0.64 },
  { frequencyRatio: 1.7, gain: 0.22 },
];
/** A slow swell and fine notches. */
const NOISE_BANDS = [
  { spacingMs: 190, gain: 0.17 },
  { spacingMs: 26, gain: 0.05 },
];

export function sampleFibrillationCurves(
  random: Random,
  { frequencyHz, peakToPeakMv }: Fibrillation,
  durationMs: number,
): Curve[] {
  return [
    ...WAVEFRONTS.map(({ frequencyRatio, gain }) =>
      sampleOscillation(random, frequencyHz * frequencyRatio, peakToPeakMv * gain, durationMs),
    ),
    ...NOISE_BANDS.map(({ spacingMs, gain }) =>
      sampleNoiseCurve(random, spacingMs, peakToPeakMv * gain, durationMs),
    ),
  ];
}
