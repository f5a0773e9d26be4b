import { sampleComplexTiming } from '@/ecg/timing/complexes';
import { requireBeatCount } from '@/ecg/timing/countedBeats';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import {
  layOutJunctionalBeats,
  sampleJunctionalPDelayMs,
  sampleJunctionalPrMs,
  type PPosition,
} from '@/ecg/timing/junctionalBeats';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { sampleItem } from '@/random/sampling';

/** From the end of a T wave to the next QRS, which leaves room for a P wave. */
const MIN_TQ_SEGMENT_MS = 135;

interface Ranges {
  readonly rateBpm: Range;
  readonly spreadMs: number;
  readonly pPositions: readonly PPosition[];
  readonly beatCount: Range;
  readonly morphology?: 'narrow' | 'tallNarrow';
}

function layOut(
  context: LayoutContext,
  { rateBpm, spreadMs, pPositions, beatCount, morphology = 'narrow' }: Ranges,
): RhythmLayout | null {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, rateBpm);
  const timing = sampleComplexTiming(context, {
    origin: 'junctional',
    morphology,
    cycleMs,
    maxQtMs: cycleMs - MIN_TQ_SEGMENT_MS,
  });
  const pPosition = sampleItem(random, pPositions);
  const prMs = sampleJunctionalPrMs(random, pPosition);
  const onsetsMs = sampleImpulseTimes(context, { cycleMs, spreadMs });
  const pDelayMs = sampleJunctionalPDelayMs(random, pPosition, prMs, timing.qrsMs);
  return requireBeatCount(layOutJunctionalBeats(timing, onsetsMs, pDelayMs), beatCount);
}

export const junctionalLayouts = bindRanges(layOut, {
  textbook: {
    rateBpm: [42, 56],
    spreadMs: 24,
    pPositions: ['before', 'after', 'hidden'],
    beatCount: [0, Infinity],
  },
  ward: {
    rateBpm: [41, 57],
    spreadMs: 60,
    pPositions: ['before', 'after', 'hidden', 'hidden'],
    beatCount: [4, 6],
  },
});

const ACCELERATED_FEATURES = {
  pPositions: ['before', 'before', 'after', 'hidden'],
  // Six or ten complexes in six seconds would count as 60 or 100, which are its limits.
  beatCount: [7, 9],
} as const;

export const acceleratedJunctionalLayouts = bindRanges(layOut, {
  textbook: { ...ACCELERATED_FEATURES, rateBpm: [70, 90], spreadMs: 16 },
  ward: { ...ACCELERATED_FEATURES, rateBpm: [64, 96], spreadMs: 24 },
});

const TACHYCARDIA_FEATURES = {
  // With its P wave hidden or after the QRS, it could not be told from a slow SVT.
  pPositions: ['before'],
  // Beside a small QRS, fast inverted P waves read as flutter.
  morphology: 'tallNarrow',
  // Ten complexes in six seconds would count as 100.
  beatCount: [11, 14],
} as const;

export const junctionalTachycardiaLayouts = bindRanges(layOut, {
  textbook: { ...TACHYCARDIA_FEATURES, rateBpm: [112, 132], spreadMs: 8 },
  ward: { ...TACHYCARDIA_FEATURES, rateBpm: [104, 135], spreadMs: 14 },
});
