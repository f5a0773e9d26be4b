import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import type { Morphology } from '@/ecg/strip';
import { sampleUniform } from '@/random/sampling';

import { createComplex, sampleComplexTiming } from './complexes';
import type { LayoutContext, RhythmLayout } from './layout';
import { MIN_TP_SEGMENT_MS, sampleSinusPWaves, STEADY_SPREAD_MS } from './sinusRhythm';

const EARLIEST_GROUP_START_MS = 80;
/** Room after a group for the next P wave, its QRS and any accumulated drift. */
const NEXT_BEAT_MS = 480;

interface ConductionPattern {
  readonly atrialCycleMs: number;
  /** The PR of each conducted beat in a group. One blocked P wave ends the group. */
  readonly prsMs: readonly number[];
  readonly morphology: Morphology;
}

/** A whole group, its blocked P and the next conducted beat fall in the marked six seconds. */
export function layOutSecondDegreeBlock(
  context: LayoutContext,
  { atrialCycleMs, prsMs, morphology }: ConductionPattern,
): RhythmLayout {
  const groupSize = prsMs.length + 1;
  const groupMs = groupSize * atrialCycleMs;
  const latestStartMs = Math.min(groupMs, COUNTING_WINDOW_MS - groupMs - NEXT_BEAT_MS);
  const groupStartMs = sampleUniform(context.random, EARLIEST_GROUP_START_MS, latestStartMs);
  const pWaves = sampleSinusPWaves(
    context,
    { cycleMs: atrialCycleMs, spreadMs: STEADY_SPREAD_MS, startMs: groupStartMs - groupMs },
    (index) => (index % groupSize < prsMs.length ? 'conducted' : 'blocked'),
  );
  const timing = sampleComplexTiming(context.random, {
    origin: 'sinus',
    morphology,
    cycleMs: atrialCycleMs,
    maxQtMs: atrialCycleMs - STEADY_SPREAD_MS / 2 - Math.max(...prsMs) - MIN_TP_SEGMENT_MS,
  });
  const complexes = pWaves.flatMap(({ onsetMs }, index) => {
    const prMs = prsMs[index % groupSize];
    return prMs === undefined ? [] : createComplex(timing, onsetMs + prMs, prMs);
  });
  return { pWaves, complexes };
}
