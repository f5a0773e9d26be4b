import { getMax, getMean, getQuantile } from '@test/strips/statistics';

import { findPeaks } from '../signal/search';
import {
  createSignal,
  getSample,
  getWindow,
  listIndices,
  maskSpans,
  toSampleCount,
  type Signal,
} from '../signal/signal';
import type { LocatedBeat } from '../ventricles/beatShape';

import { getPHeights } from './pWaveHeights';

const SINUS_CYCLE_MS = { min: 460, max: 1340 };
const ANCHOR_COUNT = 4;
const QRS_CLEARANCE_MS = 48;
/** One small box. */
const ON_TIME_TOLERANCE_MS = 40;
const MIN_WAVE_COUNT = 3;
/** With no QRS to show where to look, a P wave must be taller to be accepted. */
const MIN_LONE_P_MV = { anchor: 0.065, due: 0.048 };
const MAX_MISSING_FRACTION = 0.2;

/** The height at each visible step of calipers that are set to `cycle` and pass through `anchor`. */
function stepCalipers(
  heights: Signal,
  isVisible: readonly boolean[],
  anchor: number,
  cycle: number,
): number[] {
  return listIndices(0, heights.length / cycle)
    .map((step) => (anchor % cycle) + step * cycle)
    .filter((index) => isVisible[index])
    .map((index) => getSample(heights, index));
}

/** Favors a wave at every step over a few tall ones, and many steps over few. */
function scoreSteps(heightsMv: readonly number[]): number {
  return getMean(heightsMv.map(Math.sqrt)) * heightsMv.length ** 0.2;
}

/** Whether upright P waves keep a sinus rate of their own, wherever no beat hides them. */
export function doPWavesMarchOut(atrialTrace: Signal, beats: readonly LocatedBeat[]): boolean {
  const isVisible = maskSpans(
    atrialTrace,
    beats.map(({ onsetIndex, tEndIndex }) => [
      onsetIndex - toSampleCount(QRS_CLEARANCE_MS),
      tEndIndex,
    ]),
  );
  const heights = getPHeights(atrialTrace);
  const nearbyHeights = createSignal(heights.length, (index) =>
    getMax(getWindow(heights, index, ON_TIME_TOLERANCE_MS)),
  );
  const anchors = findPeaks(heights, MIN_LONE_P_MV.anchor, QRS_CLEARANCE_MS)
    .filter((index) => isVisible[index])
    .sort((left, right) => getSample(heights, right) - getSample(heights, left))
    .slice(0, ANCHOR_COUNT);
  const marches = listIndices(toSampleCount(SINUS_CYCLE_MS.min), toSampleCount(SINUS_CYCLE_MS.max))
    .flatMap((cycle) =>
      anchors.map((anchor) => stepCalipers(nearbyHeights, isVisible, anchor, cycle)),
    )
    .filter(({ length }) => length >= MIN_WAVE_COUNT);
  const scores = marches.map(scoreSteps);
  const lowHeightMv = getQuantile(
    marches[scores.indexOf(getMax(scores))] ?? [],
    MAX_MISSING_FRACTION,
  );
  return lowHeightMv >= MIN_LONE_P_MV.due;
}
