import type { PacingSpike, StripLevel } from '@/ecg/strip';
import type { Random } from '@/random/mulberry32';

import { sampleComplexTiming, type ComplexTiming } from './complexes';
import type { LayoutContext } from './layout';
import { sampleJitter, sampleRange, type Range } from './range';

export interface PacingRanges {
  /** Devices are programmed in steps of five. */
  readonly ratesBpm: readonly number[];
  /** From an atrial spike to the QRS. */
  readonly avDelayMs: Range;
  readonly spikeMv: Record<PacingSpike['chamber'], Range>;
  /** A recorder catches a different share of each spike, so their heights vary. */
  readonly spikeJitter: number;
}

export const PACING_RANGES: Record<StripLevel, PacingRanges> = {
  textbook: {
    ratesBpm: [65, 70, 75, 80],
    avDelayMs: [160, 180],
    spikeMv: { atrial: [0.4, 0.7], ventricular: [0.5, 0.8] },
    spikeJitter: 0,
  },
  ward: {
    ratesBpm: [60, 65, 70, 70, 75, 80, 85, 90],
    avDelayMs: [150, 188],
    spikeMv: { atrial: [0.38, 0.8], ventricular: [0.4, 0.9] },
    spikeJitter: 0.2,
  },
};

export function samplePacedTiming(context: LayoutContext, cycleMs: number): ComplexTiming {
  return sampleComplexTiming(context, { origin: 'paced', morphology: 'paced', cycleMs });
}

/** Spikes that are due, and capture. */
export function sampleSpikes(
  random: Random,
  chamber: PacingSpike['chamber'],
  timesMs: readonly number[],
  { spikeMv, spikeJitter }: PacingRanges,
): PacingSpike[] {
  const heightMv = sampleRange(random, spikeMv[chamber]);
  return timesMs.map((timeMs) => ({
    timeMs,
    chamber,
    capture: 'captured',
    isUndersensed: false,
    heightMv: heightMv * (1 + sampleJitter(random, spikeJitter)),
  }));
}
