import { COUNTING_WINDOW_MS, MS_PER_MINUTE } from '@/ecg/paperScale';
import type { PacingSpike } from '@/ecg/strip';
import { createComplex } from '@/ecg/timing/complexes';
import {
  layOutConductedBeats,
  sampleEctopicConduction,
  sampleSinusConduction,
} from '@/ecg/timing/conductedBeats';
import { sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import {
  PACING_RANGES,
  samplePacedTiming,
  sampleSpikes,
  type PacingRanges,
} from '@/ecg/timing/pacing';
import { isWithinRange } from '@/ecg/timing/range';
import { sampleItem, sampleItems } from '@/random/sampling';

/** A device keeps exact time, whatever the breathing. */
function samplePacingTimes(
  context: LayoutContext,
  { ratesBpm }: PacingRanges,
): { cycleMs: number; timesMs: number[] } {
  const cycleMs = MS_PER_MINUTE / sampleItem(context.random, ratesBpm);
  return { cycleMs, timesMs: sampleImpulseTimes(context, { cycleMs, spreadMs: 0 }) };
}

/** Paced P waves, each followed by a QRS of `morphology`. */
function layOutAtrialPacing(
  context: LayoutContext,
  ranges: PacingRanges,
  morphology: 'narrow' | 'paced' = 'narrow',
): RhythmLayout {
  const { cycleMs, timesMs } = samplePacingTimes(context, ranges);
  const sinus = sampleSinusConduction(context, { cycleMs, morphology });
  const paced = sampleEctopicConduction(context, sinus, 'paced', ranges.avDelayMs);
  const pacingSpikes = sampleSpikes(context.random, 'atrial', timesMs, ranges);
  return { ...layOutConductedBeats(paced, timesMs), pacingSpikes };
}

export const atrialPacedLayouts = bindRanges(layOutAtrialPacing, PACING_RANGES);

function layOutAvPacing(context: LayoutContext, ranges: PacingRanges): RhythmLayout {
  const { pWaves, complexes, pacingSpikes = [] } = layOutAtrialPacing(context, ranges, 'paced');
  const qrsOnsetsMs = complexes.map(({ beat }) => beat.qrs.onsetMs);
  return {
    pWaves,
    complexes: complexes.map(({ beat }) => ({ beat: { ...beat, origin: 'paced' } })),
    pacingSpikes: pacingSpikes
      .concat(sampleSpikes(context.random, 'ventricular', qrsOnsetsMs, ranges))
      .sort((first, second) => first.timeMs - second.timeMs),
  };
}

export const avPacedLayouts = bindRanges(layOutAvPacing, PACING_RANGES);

/** Without atrial waves, beside which complete heart block or AF would also be a right answer. */
function layOutVentricularPacing(context: LayoutContext, ranges: PacingRanges): RhythmLayout {
  const { cycleMs, timesMs } = samplePacingTimes(context, ranges);
  const timing = samplePacedTiming(context, cycleMs);
  return {
    complexes: timesMs.map((timeMs) => createComplex(timing, timeMs)),
    pWaves: [],
    pacingSpikes: sampleSpikes(context.random, 'ventricular', timesMs, ranges),
  };
}

export const ventricularPacedLayouts = bindRanges(layOutVentricularPacing, PACING_RANGES);

interface CaptureRanges extends PacingRanges {
  /** Lone spikes in the marked six seconds. */
  readonly failureCounts: readonly number[];
}

/** Without the heart's own beats, which would raise the question of sensing too. */
function layOutFailureToCapture(context: LayoutContext, ranges: CaptureRanges): RhythmLayout {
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

export const failureToCaptureLayouts = bindRanges(layOutFailureToCapture, {
  textbook: { ...PACING_RANGES.textbook, ratesBpm: [70, 75, 80], failureCounts: [2] },
  ward: { ...PACING_RANGES.ward, failureCounts: [1, 2, 2, 3] },
});
