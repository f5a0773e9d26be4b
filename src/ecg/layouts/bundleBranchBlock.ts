import { layOutConductedBeats, sampleSinusConduction } from '@/ecg/timing/conductedBeats';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import { bindRanges } from '@/ecg/timing/levelRanges';
import { sampleRange, type Range } from '@/ecg/timing/range';

interface Ranges {
  readonly rateBpm: Range;
  readonly spreadMs: Range;
  /** Leaves a flat PR segment, which pre-excitation lacks. */
  readonly prRangeMs: Range;
  readonly qrsRangeMs: Range;
}

function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout {
  const { prRangeMs, qrsRangeMs } = ranges;
  const cycleMs = sampleCycleMs(context.random, ranges.rateBpm);
  const spreadMs = sampleRange(context.random, ranges.spreadMs);
  const sinus = sampleSinusConduction(context, {
    cycleMs,
    shortestCycleMs: cycleMs - spreadMs / 2,
    morphology: 'bundleBranchBlock',
    prRangeMs,
    qrsRangeMs,
  });
  return layOutConductedBeats(sinus, sampleImpulseTimes(context, { cycleMs, spreadMs }));
}

export const bundleBranchBlockLayouts: LayoutsByLevel = bindRanges(layOut, {
  textbook: {
    rateBpm: [66, 90],
    spreadMs: [12, 44],
    prRangeMs: [152, 180],
    qrsRangeMs: [142, 165],
  },
  ward: { rateBpm: [63, 96], spreadMs: [8, 50], prRangeMs: [148, 188], qrsRangeMs: [134, 176] },
});
