import type { Findings } from '@/ecg/findings/findingKinds';

import { getDifferences, getMean, getRange } from '../signal/statistics';
import type { MeasuredBeat } from './measureBeats';

const MAX_REGULAR_SPREAD = 0.15;
const MIN_PAUSE_RATIO = 1.25;

/** Whether the longest and shortest intervals are within MAX_REGULAR_SPREAD of the mean apart. */
export function areRegular(intervals: readonly number[]): boolean {
  return getRange(intervals) <= MAX_REGULAR_SPREAD * getMean(intervals);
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
