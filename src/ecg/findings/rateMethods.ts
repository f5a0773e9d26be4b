import {
  COUNTING_WINDOW_MS,
  LARGE_BOX_MS,
  MS_PER_MINUTE,
  SMALL_BOX_MS,
  SMALL_BOXES_PER_LARGE_BOX,
} from '@/ecg/paperScale';
import type { Strip } from '@/ecg/strip';

import { findMinimum, getLengthMs, getRrIntervals, type Interval } from './measurements';

interface LargeBoxCount extends Interval {
  readonly smallBoxCount: number;
  /** To the nearest small box, which adds 0.2. */
  readonly largeBoxCount: number;
  readonly rateBpm: number;
}

interface SixSecondCount {
  readonly peaksMs: readonly number[];
  readonly rateBpm: number;
}

export function getDistanceToHeavyLineMs(timeMs: number): number {
  return Math.abs(timeMs - Math.round(timeMs / LARGE_BOX_MS) * LARGE_BOX_MS);
}

/** Counts from the R wave nearest a heavy line, as a reader does. `strip` needs two complexes. */
export function countLargeBoxes(strip: Strip): LargeBoxCount {
  const interval = findMinimum(getRrIntervals(strip), ({ fromMs }) =>
    getDistanceToHeavyLineMs(fromMs),
  );
  const smallBoxCount = Math.round(getLengthMs(interval) / SMALL_BOX_MS);
  return {
    ...interval,
    smallBoxCount,
    largeBoxCount: smallBoxCount / SMALL_BOXES_PER_LARGE_BOX,
    rateBpm: getCountedRateBpm(getLengthMs(interval)),
  };
}

/** The rate that `rrMs` gives when it is counted to the nearest small box. */
export function getCountedRateBpm(rrMs: number): number {
  return Math.round(MS_PER_MINUTE / (Math.round(rrMs / SMALL_BOX_MS) * SMALL_BOX_MS));
}

export function countSixSeconds(strip: Strip): SixSecondCount {
  const peaksMs = strip.beats
    .map(({ peakMs }) => peakMs)
    .filter((peakMs) => peakMs < COUNTING_WINDOW_MS);
  return { peaksMs, rateBpm: (peaksMs.length * MS_PER_MINUTE) / COUNTING_WINDOW_MS };
}
