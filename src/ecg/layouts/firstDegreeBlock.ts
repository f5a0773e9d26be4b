import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { layOutSinusRhythm } from '@/ecg/timing/sinusRhythm';
import { layOutWardSinusRhythm, type WardSinusRanges } from '@/ecg/timing/wardSinusRhythm';

const RATE_BPM: Range = [64, 85];
const PR_MS: Range = [240, 320];
const WARD_RANGES: WardSinusRanges = {
  rateBpm: [48, 61, 66, 72, 81, 110],
  prMs: [220, 222, 228, 238, 262, 360],
};

function layOutTextbook(context: LayoutContext): RhythmLayout {
  return layOutSinusRhythm(context, sampleCycleMs(context.random, RATE_BPM), PR_MS);
}

export const firstDegreeBlockLayouts: LayoutsByLevel = {
  textbook: layOutTextbook,
  ward: (context) => layOutWardSinusRhythm(context, WARD_RANGES),
};
