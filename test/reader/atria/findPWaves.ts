import { smoothSignal } from '../signal/filters';
import { findBestIndex, findPeaks } from '../signal/search';
import { averageWindows, getSample, getWindow, toSampleCount, type Signal } from '../signal/signal';
import { getMedian, getQuantile } from '../signal/statistics';
import type { MeasuredBeat } from '../ventricles/measureBeats';

const P_RADIUS_MS = 56;
const MIN_P_HEIGHT_MV = 0.035;
const TYPICAL_HEIGHT_QUANTILE = 0.75;
const MIN_RELATIVE_HEIGHT = 0.5;
const PR_SEGMENT_MS = 16;
const MIN_P_DISTANCE_MS = 80;
const MAX_RISE_MS = 128;
const FOOT_HEIGHT_FRACTION = 0.4;
const FOOT_SEARCH_MS = 48;

export interface PWave {
  readonly onsetIndex: number;
  readonly peakIndex: number;
  readonly heightMv: number;
}

/** Replaces each QRS with the level just before it, so that it cannot distort a nearby P wave. */
function blankComplexes(trace: Signal, beats: readonly MeasuredBeat[]): Signal {
  const blanked = [...trace];
  for (const { onsetIndex, endIndex } of beats) {
    const fromIndex = Math.max(0, onsetIndex - toSampleCount(PR_SEGMENT_MS / 2));
    blanked.fill(getMedian(getWindow(trace, fromIndex, PR_SEGMENT_MS / 2)), fromIndex, endIndex);
  }
  return blanked;
}

export function isInQrsOrT(index: number, beats: readonly MeasuredBeat[]): boolean {
  return beats.some((beat) => index >= beat.onsetIndex && index <= beat.tEndIndex);
}

/** The harmonic mean of the rise and fall over half a P wave, so a slope or step scores low. */
function getHeights(trace: Signal): Signal {
  const smoothed = smoothSignal(trace, 12);
  const radius = toSampleCount(P_RADIUS_MS);
  return smoothed.map((value, index) => {
    const riseMv = value - getSample(smoothed, index - radius);
    const fallMv = value - getSample(smoothed, index + radius);
    return riseMv > 0 && fallMv > 0 ? (2 * riseMv * fallMv) / (riseMv + fallMv) : 0;
  });
}

/** The samples from onset to peak of the average P wave. */
function measureRise(trace: Signal, peaks: readonly number[]): number {
  const wave = smoothSignal(averageWindows(trace, peaks, MAX_RISE_MS), 4);
  const upslope = wave.slice(0, toSampleCount(MAX_RISE_MS) + 1).reverse();
  const baseMv = Math.min(...upslope);
  const heightMv = getSample(upslope, 0) - baseMv;
  const lowIndex = upslope.findIndex((value) => value <= baseMv + FOOT_HEIGHT_FRACTION * heightMv);
  const searchLength = toSampleCount(FOOT_SEARCH_MS);
  // The wave begins where it is no steeper than half its height over the search length.
  const minSlope = heightMv / 2 / searchLength;
  return findBestIndex(
    lowIndex,
    lowIndex + searchLength,
    (index) => -getSample(upslope, index) - minSlope * index,
  );
}

/** Before this index, a wave may be the T wave of a beat that is off the strip. */
function findSearchStart(beats: readonly MeasuredBeat[]): number {
  const gaps = beats
    .slice(1)
    .map((beat, index) =>
      beat.isEctopic ? Infinity : beat.onsetIndex - (beats[index]?.tEndIndex ?? 0),
    );
  return (beats[0]?.onsetIndex ?? 0) - Math.min(...gaps);
}

/** Finds the upright waves of P size outside every QRS and T wave. */
export function findPWaves(trace: Signal, beats: readonly MeasuredBeat[]): PWave[] {
  const atrialTrace = blankComplexes(trace, beats);
  const heights = getHeights(atrialTrace);
  const searchStart = findSearchStart(beats);
  const candidates = findPeaks(heights, MIN_P_HEIGHT_MV, MIN_P_DISTANCE_MS).filter(
    (index) => index >= searchStart && !isInQrsOrT(index, beats),
  );
  const typicalMv = getQuantile(
    candidates.map((index) => getSample(heights, index)),
    TYPICAL_HEIGHT_QUANTILE,
  );
  const peaks = candidates.filter(
    (index) => getSample(heights, index) >= MIN_RELATIVE_HEIGHT * typicalMv,
  );
  if (peaks.length === 0) return [];
  const rise = measureRise(atrialTrace, peaks);
  return peaks.map((peakIndex) => ({
    peakIndex,
    onsetIndex: peakIndex - rise,
    heightMv: getSample(heights, peakIndex),
  }));
}
