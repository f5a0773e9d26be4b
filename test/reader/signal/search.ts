import { getSample, listIndices, toSampleCount, type Signal } from './signal';

/** Indices of the local maxima of at least minValue, with no higher one within minDistanceMs. */
export function findPeaks(signal: Signal, minValue: number, minDistanceMs: number): number[] {
  const minDistance = toSampleCount(minDistanceMs);
  const maxima = listIndices(1, signal.length - 2).filter((index) => {
    const value = getSample(signal, index);
    return (
      value >= minValue &&
      value > getSample(signal, index - 1) &&
      value >= getSample(signal, index + 1)
    );
  });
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
  const scores = listIndices(fromIndex, toIndex).map(getScore);
  return fromIndex + scores.indexOf(Math.max(...scores));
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
