import type { Fibrillation } from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';

import { addCurve, SAMPLE_PERIOD_MS, SAMPLE_RATE_HZ } from './curve';
import { sampleNoiseCurve, sampleOscillation } from './randomCurves';
import { getVoltageRange } from './voltageRange';

export interface Wavefront {
  readonly frequencyRatio: number;
  readonly gain: number;
}

/** Wavefronts at unrelated frequencies interfere, so their sum never repeats. */
const WAVEFRONTS: readonly Wavefront[] = [
  { frequencyRatio: 1, gain: 0.54 },
  { frequencyRatio: 0.74, gain: 0.28 },
  { frequencyRatio: 1.7, gain: 0.25 },
];
/** A slow swell and fine notches. */
const NOISE_BANDS = [
  { spacingMs: 190, gain: 0.17 },
  { spacingMs: 22, gain: 0.065 },
];
const ENVELOPE_GAIN: Range = [0.45, 1.2];
/** A smaller band is lost in the baseline's own ripple, and would only cost time. */
const MIN_VISIBLE_BAND_MV = 0.012;
/** Any second of the strip contains a whole block. */
const BLOCK_SAMPLE_COUNT = SAMPLE_RATE_HZ / 2;

/** Makes the waves wax and wane, but never below minPeakToPeakMv, where VF resembles asystole. */
function applyEnvelope(samples: Float32Array, random: Random, minPeakToPeakMv: number): void {
  const blocks = Array.from({ length: samples.length / BLOCK_SAMPLE_COUNT }, (_, index) =>
    samples.subarray(index * BLOCK_SAMPLE_COUNT, (index + 1) * BLOCK_SAMPLE_COUNT),
  );
  const gains = blocks
    .map(getVoltageRange)
    .map(([min, max]) =>
      Math.max(sampleRange(random, ENVELOPE_GAIN), minPeakToPeakMv / (max - min)),
    );
  const getBoundaryGain = (index: number): number =>
    Math.max(gains[index - 1] ?? 0, gains[index] ?? 0);
  blocks.forEach((block, blockIndex) => {
    const startGain = getBoundaryGain(blockIndex);
    const gainStep = (getBoundaryGain(blockIndex + 1) - startGain) / block.length;
    for (let index = 0; index < block.length; index += 1) {
      (block[index] as number) *= startGain + index * gainStep;
    }
  });
}

export function renderFibrillation(
  random: Random,
  { frequencyHz, peakToPeakMv, minPeakToPeakMv }: Fibrillation,
  durationMs: number,
  wavefronts = WAVEFRONTS,
): Float32Array {
  const samples = new Float32Array(durationMs / SAMPLE_PERIOD_MS);
  for (const { frequencyRatio, gain } of wavefronts) {
    const wavefrontHz = frequencyHz * frequencyRatio;
    addCurve(samples, sampleOscillation(random, wavefrontHz, peakToPeakMv * gain, durationMs));
  }
  for (const { spacingMs, gain } of NOISE_BANDS) {
    const limitMv = peakToPeakMv * gain;
    if (limitMv < MIN_VISIBLE_BAND_MV) continue;
    addCurve(samples, sampleNoiseCurve(random, spacingMs, limitMv, durationMs));
  }
  applyEnvelope(samples, random, minPeakToPeakMv);
  return samples;
}
