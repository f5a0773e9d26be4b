import type { Findings } from '../findings';

import { toSampleCount } from '../signal/signal';
import { getDifferences, getMean, getRange } from '../signal/statistics';
import type { MeasuredBeat } from './measureBeats';

const MAX_REGULAR_SPREAD = 0.15;
const MAX_REGULAR_RANGE_MS = 80;
const MIN_PAUSE_RATIO = 1.25;

/** Whether intervals, in samples, are within two small boxes or a small fraction of each other. */
export function areRegular(intervals: readonly number[]): boolean {
  const maxRange = Math.max(
    toSampleCount(MAX_REGULAR_RANGE_MS),
    MAX_REGULAR_SPREAD * getMean(intervals),
  );
  return getRange(intervals) <= maxRange;
}

export function readRegularity(
  beats: readonly MeasuredBeat[],
  pWaves: Findings['pWaves'],
): Findings['regularity'] {
  const intervals = getDifferences(beats.map((beat) => beat.tipIndex));
  if (areRegular(intervals)) return 'regular';

  const hasEarlyBeat = beats.some(
    (beat, index) =>
      beat.isEctopic &&
      (intervals[index] ?? 0) >= MIN_PAUSE_RATIO * (intervals[index - 1] ?? Infinity),
  );
  if (hasEarlyBeat) return 'earlyBeats';

  const hasPause = Math.max(...intervals) >= MIN_PAUSE_RATIO * Math.min(...intervals);
  return hasPause && pWaves === 'someBlocked' ? 'pauses' : 'irregular';
}
