import type { PWave } from '@/ecg/strip';

import { createComplex, sampleComplexTiming } from './complexes';
import { sampleImpulseTimes, type Pacemaker } from './impulseTrain';
import type { LayoutContext, RhythmLayout } from './layout';
import { sampleRange, type Quantiles, type Range } from './range';

export const NORMAL_PR_MS: Range = [140, 180];
export const WARD_NORMAL_PR_MS: Quantiles = [128, 152, 165, 176, 188];
/** Where calipers must march P waves through a pause, cycles differ by under half a small box. */
export const STEADY_SPREAD_MS = 14;
/** The least time from the end of a T wave to the next sinus P wave. */
export const MIN_TP_SEGMENT_MS = 35;

const P_DURATION_MS: Range = [86, 114];
const MAX_SPREAD_FRACTION = 0.08;
const MAX_SPREAD_MS = 59;
/** Many real patients vary by more than a fair strip may; draws above 1 take the maximum. */
const SPREAD_SCALE: Range = [0.25, 1.3];

export function sampleSinusPWaves(
  context: LayoutContext,
  sinusNode: Pacemaker,
  getConduction: (index: number) => PWave['conduction'],
): PWave[] {
  const durationMs = sampleRange(context.random, P_DURATION_MS);
  return sampleImpulseTimes(context, sinusNode).map((onsetMs, index) => ({
    onsetMs,
    endMs: onsetMs + durationMs,
    polarity: 'upright',
    conduction: getConduction(index),
    focus: 'sinus',
    isPremature: false,
  }));
}

/** Respiratory variation is vagal, so it fades faster than the cycle shortens. */
function getMaxSpreadMs(cycleMs: number): number {
  const vagalTone = Math.min(1, (cycleMs - 250) / 500);
  return Math.min(MAX_SPREAD_MS, MAX_SPREAD_FRACTION * cycleMs * vagalTone);
}

/** Sinus P waves, each conducted to a narrow QRS with one PR drawn from `prRangeMs`. */
export function layOutSinusRhythm(
  context: LayoutContext,
  cycleMs: number,
  prRangeMs: Range = NORMAL_PR_MS,
  maxSpreadMs: number = getMaxSpreadMs(cycleMs),
): RhythmLayout {
  const { random } = context;
  const spreadMs = maxSpreadMs * Math.min(1, sampleRange(random, SPREAD_SCALE));
  const prMs = Math.round(sampleRange(random, prRangeMs));
  const timing = sampleComplexTiming(context, {
    origin: 'sinus',
    morphology: 'narrow',
    cycleMs,
    maxQtMs: cycleMs - spreadMs / 2 - prMs - MIN_TP_SEGMENT_MS,
  });
  const pWaves = sampleSinusPWaves(context, { cycleMs, spreadMs }, () => 'conducted');
  const complexes = pWaves.map(({ onsetMs }) => createComplex(timing, onsetMs + prMs, prMs));
  return { pWaves, complexes };
}
