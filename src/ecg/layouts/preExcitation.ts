import { layOutConductedBeats, sampleSinusConduction } from '@/ecg/timing/conductedBeats';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import { bindRanges } from '@/ecg/timing/levelRanges';
import { sampleRange, type Range } from '@/ecg/timing/range';

interface Ranges {
  readonly rateBpm: Range;
  readonly spreadMs: Range;
  readonly prRangeMs: Range;
  readonly qrsRangeMs: Range;
}

/** The delta wave starts almost as the P wave ends. */
const PR_SEGMENT_MS: Range = [12, 20];
const DELTA_FRACTION_OF_QRS: Range = [0.33, 0.39];

function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout {
  const { random } = context;
  const { prRangeMs, qrsRangeMs } = ranges;
  const cycleMs = sampleCycleMs(random, ranges.rateBpm);
  const { focus, prMs, timing } = sampleSinusConduction(context, {
    cycleMs,
    morphology: 'preExcited',
    prRangeMs,
    qrsRangeMs,
  });
  const deltaWaveMs = timing.qrsMs * sampleRange(random, DELTA_FRACTION_OF_QRS);
  const pDurationMs = prMs - sampleRange(random, PR_SEGMENT_MS);
  return layOutConductedBeats(
    { focus, pDurationMs, prMs, timing: { ...timing, deltaWaveMs } },
    sampleImpulseTimes(context, { cycleMs, spreadMs: sampleRange(random, ranges.spreadMs) }),
  );
}

export const preExcitationLayouts: LayoutsByLevel = bindRanges(layOut, {
  textbook: { rateBpm: [66, 90], spreadMs: [12, 44], prRangeMs: [90, 100], qrsRangeMs: [140, 155] },
  ward: { rateBpm: [63, 96], spreadMs: [10, 56], prRangeMs: [88, 106], qrsRangeMs: [132, 162] },
});
