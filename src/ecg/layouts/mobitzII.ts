import type { Morphology } from '@/ecg/strip';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';
import {
  layOutSecondDegreeBlock,
  layOutWardSecondDegreeBlock,
} from '@/ecg/timing/secondDegreeBlock';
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

const WARD_ATRIAL_RATE_BPM: Range = [62, 102];
const WARD_PR_RANGES_MS: readonly Range[] = [
  [136, 162],
  [162, 188],
  [220, 280],
];
/**
 * Each list holds the numbers of conducted beats from which one strip's groups draw. Twenty is
 * more than fit on a strip, which leaves one isolated drop.
 */
const WARD_GROUP_SIZE_SETS = [[2], [3], [4], [2, 3, 4], [2, 5], [20], [20]];

function layOutWard(context: LayoutContext): RhythmLayout | null {
  const { random } = context;
  const prMs = Math.round(sampleRange(random, sampleItem(random, WARD_PR_RANGES_MS)));
  const groupSizes = sampleItem(random, WARD_GROUP_SIZE_SETS);
  return layOutWardSecondDegreeBlock(context, {
    atrialCycleMs: sampleCycleMs(random, WARD_ATRIAL_RATE_BPM),
    morphology: sampleItem(random, MORPHOLOGIES),
    sampleGroup: () => new Array<number>(sampleItem(random, groupSizes)).fill(prMs),
    // Two in a row show that the PR is fixed.
    shownBeatCount: 2,
  });
}

export const mobitzIILayouts: LayoutsByLevel = { textbook: layOutTextbook, ward: layOutWard };
