import { layOutConductedBeats, sampleSinusConduction } from '@/ecg/timing/conductedBeats';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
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

/** Its PR leaves a flat PR segment, which pre-excitation lacks. */
function layOutBundleBranchBlock(context: LayoutContext, ranges: Ranges): RhythmLayout {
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

export const bundleBranchBlockLayouts = bindRanges(layOutBundleBranchBlock, {
  textbook: {
    rateBpm: [66, 90],
    spreadMs: [12, 44],
    prRangeMs: [152, 180],
    qrsRangeMs: [142, 165],
  },
  ward: { rateBpm: [63, 96], spreadMs: [8, 50], prRangeMs: [148, 188], qrsRangeMs: [134, 176] },
});

function layOutPreExcitation(context: LayoutContext, ranges: Ranges): RhythmLayout {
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

export const preExcitationLayouts = bindRanges(layOutPreExcitation, {
  textbook: { rateBpm: [66, 90], spreadMs: [12, 44], prRangeMs: [90, 100], qrsRangeMs: [140, 155] },
  ward: { rateBpm: [63, 96], spreadMs: [10, 56], prRangeMs: [88, 106], qrsRangeMs: [132, 162] },
});
