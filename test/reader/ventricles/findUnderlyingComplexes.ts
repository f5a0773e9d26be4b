import {
  getConcordance,
  getDifferences,
  getMean,
  getMedian,
  getRms,
} from '@test/strips/statistics';

import { detrendSignal, scaleSignal, smoothSignal } from '../signal/filters';
import { findBestIndex, findMatch, findPeaks } from '../signal/search';
import {
  SAMPLE_MS,
  isInSignal,
  listIndices,
  toRateBpm,
  toSampleCount,
  type Signal,
} from '../signal/signal';

import { findSharpComplexes } from './findSharpComplexes';
import { areRegular } from './readRegularity';

/** A complex that peaks closer than this to an edge is cut by it. */
const EDGE_MARGIN_MS = 40;
const FAST_RATE_BPM = 100;
const REPEAT_CYCLE_MS = { min: 220, max: 1000 };
const MIN_REPEAT_CONCORDANCE = 0.8;
const MIN_REPEATING_RMS_MV = 0.08;
/** How far one cycle of a repeating wave may differ from the next. */
const CYCLE_TOLERANCE = 0.3;
const MIN_PEAK_FRACTION_OF_RMS = 0.7;
const SHAPE_RADIUS_MS = 96;
const MAX_SHIFT_MS = 80;

/** The shortest lag, in samples, after which `waves` repeats itself; or null. */
function findRepeatCycle(waves: Signal): number | null {
  const getRepetition = (lag: number): number =>
    getConcordance(waves.subarray(lag), waves.subarray(0, -lag));
  const lag = listIndices(toSampleCount(REPEAT_CYCLE_MS.min), toSampleCount(REPEAT_CYCLE_MS.max))
    .filter((candidate) => candidate % 2 === 0)
    .find((candidate) => getRepetition(candidate) >= MIN_REPEAT_CONCORDANCE);
  return lag === undefined
    ? null
    : findBestIndex(lag, Math.round((1 + CYCLE_TOLERANCE) * lag), getRepetition);
}

/** The tips of a large, continuous wave; none unless its shape repeats. */
function findRepeatingComplexes(trace: Signal): number[] {
  const waves = detrendSignal(smoothSignal(trace, 8), 200);
  const rmsMv = getRms(waves);
  const cycle = rmsMv < MIN_REPEATING_RMS_MV ? null : findRepeatCycle(waves);
  if (cycle === null) return [];

  // The QRS is taller and briefer than its T wave, so the skew has the sign of the QRS.
  const polarity = Math.sign(getMean(waves.map((value) => value ** 3)));
  const peaks = findPeaks(
    scaleSignal(waves, polarity),
    MIN_PEAK_FRACTION_OF_RMS * rmsMv,
    (1 - CYCLE_TOLERANCE) * cycle * SAMPLE_MS,
  );
  const referenceTip = peaks[Math.floor(peaks.length / 2)] ?? 0;
  const tips = peaks.map(
    (peak) => findMatch(waves, referenceTip, peak, SHAPE_RADIUS_MS, MAX_SHIFT_MS).index,
  );
  return areRegular(getDifferences(tips.slice(1, -1))) ? tips : [];
}

/** The tip of each whole QRS complex of the underlying rhythm. */
export function findUnderlyingComplexes(trace: Signal): number[] {
  const sharpTips = findSharpComplexes(trace);
  const intervals = getDifferences(sharpTips);
  // Noise can hide the likeness of a few complexes in a wide tachycardia.
  const canBeIncomplete =
    sharpTips.length === 0 ||
    (!areRegular(intervals) && toRateBpm(getMedian(intervals)) > FAST_RATE_BPM);
  const repeatingTips = canBeIncomplete ? findRepeatingComplexes(trace) : [];
  const tips = repeatingTips.length > sharpTips.length ? repeatingTips : sharpTips;
  return tips.filter((tip) => isInSignal(trace, tip, EDGE_MARGIN_MS));
}
