import { getMax, getMean, getMedian, getMin, getQuantile, getRange } from '@test/strips/statistics';

import { scaleSignal, smoothSignal, subtractChord, subtractSignal } from '../signal/filters';
import { findPeaks } from '../signal/search';
import {
  SAMPLE_MS,
  createSignal,
  getSample,
  getSegment,
  toSampleCount,
  type Signal,
} from '../signal/signal';
import type { LocatedBeat } from '../ventricles/beatShape';

import { measureRise } from './pWaveHeights';

const PR_WINDOW_MS = 200;
const ST_WINDOW_MS = { from: 12, to: 140 };
const MIN_LOBE_MV = 0.06;
const MIN_LOBE_RATIO = 0.45;
const MIN_DISTINCT_MV = 0.095;
const MARGIN_MV = 0.05;
const MIN_RATIO_TO_BASELINE = 1.8;
const MIN_PEAK_FRACTION = 0.65;
const MIN_PEAK_DISTANCE_MS = 36;
const MIN_SHAPE_COUNT = 3;
const MIN_RATIO_BETWEEN_SHAPES = 1.25;

export interface SinglePWave {
  readonly outline: 'upright' | 'inverted' | 'biphasic';
  /** From its highest point to its lowest. */
  readonly sizeMv: number;
  readonly prMs: number;
}

function getPrWindow(smoothed: Signal, { onsetIndex }: LocatedBeat): Signal {
  return subtractChord(getSegment(smoothed, onsetIndex - toSampleCount(PR_WINDOW_MS), onsetIndex));
}

/** A notched P wave has two peaks. */
function findFirstPeak(window: Signal): number {
  return findPeaks(window, MIN_PEAK_FRACTION * getMax(window), MIN_PEAK_DISTANCE_MS)[0] ?? 0;
}

/** The wave within a normal PR of each beat; null where the trace is level. */
export function describePWaves(
  atrialTrace: Signal,
  beats: readonly LocatedBeat[],
): (SinglePWave | null)[] {
  const smoothed = smoothSignal(atrialTrace, 8);
  const invertedTrace = scaleSignal(atrialTrace, -1);
  return beats.map((beat) => {
    const window = getPrWindow(smoothed, beat);
    const [upMv, downMv] = [getMax(window), -getMin(window)];
    const minLobeMv = Math.max(MIN_LOBE_MV, MIN_LOBE_RATIO * Math.max(upMv, downMv));
    const [hasUp, hasDown] = [upMv >= minLobeMv, downMv >= minLobeMv];
    if (!hasUp && !hasDown) return null;

    const startsUp = hasUp && (!hasDown || window.indexOf(upMv) < window.indexOf(-downMv));
    const peakToQrs = window.length - 1 - findFirstPeak(scaleSignal(window, startsUp ? 1 : -1));
    const rise = measureRise(startsUp ? atrialTrace : invertedTrace, [beat.onsetIndex - peakToQrs]);
    const polarity = hasUp ? 'upright' : 'inverted';
    return {
      outline: hasUp && hasDown ? 'biphasic' : polarity,
      sizeMv: upMv + downMv,
      prMs: (peakToQrs + rise) * SAMPLE_MS,
    };
  });
}

/** Whether the waves before the beats are large and unlike one another, and the baseline is level. */
function areDistinctAndChanging(atrialTrace: Signal, beats: readonly LocatedBeat[]): boolean {
  const smoothed = smoothSignal(atrialTrace, 8);
  const windows = beats.map((beat) => getPrWindow(smoothed, beat));
  const mean = createSignal(toSampleCount(PR_WINDOW_MS) + 1, (index) =>
    getMean(windows.map((window) => getSample(window, index))),
  );
  const changeMv = getQuantile(
    windows.map((window) => getRange(subtractSignal(window, mean))),
    0.75,
  );
  const smallMv = getQuantile(windows.map(getRange), 0.25);
  // Fibrillatory waves are as large after a QRS as before it.
  const { from, to } = ST_WINDOW_MS;
  const stWindows = beats.map(({ endIndex }) =>
    subtractChord(
      getSegment(smoothed, endIndex + toSampleCount(from), endIndex + toSampleCount(to)),
    ),
  );
  const baselineMv = getMedian(stWindows.map(getRange));
  return (
    Math.min(changeMv, smallMv) >=
    Math.max(MIN_DISTINCT_MV, MARGIN_MV + MIN_RATIO_TO_BASELINE * baselineMv)
  );
}

function countShapes(waves: readonly SinglePWave[]): number {
  const uprightSizesMv = waves
    .filter(({ outline }) => outline === 'upright')
    .map(({ sizeMv }) => sizeMv);
  const hasTwoUprightShapes =
    getMax(uprightSizesMv) >= MIN_RATIO_BETWEEN_SHAPES * getMin(uprightSizesMv);
  return new Set(waves.map(({ outline }) => outline)).size + (hasTwoUprightShapes ? 1 : 0);
}

/** Whether distinct P waves of three or more shapes lead the beats. */
export function arePWavesMultiform(atrialTrace: Signal, allBeats: readonly LocatedBeat[]): boolean {
  const beats = allBeats.filter(({ onsetIndex }) => onsetIndex >= toSampleCount(PR_WINDOW_MS));
  if (!areDistinctAndChanging(atrialTrace, beats)) return false;
  const singleWaves = describePWaves(atrialTrace, beats).filter((wave) => wave !== null);
  return countShapes(singleWaves) >= MIN_SHAPE_COUNT;
}
