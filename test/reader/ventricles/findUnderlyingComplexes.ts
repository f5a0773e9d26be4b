import {
  detrendSignal,
  differentiateSignal,
  rectifySignal,
  scaleSignal,
  smoothSignal,
} from '../signal/filters';
import { findBestIndex, findMatch, findPeaks } from '../signal/search';
import {
  SAMPLE_MS,
  decimateSignal,
  getSample,
  getSegment,
  getWindow,
  isInSignal,
  listIndices,
  toSampleCount,
  type Signal,
} from '../signal/signal';
import {
  getConcordance,
  getDifferences,
  getMax,
  getMean,
  getMedian,
  getQuantile,
  getRange,
  getRootMeanSquare,
} from '../signal/statistics';
import { areRegular } from './readRegularity';

/** A complex that peaks closer than this to an edge is cut by it. */
const EDGE_MARGIN_MS = 40;
const REFRACTORY_MS = 200;
const QRS_RADIUS_MS = 80;
const SHAPE_RADIUS_MS = 96;
const SURROUNDINGS_RADIUS_MS = 500;
/** Both are above those of a tall P wave. */
const MIN_QRS_MV = { size: 0.3, sharpness: 0.035 };
/** Keeps a small, sharp wave from ranking above a QRS. */
const SIZE_OFFSET_MV = 0.06;
const TIP_TO_T_APEX_MS = 280;
const MAX_QRS_TO_T_MS = 480;
const MAX_R_TO_S_MS = 60;
const MIN_R_TO_S_RATIO = 0.7;
const MIN_BASELINE_CONTRAST = { amongOtherWaves: 5.5, alone: 3.4 };
const MIN_FRACTION_OF_SHARPNESS = 0.6;
/** A mismatch is 1 minus a concordance. A clean trace shows smaller ones than a noisy trace. */
const MAX_MISMATCH = { always: 0.3, withoutNoise: 0.14, overUsual: 3, ifLarger: 0.07 };
const MAX_AREA_RATIO = 1.6;
const REPEAT_CYCLE_MS = { min: 220, max: 1000 };
const MIN_REPEAT_CONCORDANCE = 0.8;
const MIN_REPEATING_RMS_MV = 0.08;

/** The part of the trace that is as brief as a narrow QRS. */
export function getBriefWaves(trace: Signal): Signal {
  return detrendSignal(smoothSignal(trace, 4), 32);
}

function getEnvelope(waves: Signal, radiusMs: number): Signal {
  return smoothSignal(smoothSignal(rectifySignal(waves), radiusMs), 16);
}

/** The tip of the R wave, or of the downward wave where the R wave is small or absent. */
function findTip(trace: Signal, index: number): number {
  const baselineMv = getMedian(decimateSignal(getWindow(trace, index, SURROUNDINGS_RADIUS_MS)));
  const getHeightMv = (candidate: number): number => getSample(trace, candidate) - baselineMv;
  const radius = toSampleCount(QRS_RADIUS_MS);
  const largest = findBestIndex(index - radius, index + radius, (candidate) =>
    Math.abs(getHeightMv(candidate)),
  );
  const rTip = findBestIndex(largest - toSampleCount(MAX_R_TO_S_MS), largest, getHeightMv);
  return getHeightMv(rTip) >= MIN_R_TO_S_RATIO * Math.abs(getHeightMv(largest)) ? rTip : largest;
}

/** How many times sharper the trace is at `index` than in the quiet part of its surroundings. */
function getContrast(sharpness: Signal, index: number): number {
  const radius = toSampleCount(SURROUNDINGS_RADIUS_MS);
  const surroundings = sharpness.subarray(Math.max(0, index - radius), index + radius);
  return getSample(sharpness, index) / getQuantile(decimateSignal(surroundings), 0.3);
}

function getSizeMv(trace: Signal, index: number): number {
  return getRange(smoothSignal(getWindow(trace, index, QRS_RADIUS_MS), 4));
}

/** The candidates that could be a whole QRS, narrowest first. */
function rankReferences(trace: Signal, sharpness: Signal, candidates: readonly number[]): number[] {
  const size = getEnvelope(detrendSignal(trace, 100), QRS_RADIUS_MS);
  const getNarrowness = (index: number): number =>
    getSample(sharpness, index) / (getSample(size, index) + SIZE_OFFSET_MV);
  const canBeTWave = (index: number): boolean =>
    getMax(getSegment(sharpness, index - toSampleCount(MAX_QRS_TO_T_MS), index)) >
    getSample(sharpness, index);
  return candidates
    .filter((index) => isInSignal(trace, index, MAX_QRS_TO_T_MS))
    .filter((index) => getSizeMv(trace, index) >= MIN_QRS_MV.size)
    .filter((index) => getContrast(sharpness, index) >= MIN_BASELINE_CONTRAST.alone)
    .filter((index) => !canBeTWave(index))
    .sort((left, right) => getNarrowness(right) - getNarrowness(left));
}

/** The RMS of a complex and its T wave, which is large in a ventricular beat. */
function getAreaMv(trace: Signal, tip: number): number {
  const beat = getSegment(
    trace,
    tip - toSampleCount(SHAPE_RADIUS_MS),
    tip + toSampleCount(TIP_TO_T_APEX_MS),
  );
  return getRootMeanSquare(detrendSignal(beat, REFRACTORY_MS));
}

/** The candidates that share the shape at `reference`, each indexed at the same point of it. */
function findAlikeTips(trace: Signal, reference: number, candidates: readonly number[]): number[] {
  const slope = differentiateSignal(smoothSignal(trace, 4), 8);
  // A very wide complex is sharpest at a corner, up to two searches away from its tip.
  const referenceTip = findTip(trace, findTip(trace, reference));
  const maxAreaMv = MAX_AREA_RATIO * getAreaMv(trace, referenceTip);
  const matches = candidates
    .map((index) => findMatch(slope, referenceTip, index, SHAPE_RADIUS_MS, QRS_RADIUS_MS))
    .filter(({ concordance }) => 1 - concordance <= MAX_MISMATCH.always)
    .filter(
      ({ index, concordance }) =>
        1 - concordance <= MAX_MISMATCH.ifLarger || getAreaMv(trace, index) <= maxAreaMv,
    );
  const usualMismatch = 1 - getMedian(matches.map(({ concordance }) => concordance));
  const maxMismatch = MAX_MISMATCH.withoutNoise + MAX_MISMATCH.overUsual * usualMismatch;
  const alike = matches.filter(({ concordance }) => 1 - concordance <= maxMismatch);
  return [...new Set(alike.map(({ index }) => index))];
}

/** The narrowest shape that stands out from a baseline and comes more than once. */
function findSharpComplexes(trace: Signal): number[] {
  const sharpness = getEnvelope(getBriefWaves(trace), 28);
  const candidates = findPeaks(sharpness, MIN_QRS_MV.sharpness, REFRACTORY_MS);
  for (const reference of rankReferences(trace, sharpness, candidates)) {
    const tips = findAlikeTips(trace, reference, candidates);
    if (tips.length < 2 || getMedian(tips.map((tip) => getSizeMv(trace, tip))) < MIN_QRS_MV.size)
      continue;
    const minRivalMv = MIN_FRACTION_OF_SHARPNESS * getSample(sharpness, reference);
    const rivals = candidates.filter((index) => getSample(sharpness, index) >= minRivalMv);
    const isAlone = tips.length > 3 && tips.length >= rivals.length - 1;
    const contrast = getMedian(tips.map((tip) => getContrast(sharpness, tip)));
    return contrast >= MIN_BASELINE_CONTRAST[isAlone ? 'alone' : 'amongOtherWaves'] ? tips : [];
  }
  return [];
}

/** The shortest lag, in samples, after which `waves` repeats itself; or null. */
function findRepeatCycle(waves: Signal): number | null {
  const getRepetition = (lag: number): number =>
    getConcordance(waves.subarray(lag), waves.subarray(0, -lag));
  const lag = listIndices(toSampleCount(REPEAT_CYCLE_MS.min), toSampleCount(REPEAT_CYCLE_MS.max))
    .filter((candidate) => candidate % 2 === 0)
    .find((candidate) => getRepetition(candidate) >= MIN_REPEAT_CONCORDANCE);
  return lag === undefined ? null : findBestIndex(lag, Math.round(1.3 * lag), getRepetition);
}

/** The tips of a large, continuous wave; none unless its shape repeats. */
function findRepeatingComplexes(trace: Signal): number[] {
  const waves = detrendSignal(smoothSignal(trace, 8), 200);
  const rmsMv = getRootMeanSquare(waves);
  const cycle = rmsMv < MIN_REPEATING_RMS_MV ? null : findRepeatCycle(waves);
  if (cycle === null) return [];

  // The QRS is taller and briefer than its T wave, so the skew has the sign of the QRS.
  const polarity = Math.sign(getMean(waves.map((value) => value ** 3)));
  const peaks = findPeaks(scaleSignal(waves, polarity), 0.7 * rmsMv, 0.7 * cycle * SAMPLE_MS);
  const referenceTip = peaks[Math.floor(peaks.length / 2)] ?? 0;
  const tips = peaks.map(
    (peak) => findMatch(waves, referenceTip, peak, SHAPE_RADIUS_MS, QRS_RADIUS_MS).index,
  );
  return areRegular(getDifferences(tips.slice(1, -1))) ? tips : [];
}

/** The tip of each whole QRS complex of the underlying rhythm. */
export function findUnderlyingComplexes(trace: Signal): number[] {
  const sharpTips = findSharpComplexes(trace);
  const tips = sharpTips.length > 0 ? sharpTips : findRepeatingComplexes(trace);
  return tips.filter((tip) => isInSignal(trace, tip, EDGE_MARGIN_MS));
}
