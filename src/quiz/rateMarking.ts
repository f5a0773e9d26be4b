import { countSixSeconds } from '@/ecg/findings/rateMethods';
import type { Strip } from '@/ecg/strip';

import type { RateMethod } from './question';

const TOLERANCE_PERCENT = 10;
const MIN_TOLERANCE_BPM = 5;

/** Both bounds are inclusive integers. */
export interface RateRange {
  readonly minBpm: number;
  readonly maxBpm: number;
}

/** With no complexes there is nothing to miscount, so only 0 passes. */
export function getToleranceRange(rateBpm: number): RateRange {
  if (rateBpm === 0) return { minBpm: 0, maxBpm: 0 };
  const toleranceBpm = Math.max(MIN_TOLERANCE_BPM, Math.floor((rateBpm * TOLERANCE_PERCENT) / 100));
  return { minBpm: rateBpm - toleranceBpm, maxBpm: rateBpm + toleranceBpm };
}

export function isWithinTolerance(strip: Strip, bpm: number): boolean {
  const { minBpm, maxBpm } = getToleranceRange(strip.rateBpm);
  return bpm >= minBpm && bpm <= maxBpm;
}

/** A perfect six-second count can fall outside the tolerance in a slow or irregular rhythm. */
export function isRateCorrect(strip: Strip, method: RateMethod, enteredBpm: number): boolean {
  if (method === 'sixSecond' && enteredBpm === countSixSeconds(strip).rateBpm) return true;
  return isWithinTolerance(strip, enteredBpm);
}
