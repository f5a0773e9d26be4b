import type { Random } from '@/random/mulberry32';
import { sampleItem } from '@/random/sampling';

import { createComplex, sampleComplexTiming, type ComplexTiming } from './complexes';
import { requireBeatCount } from './countedBeats';
import { sampleCycleMs, sampleImpulseTimes } from './impulseTrain';
import type { LayoutContext, RhythmLayout } from './layout';
import { sampleRange, type Range } from './range';
import { createRetrogradePWaves } from './retrogradePWave';

/** Where the inverted P wave lies, relative to the QRS. */
export type PPosition = 'before' | 'after' | 'hidden';

/** Shorter than a sinus P wave, because both atria depolarize at once from the septum. */
const P_DURATION_MS = 66;
/** Leaves a flat PR segment, without which the P wave reads as a wide Q wave. */
const PR_MS: Range = [88, 98];
const QRS_END_TO_P_MS: Range = [28, 48];
/** From the end of a T wave to the next QRS, which leaves room for a P wave. */
const MIN_TQ_SEGMENT_MS = 135;

interface JunctionalRanges {
  readonly rateBpm: Range;
  readonly spreadMs: number;
  readonly pPositions: readonly PPosition[];
  readonly beatCount: Range;
  readonly morphology?: 'narrow' | 'tallNarrow';
}

export function sampleJunctionalPrMs(random: Random, pPosition: PPosition): number | null {
  return pPosition === 'before' ? Math.round(sampleRange(random, PR_MS)) : null;
}

/** From QRS onset to P onset; null for a hidden P wave. */
export function sampleJunctionalPDelayMs(
  random: Random,
  pPosition: PPosition,
  prMs: number | null,
  qrsMs: number,
): number | null {
  if (pPosition === 'hidden') return null;
  return prMs === null ? qrsMs + sampleRange(random, QRS_END_TO_P_MS) : -prMs;
}

export function layOutJunctionalBeats(
  timing: ComplexTiming,
  onsetsMs: readonly number[],
  pDelayMs: number | null,
): RhythmLayout {
  const prMs = pDelayMs !== null && pDelayMs < 0 ? -pDelayMs : null;
  const pWaves = pDelayMs === null ? [] : createRetrogradePWaves(onsetsMs, pDelayMs, P_DURATION_MS);
  return {
    complexes: onsetsMs.map((onsetMs) => createComplex(timing, onsetMs, prMs)),
    pWaves: timing.isPremature ? pWaves.map((pWave) => ({ ...pWave, isPremature: true })) : pWaves,
  };
}

export function layOutJunctionalRhythm(
  context: LayoutContext,
  { rateBpm, spreadMs, pPositions, beatCount, morphology = 'narrow' }: JunctionalRanges,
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
