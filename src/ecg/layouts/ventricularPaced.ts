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

/** Without atrial waves, beside which complete heart block or AF would also be a right answer. */
function layOut(context: LayoutContext, ranges: PacingRanges): RhythmLayout {
  const { cycleMs, timesMs } = samplePacingTimes(context, ranges);
  const timing = samplePacedTiming(context, cycleMs);
  return {
    complexes: timesMs.map((timeMs) => createComplex(timing, timeMs)),
    pWaves: [],
    pacingSpikes: sampleSpikes(context.random, 'ventricular', timesMs, ranges),
  };
}

export const ventricularPacedLayouts: LayoutsByLevel = bindRanges(layOut, PACING_RANGES);
