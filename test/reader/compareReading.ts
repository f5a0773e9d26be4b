import type { Strip } from '@/ecg/strip';
import { getMean } from '@test/strips/statistics';
import { sliceWholeGroups } from '@test/strips/wholeGroups';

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

function getRateBpm({ rrMs, findings }: Reading): number {
  if (rrMs.length === 0) return 0;
  return 60_000 / getMean(findings.pWaves === 'someBlocked' ? sliceWholeGroups(rrMs) : rrMs);
}

export function listFailedChecks(reading: Reading, strip: Strip): Check[] {
  // The complexes at each waist of torsades are too small to count.
  const isCountable = strip.rhythmId !== 'torsades';
  // In Ward VT, a T wave can run into the next QRS with no corner between them.
  const hasQrsOnset = strip.rhythmId !== 'ventricularTachycardia' || strip.level === 'textbook';
  const hasPassed: Record<Check, boolean> = {
    name: reading.rhythmId === strip.rhythmId,
    rate: !isCountable || isWithin(getRateBpm(reading), strip.rateBpm, RATE_TOLERANCE_BPM),
    pr: isWithin(reading.prMs, strip.prMs, INTERVAL_TOLERANCE_MS),
    qrs: hasQrsOnset
      ? isWithin(reading.qrsMs, strip.qrsMs, INTERVAL_TOLERANCE_MS)
      : reading.findings.qrs === 'wide',
  };
  return CHECKS.filter((check) => !hasPassed[check]);
}
