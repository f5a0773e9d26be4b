import { getMax, getMean, getRange } from '@test/strips/statistics';

import { scaleSignal, smoothSignal, subtractChord, subtractSignal } from '../signal/filters';
import { findBestIndex } from '../signal/search';
import {
  SAMPLE_MS,
  averageWindows,
  getSample,
  getWindow,
  isInSignal,
  reverseFirstHalf,
  toSampleCount,
  type Signal,
} from '../signal/signal';

import {
  MAX_RISE_MS,
  MIN_P_HEIGHT_MV,
  PEAK_TO_QRS_MS,
  getPHeights,
  measureRise,
} from './pWaveHeights';

const MAX_PR_JITTER_MS = 12;
const EDGE_MARGIN_MS = 48;
const MIN_FRACTION_OF_AVERAGE = 0.4;
const MIN_FRACTION_OF_BEATS = 0.8;
/** The dip between two upright waves can be nearly this deep. */
const MIN_INVERTED_MV = 0.065;
const OUTLINE_RADIUS_MS = 100;
const MAX_SCATTER_FRACTION = 0.88;

export interface LeadingPWave {
  readonly polarity: 'upright' | 'inverted';
  readonly heightMv: number;
  /** One for each beat whose P wave is on the strip. */
  readonly peaks: readonly number[];
  readonly prMs: number;
}

function findWave(
  atrialTrace: Signal,
  qrsOnsets: readonly number[],
  polarity: LeadingPWave['polarity'],
): LeadingPWave | null {
  const upright = scaleSignal(atrialTrace, polarity === 'upright' ? 1 : -1);
  const { min, max } = PEAK_TO_QRS_MS;
  const averageHeights = getPHeights(
    reverseFirstHalf(averageWindows(upright, qrsOnsets, max + MAX_RISE_MS)),
  );
  const peakToQrs = findBestIndex(toSampleCount(min), toSampleCount(max), (offset) =>
    getSample(averageHeights, offset),
  );
  const heightMv = getSample(averageHeights, peakToQrs);
  const peaks = qrsOnsets
    .map((onset) => onset - peakToQrs)
    .filter((peak) => isInSignal(upright, peak, EDGE_MARGIN_MS));
  if (heightMv < MIN_P_HEIGHT_MV || peaks.length === 0) return null;

  const heights = getPHeights(upright);
  const seenPeaks = peaks.filter(
    (peak) =>
      getMax(getWindow(heights, peak, MAX_PR_JITTER_MS)) >= MIN_FRACTION_OF_AVERAGE * heightMv,
  );
  if (seenPeaks.length < MIN_FRACTION_OF_BEATS * peaks.length) return null;
  return { polarity, heightMv, peaks, prMs: (peakToQrs + measureRise(upright, peaks)) * SAMPLE_MS };
}

/** The wave that comes at one distance before each of qrsOnsets; or null. */
export function findLeadingPWave(
  atrialTrace: Signal,
  qrsOnsets: readonly number[],
): LeadingPWave | null {
  const upright = findWave(atrialTrace, qrsOnsets, 'upright');
  const inverted = findWave(atrialTrace, qrsOnsets, 'inverted');
  return (inverted?.heightMv ?? 0) > Math.max(MIN_INVERTED_MV, upright?.heightMv ?? 0)
    ? inverted
    : upright;
}

/** Fibrillatory waves can fall before each QRS by chance, but then they differ from one another. */
export function hasConstantOutline(
  atrialTrace: Signal,
  { peaks, heightMv }: LeadingPWave,
): boolean {
  const smoothed = smoothSignal(atrialTrace, 12);
  const average = averageWindows(smoothed, peaks, OUTLINE_RADIUS_MS);
  const scattersMv = peaks.map((peak) =>
    getRange(subtractChord(subtractSignal(getWindow(smoothed, peak, OUTLINE_RADIUS_MS), average))),
  );
  const scatterFraction = getMean(scattersMv) / heightMv;
  return scatterFraction <= MAX_SCATTER_FRACTION;
}
