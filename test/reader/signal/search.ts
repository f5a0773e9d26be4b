import { getConcordance } from '@test/strips/statistics';

import { getSample, getSegment, toSampleCount, type Signal } from './signal';

/** Indices of the local maxima of at least minValue, with no higher one within minDistanceMs. */
export function findPeaks(signal: Signal, minValue: number, minDistanceMs: number): number[] {
  const minDistance = toSampleCount(minDistanceMs);
  const maxima: number[] = [];
  for (let index = 1; index < signal.length - 1; index += 1) {
    const value = getSample(signal, index);
    const isMaximum = value > getSample(signal, index - 1) && value >= getSample(signal, index + 1);
    if (isMaximum && value >= minValue) maxima.push(index);
  }
  maxima.sort((left, right) => getSample(signal, right) - getSample(signal, left));
  const peaks: number[] = [];
  for (const index of maxima) {
    if (peaks.every((peak) => Math.abs(peak - index) >= minDistance)) peaks.push(index);
  }
  return peaks.sort((left, right) => left - right);
}

/** The index between the inclusive bounds at which getScore is highest. */
export function findBestIndex(
  fromIndex: number,
  toIndex: number,
  getScore: (index: number) => number,
): number {
  let best = { index: fromIndex, score: -Infinity };
  for (let index = fromIndex; index <= toIndex; index += 1) {
    const score = getScore(index);
    if (score > best.score) best = { index, score };
  }
  return best.index;
}

/** The foot of an upward wave: the point furthest below the chord between two of its points. */
export function findFoot(signal: Signal, firstIndex: number, secondIndex: number): number {
  const chordSlope =
    (getSample(signal, secondIndex) - getSample(signal, firstIndex)) /
    (secondIndex - firstIndex || 1);
  return findBestIndex(
    Math.min(firstIndex, secondIndex),
    Math.max(firstIndex, secondIndex),
    (index) => chordSlope * index - getSample(signal, index),
  );
}

interface Match {
  readonly index: number;
  readonly concordance: number;
}

/** The index within maxShiftMs of nearIndex whose neighborhood is most like referenceIndex's. */
export function findMatch(
  signal: Signal,
  referenceIndex: number,
  nearIndex: number,
  radiusMs: number,
  maxShiftMs: number,
): Match {
  const radius = toSampleCount(radiusMs);
  const getSimilarity = (index: number): number => {
    // What an edge cuts off is left out of both.
    const before = Math.max(0, Math.min(radius, index));
    const after = Math.max(0, Math.min(radius, signal.length - 1 - index));
    return getConcordance(
      getSegment(signal, referenceIndex - before, referenceIndex + after),
      getSegment(signal, index - before, index + after),
    );
  };
  const maxShift = toSampleCount(maxShiftMs);
  const index = findBestIndex(nearIndex - maxShift, nearIndex + maxShift, getSimilarity);
  return { index, concordance: getSimilarity(index) };
}
