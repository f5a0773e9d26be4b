import { requireBeatCount } from '@/ecg/timing/countedBeats';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type { LayoutsByLevel } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { layOutSinusRhythm } from '@/ecg/timing/sinusRhythm';
import { layOutWardSinusRhythm, type WardSinusRanges } from '@/ecg/timing/wardSinusRhythm';

interface TextbookRanges {
  readonly rateBpm: Range;
  readonly prMs?: Range;
  readonly beatCount?: Range;
}

function bindSinusRanges(ranges: {
  textbook: TextbookRanges;
  ward: WardSinusRanges;
}): LayoutsByLevel {
  const { rateBpm, prMs, beatCount = [0, Infinity] } = ranges.textbook;
  return {
    textbook: (context) => {
      const cycleMs = sampleCycleMs(context.random, rateBpm);
      return requireBeatCount(layOutSinusRhythm(context, cycleMs, prMs), beatCount);
    },
    ward: (context) => layOutWardSinusRhythm(context, ranges.ward),
  };
}

export const normalSinusLayouts = bindSinusRanges({
  textbook: { rateBpm: [64, 94] },
  ward: { rateBpm: [61, 66, 73, 82, 98] },
});

export const sinusBradycardiaLayouts = bindSinusRanges({
  // Six complexes in six seconds would count as 60, a normal rate.
  textbook: { rateBpm: [40, 55], beatCount: [0, 5] },
  ward: { rateBpm: [34, 48, 51, 53, 54, 55, 55.5, 56, 56.5, 57, 57.5] },
});

export const sinusTachycardiaLayouts = bindSinusRanges({
  // Ten complexes in six seconds would count as 100, a normal rate.
  textbook: { rateBpm: [108, 135], prMs: [140, 150], beatCount: [11, Infinity] },
  ward: { rateBpm: [102.5, 104, 105, 107, 109, 112, 117, 126, 155] },
});

export const firstDegreeBlockLayouts = bindSinusRanges({
  textbook: { rateBpm: [64, 85], prMs: [240, 320] },
  ward: { rateBpm: [48, 61, 66, 72, 81, 110], prMs: [220, 222, 228, 238, 262, 360] },
});
