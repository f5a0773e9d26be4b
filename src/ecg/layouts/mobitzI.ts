import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import { getSpread } from '@/ecg/timing/intervals';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';
import {
  layOutSecondDegreeBlock,
  layOutWardSecondDegreeBlock,
} from '@/ecg/timing/secondDegreeBlock';
import type { Random } from '@/random/mulberry32';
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

const WARD_ATRIAL_RATE_BPM: Range = [60, 100];
const WARD_FIRST_PR_MS: Range = [150, 240];
const WARD_FIRST_STEP_MS: Range = [50, 110];
/** Each step is this share of the one before. */
const WARD_STEP_DECAY: Range = [0.45, 0.8];
const WARD_MIN_STEP_MS = 12;
/** From the first PR of a group to its last. */
const WARD_MIN_PROLONGATION_MS = 80;
/** Each list holds the numbers of conducted beats from which one strip's groups draw. */
const WARD_GROUP_SIZE_SETS = [[2], [3], [4], [5], [2, 3], [3, 4]];

/** The PRs of the longest group. A shorter group has the first few. */
function sampleWardPrsMs(random: Random, beatCount: number): number[] {
  const decay = sampleRange(random, WARD_STEP_DECAY);
  const prsMs: number[] = [];
  let prMs = sampleRange(random, WARD_FIRST_PR_MS);
  let stepMs = sampleRange(random, WARD_FIRST_STEP_MS);
  while (prsMs.length < beatCount) {
    prsMs.push(Math.round(prMs));
    prMs += stepMs;
    stepMs = Math.max(WARD_MIN_STEP_MS, stepMs * decay);
  }
  return prsMs;
}

function layOutWard(context: LayoutContext): RhythmLayout | null {
  const { random } = context;
  const groupSizes = sampleItem(random, WARD_GROUP_SIZE_SETS);
  const prsMs = sampleWardPrsMs(random, Math.max(...groupSizes));
  if (getSpread(prsMs.slice(0, Math.min(...groupSizes))) < WARD_MIN_PROLONGATION_MS) return null;
  return layOutWardSecondDegreeBlock(context, {
    atrialCycleMs: sampleCycleMs(random, WARD_ATRIAL_RATE_BPM),
    morphology: 'narrow',
    sampleGroup: () => prsMs.slice(0, sampleItem(random, groupSizes)),
    shownBeatCount: prsMs.length,
  });
}

export const mobitzILayouts: LayoutsByLevel = { textbook: layOutTextbook, ward: layOutWard };
