import { getMax, getMedian, getQuantile, getRange } from '@test/strips/statistics';

import { detrendSignal, differentiateSignal, rectifySignal, smoothSignal } from '../signal/filters';
import { findBestIndex, findMatch, findPeaks } from '../signal/search';
import {
  decimateSignal,
  getSample,
  getSegment,
  getWindow,
  isInSignal,
  toSampleCount,
  type Signal,
} from '../signal/signal';

const REFRACTORY_MS = 200;
const QRS_RADIUS_MS = 80;
const SHAPE_RADIUS_MS = 96;
const SURROUNDINGS_RADIUS_MS = 500;
/** Both are above those of a tall P wave. */
const MIN_QRS_MV = { size: 0.3, sharpness: 0.035 };
/** Keeps a small, sharp wave from ranking above a QRS. */
const BULK_OFFSET_MV = 0.08;
const MAX_QRS_TO_T_MS = 480;
const MAX_R_TO_S_MS = 60;
const MIN_R_TO_S_RATIO = 0.7;
const MIN_BASELINE_CONTRAST = { amongOtherWaves: 4.8, alone: 3.4 };
const MIN_FRACTION_OF_SHARPNESS = 0.6;
/** Noise can lower the similarity of a like beat. A broader beat must match closely, or it is a PVC. */
const SAME_SHAPE_LIMITS = [
  { minConcordance: 0.72, maxBreadthRatio: 1.2 },
  { minConcordance: 0.85, maxBreadthRatio: 1.4 },
  { minConcordance: 0.95, maxBreadthRatio: Infinity },
];
/** What a P wave or a fibrillatory wave can add to a beat. */
const ATRIAL_BULK_MV = 0.035;

/** The local size of waves, in mV. */
interface Envelopes {
  /** Of those as brief as a narrow QRS. Noise, P waves and T waves score low. */
  readonly sharpness: Signal;
  /** Of all but wander. */
  readonly bulk: Signal;
}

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

/** How many times sharper the trace is at `index` than in the quiet part of its neighborhood. */
function getContrast(sharpness: Signal, index: number): number {
  const radius = toSampleCount(SURROUNDINGS_RADIUS_MS);
  const neighborhood = sharpness.subarray(Math.max(0, index - radius), index + radius);
  return getSample(sharpness, index) / getQuantile(decimateSignal(neighborhood), 0.3);
}

function getSizeMv(trace: Signal, index: number): number {
  return getRange(smoothSignal(getWindow(trace, index, QRS_RADIUS_MS), 4));
}

/** The candidates that could be a whole QRS, narrowest first. */
function rankReferences(
  trace: Signal,
  { sharpness, bulk }: Envelopes,
  candidates: readonly number[],
): number[] {
  const getRank = (index: number): number =>
    getSample(sharpness, index) / (getSample(bulk, index) + BULK_OFFSET_MV);
  const canBeTWave = (index: number): boolean =>
    getMax(getSegment(sharpness, index - toSampleCount(MAX_QRS_TO_T_MS), index)) >
    getSample(sharpness, index);
  return candidates
    .filter((index) => isInSignal(trace, index, MAX_QRS_TO_T_MS) && !canBeTWave(index))
    .filter((index) => getSizeMv(trace, index) >= MIN_QRS_MV.size)
    .filter((index) => getContrast(sharpness, index) >= MIN_BASELINE_CONTRAST.alone)
    .sort((left, right) => getRank(right) - getRank(left));
}

/** The candidates that share the shape at `reference`, each indexed at the same point of it. */
function findAlikeTips(
  trace: Signal,
  { sharpness, bulk }: Envelopes,
  reference: number,
  candidates: readonly number[],
): number[] {
  const slope = differentiateSignal(smoothSignal(trace, 4), 8);
  // A very wide complex is sharpest at a corner, up to two searches away from its tip.
  const referenceTip = findTip(trace, findTip(trace, reference));
  const getBreadth = (tip: number, allowanceMv = 0): number =>
    (getSample(bulk, tip) - allowanceMv) / getMax(getWindow(sharpness, tip, QRS_RADIUS_MS));
  const alike = candidates
    .map((index) => findMatch(slope, referenceTip, index, SHAPE_RADIUS_MS, QRS_RADIUS_MS))
    .filter(({ index, concordance }) =>
      SAME_SHAPE_LIMITS.some(
        ({ minConcordance, maxBreadthRatio }) =>
          concordance >= minConcordance &&
          getBreadth(index, ATRIAL_BULK_MV) <= maxBreadthRatio * getBreadth(referenceTip),
      ),
    );
  return [...new Set(alike.map(({ index }) => index))];
}

/** The narrowest shape that stands out from a baseline and comes more than once. */
export function findSharpComplexes(trace: Signal): number[] {
  const sharpness = getEnvelope(getBriefWaves(trace), 28);
  const envelopes = { sharpness, bulk: getEnvelope(detrendSignal(trace, 140), QRS_RADIUS_MS) };
  const candidates = findPeaks(sharpness, MIN_QRS_MV.sharpness, REFRACTORY_MS);
  for (const reference of rankReferences(trace, envelopes, candidates)) {
    const tips = findAlikeTips(trace, envelopes, reference, candidates);
    const sizeMv = getMedian(tips.map((tip) => getSizeMv(trace, tip)));
    if (tips.length < 2 || sizeMv < MIN_QRS_MV.size) continue;
    const minSharpnessMv = MIN_FRACTION_OF_SHARPNESS * getSample(sharpness, reference);
    const sharpCandidates = candidates.filter(
      (index) => getSample(sharpness, index) >= minSharpnessMv,
    );
    const isAlone = tips.length > 3 && tips.length >= sharpCandidates.length - 1;
    const contrast = getMedian(tips.map((tip) => getContrast(sharpness, tip)));
    return contrast >= MIN_BASELINE_CONTRAST[isAlone ? 'alone' : 'amongOtherWaves'] ? tips : [];
  }
  return [];
}
