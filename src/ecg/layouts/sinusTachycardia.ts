import { getCountedBeats } from '@/ecg/timing/complexes';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { layOutSinusRhythm } from '@/ecg/timing/sinusRhythm';
import { layOutWardSinusRhythm, type WardSinusRanges } from '@/ecg/timing/wardSinusRhythm';

const RATE_BPM: Range = [108, 135];
const PR_MS: Range = [140, 150];
/** Ten complexes in six seconds would count as 100, a normal rate. */
const MIN_COUNTED_BEATS = 11;
const WARD_RANGES: WardSinusRanges = { rateBpm: [102.5, 104, 105, 107, 109, 112, 117, 126, 155] };

function layOutTextbook(context: LayoutContext): RhythmLayout | null {
  const layout = layOutSinusRhythm(context, sampleCycleMs(context.random, RATE_BPM), PR_MS);
  return getCountedBeats(layout.complexes).length >= MIN_COUNTED_BEATS ? layout : null;
}

export const sinusTachycardiaLayouts: LayoutsByLevel = {
  textbook: layOutTextbook,
  ward: (context) => layOutWardSinusRhythm(context, WARD_RANGES),
};
