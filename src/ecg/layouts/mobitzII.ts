import type { Morphology } from '@/ecg/strip';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';
import { layOutSecondDegreeBlock } from '@/ecg/timing/secondDegreeBlock';
import { NORMAL_PR_MS } from '@/ecg/timing/sinusRhythm';
import { sampleItem } from '@/random/sampling';

const ATRIAL_RATE_BPM: Range = [70, 95];
/** Never one: a 2:1 block cannot be typed. */
const CONDUCTED_BEATS_PER_GROUP = [2, 3, 4];
const MORPHOLOGIES: readonly Morphology[] = ['narrow', 'bundleBranchBlock'];

function layOutTextbook(context: LayoutContext): RhythmLayout {
  const { random } = context;
  const prMs = Math.round(sampleRange(random, NORMAL_PR_MS));
  return layOutSecondDegreeBlock(context, {
    atrialCycleMs: sampleCycleMs(random, ATRIAL_RATE_BPM),
    prsMs: new Array<number>(sampleItem(random, CONDUCTED_BEATS_PER_GROUP)).fill(prMs),
    morphology: sampleItem(random, MORPHOLOGIES),
  });
}

export const mobitzIILayouts: LayoutsByLevel = { textbook: layOutTextbook, ward: layOutTextbook };
