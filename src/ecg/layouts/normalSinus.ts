import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { layOutSinusRhythm } from '@/ecg/timing/sinusRhythm';
import { layOutWardSinusRhythm, type WardSinusRanges } from '@/ecg/timing/wardSinusRhythm';

const RATE_BPM: Range = [64, 94];
const WARD_RANGES: WardSinusRanges = { rateBpm: [61, 66, 73, 82, 98] };

function layOutTextbook(context: LayoutContext): RhythmLayout {
  return layOutSinusRhythm(context, sampleCycleMs(context.random, RATE_BPM));
}

export const normalSinusLayouts: LayoutsByLevel = {
  textbook: layOutTextbook,
  ward: (context) => layOutWardSinusRhythm(context, WARD_RANGES),
};
