import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';
import { layOutSecondDegreeBlock } from '@/ecg/timing/secondDegreeBlock';
import { sampleItem } from '@/random/sampling';

const ATRIAL_RATE_BPM: Range = [65, 80];
const FIRST_PR_MS: Range = [160, 200];
/** Added to the first PR at 3:2, 4:3 and 5:4. The steps shrink, so R-R shortens before the pause. */
const PR_PROLONGATIONS_MS = [
  [0, 100],
  [0, 100, 160],
  [0, 80, 130, 160],
];

function layOutTextbook(context: LayoutContext): RhythmLayout {
  const { random } = context;
  const firstPrMs = Math.round(sampleRange(random, FIRST_PR_MS));
  return layOutSecondDegreeBlock(context, {
    atrialCycleMs: sampleCycleMs(random, ATRIAL_RATE_BPM),
    prsMs: sampleItem(random, PR_PROLONGATIONS_MS).map((addedMs) => firstPrMs + addedMs),
    morphology: 'narrow',
  });
}

export const mobitzILayouts: LayoutsByLevel = { textbook: layOutTextbook, ward: layOutTextbook };
