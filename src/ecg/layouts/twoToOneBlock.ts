import type { Morphology, PWave } from '@/ecg/strip';
import {
  createPWave,
  layOutConductedBeats,
  sampleSinusConduction,
} from '@/ecg/timing/conductedBeats';
import { requireBeatCount } from '@/ecg/timing/countedBeats';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';
import { STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';
import { sampleItem } from '@/random/sampling';

interface Ranges {
  readonly atrialRateBpm: Range;
  readonly prRangesMs: readonly Range[];
  /** A P-P interval that holds a QRS is a little shorter: ventriculophasic sinus arrhythmia. */
  readonly blockedPAdvanceMs: Range;
}

const MORPHOLOGIES: readonly Morphology[] = ['narrow', 'bundleBranchBlock'];
/** Nearer to the T wave, the blocked P wave could pass for a U wave. */
const EXTRA_T_CLEARANCE_MS = 55;
/** From QRS end to T end. Any shorter is unlike a heart at this slow a rate. */
const MIN_JT_MS = 290;
const BEAT_COUNT: Range = [3, 5];

function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout | null {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, ranges.atrialRateBpm);
  const sinus = sampleSinusConduction(context, {
    cycleMs: 2 * cycleMs,
    shortestCycleMs: cycleMs - EXTRA_T_CLEARANCE_MS,
    prRangeMs: sampleItem(random, ranges.prRangesMs),
    morphology: sampleItem(random, MORPHOLOGIES),
  });
  if (sinus.timing.qtMs - sinus.timing.qrsMs < MIN_JT_MS) return null;
  const advanceMs = sampleRange(random, ranges.blockedPAdvanceMs);
  const onsetsMs = sampleImpulseTimes(context, {
    cycleMs,
    spreadMs: STEADY_SPREAD_MS,
    startMs: -2 * cycleMs * (1 + random()),
  });
  const pWaves = onsetsMs.map((onsetMs, index): PWave =>
    index % 2 === 0
      ? createPWave(sinus, onsetMs)
      : { ...createPWave(sinus, onsetMs - advanceMs), conduction: 'blocked' },
  );
  const { complexes } = layOutConductedBeats(
    sinus,
    onsetsMs.filter((_, index) => index % 2 === 0),
  );
  return requireBeatCount({ complexes, pWaves }, BEAT_COUNT);
}

export const twoToOneBlockLayouts = bindRanges(layOut, {
  textbook: { atrialRateBpm: [66, 84], prRangesMs: [[140, 180]], blockedPAdvanceMs: [0, 0] },
  ward: {
    atrialRateBpm: [62, 98],
    prRangesMs: [
      [132, 188],
      [220, 280],
    ],
    blockedPAdvanceMs: [0, 10],
  },
});
