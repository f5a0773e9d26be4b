import { detrendSignal, differentiateSignal, smoothSignal } from '../signal/filters';
import { findBestIndex, findPeaks } from '../signal/search';
import {
  SAMPLE_MS,
  decimateSignal,
  getSample,
  getWindow,
  toSampleCount,
  type Signal,
} from '../signal/signal';
import { getMedian, getRange } from '../signal/statistics';

const REFRACTORY_MS = 200;
/** Above that of a tall P wave. */
const MIN_SHARPNESS_MV = 0.045;
const MIN_SHARPNESS_RATIO = 0.6;
const MIN_COUPLING_MS = 340;
const MIN_SLOPE_RANGE_MV_PER_S = 23;
const WIDE_QRS_RADIUS_MS = 120;
const QRS_RADIUS_MS = 80;
const MAX_R_TO_S_MS = 60;
const MIN_R_TO_S_RATIO = 0.5;
const BASELINE_RADIUS_MS = 300;

/** The local size, in mV, of waves as brief as a QRS. Noise, P waves and T waves score low. */
export function getSharpness(trace: Signal): Signal {
  const briefWaves = detrendSignal(smoothSignal(trace, 4), 32);
  return smoothSignal(smoothSignal(briefWaves.map(Math.abs), 28), 16);
}

/** A wide complex is blunt beside a narrow one, but unlike a T wave it is steep on both sides. */
function isSteepOnBothSides(trace: Signal, index: number): boolean {
  const slope = differentiateSignal(getWindow(trace, index, WIDE_QRS_RADIUS_MS), 12);
  return getRange(slope) >= MIN_SLOPE_RANGE_MV_PER_S;
}

/** The tip of the R wave, or of the downward wave where the R wave is small or absent. */
function findTip(trace: Signal, index: number): number {
  const baselineMv = getMedian(decimateSignal(getWindow(trace, index, BASELINE_RADIUS_MS)));
  const getHeightMv = (candidate: number): number => getSample(trace, candidate) - baselineMv;
  const radius = toSampleCount(QRS_RADIUS_MS);
  const largest = findBestIndex(index - radius, index + radius, (candidate) =>
    Math.abs(getHeightMv(candidate)),
  );
  const rTip = findBestIndex(largest - toSampleCount(MAX_R_TO_S_MS), largest, getHeightMv);
  return getHeightMv(rTip) >= MIN_R_TO_S_RATIO * Math.abs(getHeightMv(largest)) ? rTip : largest;
}

/** The tips of the complexes that stand out from a baseline. */
export function findSharpComplexes(trace: Signal, sharpness: Signal): number[] {
  const complexes: number[] = [];
  const sharpestIndex = sharpness.indexOf(Math.max(...sharpness));
  for (const index of findPeaks(sharpness, MIN_SHARPNESS_MV, REFRACTORY_MS)) {
    const previousIndex = complexes.at(-1);
    const referenceIndex = previousIndex ?? sharpestIndex;
    const isSharp =
      getSample(sharpness, index) >= MIN_SHARPNESS_RATIO * getSample(sharpness, referenceIndex);
    const isAfterT = (index - (previousIndex ?? -Infinity)) * SAMPLE_MS >= MIN_COUPLING_MS;
    if (isSharp || (isAfterT && isSteepOnBothSides(trace, index))) complexes.push(index);
  }
  // A very wide complex can be found at both corners, each up to two searches away from its tip.
  return [...new Set(complexes.map((index) => findTip(trace, findTip(trace, index))))];
}
