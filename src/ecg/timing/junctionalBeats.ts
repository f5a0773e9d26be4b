import type { PWave } from '@/ecg/strip';
import type { Random } from '@/random/mulberry32';

import { createComplex, type ComplexTiming } from './complexes';
import type { RhythmLayout } from './layout';
import { sampleRange, type Range } from './range';

/** Where the inverted P wave lies, relative to the QRS. */
export type PPosition = 'before' | 'after' | 'hidden';

/** Shorter than a sinus P wave, because both atria depolarize at once from the septum. */
const P_DURATION_MS = 66;
/** Leaves a flat PR segment, without which the P wave reads as a wide Q wave. */
const PR_MS: Range = [88, 98];
const QRS_END_TO_P_MS: Range = [28, 48];

/** One inverted P wave for each QRS onset, starting delayMs after it. */
export function createRetrogradePWaves(
  qrsOnsetsMs: readonly number[],
  delayMs: number,
  durationMs: number,
): PWave[] {
  return qrsOnsetsMs.map((qrsOnsetMs) => ({
    onsetMs: qrsOnsetMs + delayMs,
    endMs: qrsOnsetMs + delayMs + durationMs,
    polarity: 'inverted',
    conduction: 'retrograde',
    focus: 'junctional',
    isPremature: false,
  }));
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
