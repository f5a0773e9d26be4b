import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import type { PacingSpike } from '@/ecg/strip';
import { createComplex } from '@/ecg/timing/complexes';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import { bindRanges } from '@/ecg/timing/levelRanges';
import {
  PACING_RANGES,
  samplePacedTiming,
  samplePacingTimes,
  sampleSpikes,
  type PacingRanges,
} from '@/ecg/timing/pacing';
import { isWithinRange } from '@/ecg/timing/range';
import { sampleItem, sampleItems } from '@/random/sampling';

interface Ranges extends PacingRanges {
  /** Lone spikes in the marked six seconds. */
  readonly failureCounts: readonly number[];
}

/** Without the heart's own beats, which would raise the question of sensing too. */
function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout {
  const { random } = context;
  const { cycleMs, timesMs } = samplePacingTimes(context, ranges);
  const timing = samplePacedTiming(context, cycleMs);
  // Two captures first show the pacing interval, and one ends the last pause.
  const candidatesMs = timesMs
    .filter((timeMs) => isWithinRange(timeMs, [0, COUNTING_WINDOW_MS - timing.qrsMs]))
    .slice(2, -1);
  const failedMs = sampleItems(random, candidatesMs, sampleItem(random, ranges.failureCounts));
  const pacingSpikes = sampleSpikes(random, 'ventricular', timesMs, ranges).map(
    (spike): PacingSpike =>
      failedMs.includes(spike.timeMs) ? { ...spike, capture: 'failed' } : spike,
  );
  const complexes = pacingSpikes
    .filter(({ capture }) => capture === 'captured')
    .map(({ timeMs }) => createComplex(timing, timeMs));
  return { complexes, pWaves: [], pacingSpikes };
}

export const failureToCaptureLayouts: LayoutsByLevel = bindRanges(layOut, {
  textbook: { ...PACING_RANGES.textbook, ratesBpm: [70, 75, 80], failureCounts: [2] },
  ward: { ...PACING_RANGES.ward, failureCounts: [1, 2, 2, 3] },
});
