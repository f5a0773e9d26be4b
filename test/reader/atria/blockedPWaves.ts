import { getDifferences, getMax, getMedian, getMin, getQuantile } from '@test/strips/statistics';

import { smoothSignal } from '../signal/filters';
import { findPeaks } from '../signal/search';
import {
  SAMPLE_MS,
  getSample,
  getSegment,
  getWindow,
  toSampleCount,
  type Signal,
} from '../signal/signal';
import type { LocatedBeat } from '../ventricles/beatShape';
import { areRegular } from '../ventricles/readRegularity';

import type { LeadingPWave } from './findLeadingPWave';
import { MIN_P_HEIGHT_MV, PEAK_TO_QRS_MS, getPHeights, measureRise } from './pWaveHeights';

const MIN_FRACTION_OF_CONDUCTED = 0.42;
/** Where every cycle has the wave, a U wave is the other explanation. */
const MIN_FRACTION_IF_ALTERNATE = 0.65;
const MAX_WENCKEBACH_PEAK_TO_QRS_MS = 460;
/** A P-P interval that holds a QRS can be a little shorter than one without. */
const MIDWAY_TOLERANCE_MS = 72;
const MIN_FRACTION_OF_TALLEST = 0.65;
const MIN_PEAK_DISTANCE_MS = 72;
/** A P wave on the tail of a T wave can be faint. */
const MAX_FAINT_FRACTION = 0.15;
const MIN_DROP_RATIO = 1.6;

interface ConductedBeat {
  readonly tipIndex: number;
  readonly prMs: number;
  readonly followsBlockedP: boolean;
}

/** The height of the wave midway between each P wave and the next. */
function listMidwayHeightsMv(heights: Signal, peaks: readonly number[]): number[] {
  return getDifferences(peaks).map((gap, index) =>
    getMax(getWindow(heights, (peaks[index] as number) + Math.round(gap / 2), MIDWAY_TOLERANCE_MS)),
  );
}

/** Whether a second P wave, clear of the T wave, lies midway between the conducted ones. */
export function hasAlternateBlockedPWaves(
  atrialTrace: Signal,
  { peaks, heightMv }: LeadingPWave,
): boolean {
  const midwayFraction = getMedian(listMidwayHeightsMv(getPHeights(atrialTrace), peaks)) / heightMv;
  return midwayFraction >= MIN_FRACTION_IF_ALTERNATE;
}

/** The peak of the last tall wave that could have been conducted to each beat. */
function findConductedPeaks(heights: Signal, beats: readonly LocatedBeat[]): number[] {
  // The middle of a notched P wave is steadier than its higher peak.
  const centers = smoothSignal(heights, 20);
  return beats.map(({ onsetIndex }) => {
    const fromIndex = onsetIndex - toSampleCount(MAX_WENCKEBACH_PEAK_TO_QRS_MS);
    const window = getSegment(centers, fromIndex, onsetIndex - toSampleCount(PEAK_TO_QRS_MS.min));
    const peaks = findPeaks(window, MIN_FRACTION_OF_TALLEST * getMax(window), MIN_PEAK_DISTANCE_MS);
    return fromIndex + (peaks.at(-1) ?? 0);
  });
}

/** Each beat's PR, where regular P waves go on through the pauses; otherwise null. */
export function findGroupedBeats(
  atrialTrace: Signal,
  beats: readonly LocatedBeat[],
): ConductedBeat[] | null {
  const heights = getPHeights(atrialTrace);
  const peaks = findConductedPeaks(heights, beats);
  const heightsMv = peaks.map((peak) => getSample(heights, peak));
  const minMv = Math.max(MIN_P_HEIGHT_MV, MIN_FRACTION_OF_CONDUCTED * getMedian(heightsMv));
  const gaps = getDifferences(peaks);
  const isDrop = gaps.map((gap) => gap >= MIN_DROP_RATIO * getMin(gaps));
  const marchesOut =
    getQuantile(heightsMv, MAX_FAINT_FRACTION) >= minMv &&
    isDrop.includes(true) &&
    areRegular(gaps.map((gap, index) => (isDrop[index] ? gap / 2 : gap))) &&
    listMidwayHeightsMv(heights, peaks).every((mv, index) => !isDrop[index] || mv >= minMv);
  if (!marchesOut) return null;

  const rise = measureRise(atrialTrace, peaks);
  return beats.map(({ tipIndex, onsetIndex }, index) => ({
    tipIndex,
    prMs: (onsetIndex - (peaks[index] as number) + rise) * SAMPLE_MS,
    followsBlockedP: isDrop[index - 1] ?? false,
  }));
}
