import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { layOutSinusRhythm } from '@/ecg/timing/sinusRhythm';

const RATE_BPM: Range = [64, 94];

export function layOutNormalSinus(context: LayoutContext): RhythmLayout {
  return layOutSinusRhythm(context, sampleCycleMs(context.random, RATE_BPM));
}
