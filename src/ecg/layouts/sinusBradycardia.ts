import { getCountedBeats } from '@/ecg/timing/complexes';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { layOutSinusRhythm } from '@/ecg/timing/sinusRhythm';
import { layOutWardSinusRhythm, type WardSinusRanges } from '@/ecg/timing/wardSinusRhythm';

const RATE_BPM: Range = [40, 55];
/** Six complexes in six seconds would count as 60, a normal rate. */
const MAX_COUNTED_BEATS = 5;
const WARD_RANGES: WardSinusRanges = {
  rateBpm: [34, 48, 51, 53, 54, 55, 55.5, 56, 56.5, 57, 57.5],
};

function layOutTextbook(context: LayoutContext): RhythmLayout | null {
  const layout = layOutSinusRhythm(context, sampleCycleMs(context.random, RATE_BPM));
  return getCountedBeats(layout.complexes).length <= MAX_COUNTED_BEATS ? layout : null;
}

export const sinusBradycardiaLayouts: LayoutsByLevel = {
  textbook: layOutTextbook,
  ward: (context) => layOutWardSinusRhythm(context, WARD_RANGES),
};
