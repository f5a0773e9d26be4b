import { WIDE_QRS_MS } from '../findings';
import { differentiateSignal, getWaveHeights, scaleSignal, smoothSignal } from '../signal/filters';
import { findBestIndex, findPeaks } from '../signal/search';
import { getSample, getWindow, isInSignal, toSampleCount, type Signal } from '../signal/signal';
import { getMax, getMedian, getMin, getRange } from '../signal/statistics';

const WIDE_QRS_RADIUS_MS = 88;
const MIN_HEIGHT_MV = 0.35;
const MIN_DEFLECTION_MV = 0.25;
const REFRACTORY_MS = 190;
const EDGE_MARGIN_MS = 48;
const MAX_T_RATIO_TO_QRS = 1.3;
const BASELINE_RADIUS_MS = 240;
/** A wave's steepness is its steepest rise plus its steepest fall. */
const STEEPNESS_MV_PER_S = { minOfQrs: 16, maxOfT: 32, maxOfP: 11 };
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

function getSteepness(slope: Signal, index: number): number {
  return getRange(getWindow(slope, index, WIDE_QRS_RADIUS_MS));
}

/** The steepest that a T wave could be at `index`, even with a P wave on it. */
function getMaxTSteepness(slope: Signal, index: number, tips: readonly number[]): number {
  const { maxOfT, maxOfP } = STEEPNESS_MV_PER_S;
  const previousTip = tips.findLast((tip) => tip < index);
  const offset = index - (previousTip ?? 0);
  if (offset > toSampleCount(TIP_TO_T_APEX_MS.max)) return 0;
  // The strip can open on the T wave of a beat of any kind.
  if (previousTip === undefined)
    return offset < toSampleCount(TIP_TO_T_APEX_MS.usual) ? Infinity : maxOfT;
  const steepnesses = tips
    .filter((tip) => isInSignal(slope, tip + offset, WIDE_QRS_RADIUS_MS))
    .map((tip) => getSteepness(slope, tip + offset));
  return Math.min(maxOfT, getMin(steepnesses) + maxOfP);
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
  const slope = differentiateSignal(smoothed, 8);
  const getSizeMv = (index: number): number =>
    getRange(getWindow(smoothed, index, WIDE_QRS_RADIUS_MS));
  const maxTMv = MAX_T_RATIO_TO_QRS * getMax(tips.map(getSizeMv));
  const waves = findLargeWaves(smoothed).filter(
    ({ index }) =>
      isInSignal(trace, index, EDGE_MARGIN_MS) &&
      tips.every((tip) => Math.abs(tip - index) >= toSampleCount(REFRACTORY_MS)) &&
      getSteepness(slope, index) >= STEEPNESS_MV_PER_S.minOfQrs &&
      ((index > getMin(tips) && getSizeMv(index) > maxTMv) ||
        getSteepness(slope, index) > getMaxTSteepness(slope, index, tips)),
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
