import { getMax } from '@test/strips/statistics';

import { findBestIndex } from '../signal/search';
import { getSample, getSegment, toSampleCount } from '../signal/signal';

import { MIN_STROKE_SLOPE, findNarrowStepEnd, findUpstrokeEnd, type StrokeSearch } from './strokes';

const Q_WAVE = { delayMs: 4, durationMs: 32 };
const WIDE_Q_WAVE = { delayMs: 12, durationMs: 56 };
const FIRST_STEP = { delayMs: 16, durationMs: 24 };
const P_WAVE = { minDistanceMs: 96, riseMs: 72, minMv: 0.04 };
const SLURRED_LIMB_MS = { toBaseline: 72, aboveBaseline: 48 };
const MAX_BASELINE_MV = 0.05;
const SLUR_FOOT = { maxMs: 40, minSlope: 0.9 * MIN_STROKE_SLOPE };

/** Whether the main wave starts slowly, as a delta wave or a ventricular beat does. */
function isSlurred({ limb, fromIndex }: StrokeSearch): boolean {
  const extent = getSample(limb, fromIndex) > MAX_BASELINE_MV ? 'aboveBaseline' : 'toBaseline';
  return fromIndex >= toSampleCount(SLURRED_LIMB_MS[extent]);
}

function findSlurOnset({ limb, fromIndex }: StrokeSearch): number {
  const toIndex = fromIndex + toSampleCount(SLUR_FOOT.maxMs);
  return findBestIndex(
    fromIndex,
    toIndex,
    (index) => -getSample(limb, index) - SLUR_FOOT.minSlope * index,
  );
}

/** Unlike a PR segment, a P wave falls again beyond the top of its stroke. */
function isPWaveSlope({ limb, fromIndex }: StrokeSearch, top: number): boolean {
  const riseMv = getSample(limb, top) - getSample(limb, fromIndex);
  const beyond = getSegment(limb, top, top + toSampleCount(P_WAVE.riseMs));
  return getMax(beyond) - getSample(beyond, beyond.length - 1) > Math.max(P_WAVE.minMv, riseMv / 2);
}

function findQWaveOnset(search: StrokeSearch, isWide: boolean): number | null {
  const top = findUpstrokeEnd(search, isWide ? WIDE_Q_WAVE : Q_WAVE);
  if (top === null) return null;
  const canReachP = isSlurred(search) || top >= toSampleCount(P_WAVE.minDistanceMs);
  return canReachP && isPWaveSlope(search, top) ? null : top;
}

/** `search` runs backward in time from the onset of the main wave. */
export function findQrsOnset(search: StrokeSearch, isWide: boolean): number {
  const qOnset = findQWaveOnset(search, isWide);
  if (isSlurred(search)) return qOnset ?? findSlurOnset(search);
  return findNarrowStepEnd(search, FIRST_STEP) ?? qOnset ?? search.fromIndex;
}
