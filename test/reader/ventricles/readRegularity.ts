import { getMean, getMedian, getRange } from '@test/strips/statistics';

import type { Findings } from '../findings';
import { toSampleCount } from '../signal/signal';

/** Three small boxes, from which a sinus rhythm is called sinus arrhythmia. */
const MAX_REGULAR_RANGE_MS = 120;
const MAX_REGULAR_FRACTION_OF_CYCLE = 0.22;
const MAX_GRADUAL_RATIO = 1.23;
const MAX_EARLY_FRACTION = 0.85;

/** `intervals` are in samples. */
export function areRegular(intervals: readonly number[]): boolean {
  const maxRange = Math.min(
    toSampleCount(MAX_REGULAR_RANGE_MS),
    MAX_REGULAR_FRACTION_OF_CYCLE * getMean(intervals),
  );
  return getRange(intervals) <= maxRange;
}

function isAbrupt(first: number, second: number): boolean {
  return Math.max(first / second, second / first) > MAX_GRADUAL_RATIO;
}

export function readRegularity(intervals: readonly number[]): Findings['regularity'] {
  if (areRegular(intervals)) return 'regular';
  const hasAbruptChange = intervals.some((interval, index) =>
    isAbrupt(interval, intervals[index + 1] ?? interval),
  );
  return hasAbruptChange ? 'irregular' : 'gradual';
}

/** Whether the interval at `index` is abruptly shorter than those on both sides of it. */
export function endsEarly(intervals: readonly number[], index: number): boolean {
  const [interval, before, after] = [intervals[index], intervals[index - 1], intervals[index + 1]];
  if (interval === undefined) return false;
  const neighbors = [before, after].filter((neighbor) => neighbor !== undefined);
  return (
    interval <= MAX_EARLY_FRACTION * Math.min(...neighbors, getMedian(intervals)) &&
    neighbors.some((neighbor) => isAbrupt(interval, neighbor))
  );
}
