import { getMin, getRange } from '@test/strips/statistics';

import { getWaveHeights, smoothSignal } from '../signal/filters';
import { findBestIndex } from '../signal/search';
import {
  averageWindows,
  getSample,
  getSegment,
  reverseFirstHalf,
  toSampleCount,
  type Signal,
} from '../signal/signal';

export const MIN_P_HEIGHT_MV = 0.04;
/** From the peak of a conducted P wave to the onset of its QRS. */
export const PEAK_TO_QRS_MS = { min: 32, max: 400 };
export const MAX_RISE_MS = 112;

const P_RADIUS_MS = 56;
const MIN_COUNT_TO_CANCEL_NOISE = 4;
const BASE_SEARCH_MS = 80;
const FOOT_HEIGHT_FRACTION = 0.45;
const FOOT_SEARCH_MS = 40;
/** A wave begins where it would take longer than this to rise to its height. */
const SLOWEST_RISE_MS = 96;

/** The height of an upright wave as brief as a P wave, at each index. */
export function getPHeights(atrialTrace: Signal): Signal {
  return getWaveHeights(smoothSignal(atrialTrace, 12), P_RADIUS_MS);
}

/** The samples from onset to peak of the average of the upright waves that peak at `peaks`. */
export function measureRise(atrialTrace: Signal, peaks: readonly number[]): number {
  const smoothingMs = peaks.length < MIN_COUNT_TO_CANCEL_NOISE ? 8 : 4;
  const upslope = reverseFirstHalf(
    smoothSignal(averageWindows(atrialTrace, peaks, MAX_RISE_MS), smoothingMs),
  );
  const nearPeak = getSegment(upslope, 0, toSampleCount(BASE_SEARCH_MS));
  const footMv = getMin(nearPeak) + FOOT_HEIGHT_FRACTION * getRange(nearPeak);
  const foot = upslope.findIndex((mv) => mv <= footMv);
  const minSlope = getRange(nearPeak) / toSampleCount(SLOWEST_RISE_MS);
  return findBestIndex(
    foot,
    foot + toSampleCount(FOOT_SEARCH_MS),
    (index) => -getSample(upslope, index) - minSlope * index,
  );
}
