import { MS_PER_MINUTE } from '@/ecg/paperScale';
import type { Random } from '@/random/mulberry32';

import type { LayoutContext } from './layout';
import { clampToRange, sampleJitter, sampleRange, type Range } from './range';

/** Beat-to-beat variation in the cycle, relative to the variation from breathing. */
const RANDOM_DRIFT = 0.5;

export interface Pacemaker {
  readonly cycleMs: number;
  /** The most by which the longest and shortest cycles can differ. */
  readonly spreadMs: number;
  /** Defaults to a random phase, early enough for a T wave to cross the left edge. */
  readonly startMs?: number;
}

export function sampleCycleMs(random: Random, rateBpm: Range): number {
  return MS_PER_MINUTE / sampleRange(random, rateBpm);
}

/** The times at which a pacemaker fires, until it has passed the right edge of the strip. */
export function sampleImpulseTimes(context: LayoutContext, pacemaker: Pacemaker): number[] {
  const { random, durationMs, breathing } = context;
  const { cycleMs, spreadMs, startMs = -cycleMs * (1 + random()) } = pacemaker;
  const timesMs: number[] = [];
  let timeMs = startMs;
  while (timeMs < durationMs + 2 * cycleMs) {
    timesMs.push(timeMs);
    const drift = breathing(timeMs) + sampleJitter(random, RANDOM_DRIFT);
    timeMs += cycleMs + (clampToRange(drift, [-1, 1]) * spreadMs) / 2;
  }
  return timesMs;
}
