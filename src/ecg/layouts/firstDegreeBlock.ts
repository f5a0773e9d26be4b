import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { layOutSinusRhythm } from '@/ecg/timing/sinusRhythm';

const RATE_BPM: Range = [64, 85];
const PR_MS: Range = [240, 320];

export function layOutFirstDegreeBlock(context: LayoutContext): RhythmLayout {
  return layOutSinusRhythm(context, sampleCycleMs(context.random, RATE_BPM), PR_MS);
}
