import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { layOutSinusRhythm } from '@/ecg/timing/sinusRhythm';

const RATE_BPM: Range = [64, 94];

function layOutTextbook(context: LayoutContext): RhythmLayout {
  return layOutSinusRhythm(context, sampleCycleMs(context.random, RATE_BPM));
}

export const normalSinusLayouts: LayoutsByLevel = {
  textbook: layOutTextbook,
  ward: layOutTextbook,
};
