import { getCountedBeats } from '@/ecg/timing/complexes';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { layOutSinusRhythm } from '@/ecg/timing/sinusRhythm';

const RATE_BPM: Range = [40, 55];
/** Six complexes in six seconds would count as 60, a normal rate. */
const MAX_COUNTED_BEATS = 5;

function layOutTextbook(context: LayoutContext): RhythmLayout | null {
  const layout = layOutSinusRhythm(context, sampleCycleMs(context.random, RATE_BPM));
  return getCountedBeats(layout.complexes).length <= MAX_COUNTED_BEATS ? layout : null;
}

export const sinusBradycardiaLayouts: LayoutsByLevel = {
  textbook: layOutTextbook,
  ward: layOutTextbook,
};
