import { getMedian, getMin, getRange } from '@test/strips/statistics';

import { WIDE_QRS_MS } from '../findings';
import { differentiateSignal, getWaveHeights, scaleSignal, smoothSignal } from '../signal/filters';
import { findBestIndex, findPeaks } from '../signal/search';
import { getSample, getWindow, isInSignal, toSampleCount, type Signal } from '../signal/signal';

const WIDE_QRS_RADIUS_MS = 88;
const MIN_HEIGHT_MV = 0.35;
const MIN_DEFLECTION_MV = 0.25;
const REFRACTORY_MS = 190;
const EDGE_MARGIN_MS = 48;
const MAX_T_RATIO = { toSmallest: 1.2, toQrs: 1.3 };
const MAX_P_MV = 0.34;
const BASELINE_RADIUS_MS = 240;
/** A wave's steepness is its steepest rise plus its steepest fall. */
const STEEPNESS_MV_PER_S = { minOfQrs: 14, maxOfT: 32 };
const TIP_TO_T_APEX_MS = { usual: 320, max: 560 };

interface Wave {
  readonly index: number;
  readonly polarity: number;
}

/** Upward and downward waves of the size and width of a ventricular complex, in time order. */
function findLargeWaves(smoothed: Signal): Wave[] {
  return [1, -1]
    .flatMap((polarity) => {
      const heights = getWaveHeights(scaleSignal(smoothed, polarity), WIDE_QRS_RADIUS_MS);
      return findPeaks(heights, MIN_HEIGHT_MV, REFRACTORY_MS).map((index) => ({ index, polarity }));
    })
    .sort((left, right) => left.index - right.index);
}

function getSteepness(smoothed: Signal, index: number): number {
  return getRange(differentiateSignal(getWindow(smoothed, index, WIDE_QRS_RADIUS_MS), 8));
}

function getSizeMv(smoothed: Signal, index: number): number {
  return getRange(getWindow(smoothed, index, WIDE_QRS_RADIUS_MS));
}

/** A T wave is blunt, and follows every underlying complex alike, unless a P wave is on it. */
function canBeTWave(smoothed: Signal, index: number, tips: readonly number[]): boolean {
  const previousTip = tips.findLast((tip) => tip < index);
  const offset = index - (previousTip ?? 0);
  if (offset > toSampleCount(TIP_TO_T_APEX_MS.max)) return false;
  const isBlunt = getSteepness(smoothed, index) <= STEEPNESS_MV_PER_S.maxOfT;
  // The strip can open on the T wave of a beat of any kind.
  if (previousTip === undefined) return isBlunt || offset < toSampleCount(TIP_TO_T_APEX_MS.usual);
  const sizesMv = tips
    .filter((tip) => isInSignal(smoothed, tip + offset, WIDE_QRS_RADIUS_MS))
    .map((tip) => getSizeMv(smoothed, tip + offset));
  const maxMv = Math.min(
    MAX_T_RATIO.toSmallest * getMin(sizesMv) + MAX_P_MV,
    MAX_T_RATIO.toQrs * getSizeMv(smoothed, previousTip),
  );
  return isBlunt && getSizeMv(smoothed, index) <= maxMv;
}

/** Of consecutive waves, those that point the way the first QRS does. The rest are T waves. */
function pickComplexes(smoothed: Signal, waves: readonly Wave[], baselineMv: number): number[] {
  const firstIndex = waves[0]?.index ?? 0;
  const getDeflectionMv = (index: number): number => getSample(smoothed, index) - baselineMv;
  const firstTip = findBestIndex(firstIndex, firstIndex + toSampleCount(WIDE_QRS_MS), (index) =>
    Math.abs(getDeflectionMv(index)),
  );
  const polarity = Math.sign(getDeflectionMv(firstTip));
  return waves
    .filter((wave) => wave.polarity === polarity)
    .map(({ index }) => index)
    .filter((index) => polarity * getDeflectionMv(index) >= MIN_DEFLECTION_MV);
}

/** The tips of the wide complexes that interrupt the underlying ones, grouped where consecutive. */
export function findEctopicRuns(trace: Signal, tips: readonly number[]): number[][] {
  const smoothed = smoothSignal(trace, 8);
  const waves = findLargeWaves(smoothed).filter(
    ({ index }) =>
      isInSignal(trace, index, EDGE_MARGIN_MS) &&
      tips.every((tip) => Math.abs(tip - index) >= toSampleCount(REFRACTORY_MS)) &&
      getSteepness(smoothed, index) >= STEEPNESS_MV_PER_S.minOfQrs &&
      !canBeTWave(smoothed, index, tips),
  );
  return [0, ...tips]
    .map((fromIndex, gapIndex) => {
      const toIndex = tips[gapIndex] ?? trace.length;
      const baselineMv = getMedian(getWindow(smoothed, fromIndex, BASELINE_RADIUS_MS));
      return pickComplexes(
        smoothed,
        waves.filter(({ index }) => index > fromIndex && index < toIndex),
        baselineMv,
      );
    })
    .filter((run) => run.length > 0);
}
