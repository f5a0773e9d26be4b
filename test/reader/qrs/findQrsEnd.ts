import { getMin } from '@test/strips/statistics';

import { getSample, getSegment, listIndices, toSampleCount } from '../signal/signal';

import { findNarrowStepEnd, findStepEnd, findUpstrokeEnd, type StrokeSearch } from './strokes';

const S_WAVE = { delayMs: 8, durationMs: 32 };
const LAST_STEP = { delayMs: 20, durationMs: 20 };
const WIDE_STEP = { delayMs: 28, durationMs: 32 };
const MIN_WIDE_STEP_FRACTION = 0.025;
const RETROGRADE_P_MV = 0.09;
const MAX_S_LEVEL_MV = 0.04;
const DEEP_S_MV = 0.12;
const MAX_END_FRACTION_OF_DEPTH = 0.8;
const S_BOTTOM = { maxMs: 88, depthFraction: 0.65, lookaheadMs: 20 };
const LARGE_S = { minMv: 0.25, troughMs: 28, maxMs: 100, endFraction: 0.15 };
const T_UPSTROKE = { minDelayMs: 56, fallMs: 80, minFallMv: 0.01 };

/** A large S wave that has no corner ends where it is back near the baseline. */
function findBaselineReturn({ limb, fromIndex }: StrokeSearch): number | null {
  const wave = getSegment(limb, fromIndex, fromIndex + toSampleCount(LARGE_S.maxMs));
  const depthMv = -getMin(getSegment(wave, 0, toSampleCount(LARGE_S.troughMs)));
  const length = wave.findIndex((mv) => -mv <= LARGE_S.endFraction * depthMv);
  return depthMv >= LARGE_S.minMv && length > 0 ? fromIndex + length : null;
}

/** A deep S wave can have a broad bottom, as in bundle branch block, and so rise late. */
function listUpstrokeStarts({ limb, fromIndex }: StrokeSearch): number[] {
  const levelMv = getSample(limb, fromIndex);
  if (levelMv > -DEEP_S_MV) return [fromIndex];
  const { maxMs, depthFraction, lookaheadMs } = S_BOTTOM;
  const hasLeftBottom = (index: number): boolean =>
    getMin(getSegment(limb, index + 1, index + toSampleCount(lookaheadMs))) >
    depthFraction * levelMv;
  return listIndices(fromIndex, fromIndex + toSampleCount(maxMs))
    .filter(hasLeftBottom)
    .filter((index, rank) => rank === 0 || getSample(limb, index) < -DEEP_S_MV);
}

/** A late stroke that soon falls again is the T wave, after a depressed ST segment. */
function isTUpstroke({ limb, fromIndex }: StrokeSearch, top: number): boolean {
  const fallMv = getSample(limb, top) - getSample(limb, top + toSampleCount(T_UPSTROKE.fallMs));
  return top - fromIndex >= toSampleCount(T_UPSTROKE.minDelayMs) && fallMv > T_UPSTROKE.minFallMv;
}

function findSWaveEnd(search: StrokeSearch): number | null {
  const levelMv = getSample(search.limb, search.fromIndex);
  if (levelMv > MAX_S_LEVEL_MV) return null;
  const corner = listUpstrokeStarts(search)
    .map((fromIndex) => findUpstrokeEnd({ ...search, fromIndex }, S_WAVE))
    .find((index) => index !== null);
  const end = corner ?? findBaselineReturn(search);
  if (end === null || isTUpstroke(search, end)) return null;
  return getSample(search.limb, end) >= MAX_END_FRACTION_OF_DEPTH * levelMv ? end : null;
}

function findNotchEnd(search: StrokeSearch): number | null {
  if (getSample(search.limb, search.fromIndex) <= -DEEP_S_MV) return null;
  const end = findNarrowStepEnd(search, LAST_STEP);
  // A trace that falls on below the baseline is entering a retrograde P wave.
  return end !== null && getSample(search.limb, end) > -RETROGRADE_P_MV ? end : null;
}

/** `search` starts at the end of the main wave, and its limb is 0 at the level of the QRS onset. */
export function findQrsEnd(search: StrokeSearch, isWide: boolean): number {
  // A wide main wave is followed by an opposite ST segment, which would pass for an S wave.
  if (isWide && findBaselineReturn(search) === null) {
    const noiseMv = search.noiseMv + MIN_WIDE_STEP_FRACTION * getSample(search.limb, 0);
    return findStepEnd({ ...search, noiseMv }, WIDE_STEP) ?? search.fromIndex;
  }
  return findNotchEnd(search) ?? findSWaveEnd(search) ?? search.fromIndex;
}
