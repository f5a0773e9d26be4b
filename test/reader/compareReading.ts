import type { Strip } from '@/ecg/strip';

import type { Reading } from './readStrip';

export const CHECKS = ['name', 'rate', 'pr', 'qrs'] as const;

export type Check = (typeof CHECKS)[number];

const RATE_TOLERANCE_BPM = 2;
const INTERVAL_TOLERANCE_MS = 20;

/** A value that only one side has is a disagreement. */
function isWithin(measured: number | null, stated: number | null, tolerance: number): boolean {
  if (measured === null || stated === null) return measured === stated;
  return Math.abs(measured - stated) <= tolerance;
}

export function listFailedChecks(reading: Reading, strip: Strip): Check[] {
  const hasPassed: Record<Check, boolean> = {
    name: reading.rhythmId === strip.rhythmId,
    rate: isWithin(reading.rateBpm, strip.rateBpm, RATE_TOLERANCE_BPM),
    pr: isWithin(reading.prMs, strip.prMs, INTERVAL_TOLERANCE_MS),
    qrs: isWithin(reading.qrsMs, strip.qrsMs, INTERVAL_TOLERANCE_MS),
  };
  return CHECKS.filter((check) => !hasPassed[check]);
}
