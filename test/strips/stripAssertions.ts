import * as fc from 'fast-check';

import type { RhythmId } from '@/ecg/rhythmIds';
import { STRIP_DURATIONS_S, STRIP_LEVELS, type Strip, type StripLevel } from '@/ecg/strip';

import { getCachedStrip } from './stripCache';

const RUN_COUNT = 80;

/** Runs `assertStrip` on a fixed sample of the rhythm's strips, at both lengths. */
export function assertForStrips(
  rhythmId: RhythmId,
  assertStrip: (strip: Strip) => void,
  level: StripLevel = 'textbook',
  runCount = RUN_COUNT,
): void {
  const property = fc.property(
    fc.integer({ min: 0, max: 2 ** 32 - 1 }),
    fc.constantFrom(...STRIP_DURATIONS_S),
    (seed, durationS) => assertStrip(getCachedStrip(rhythmId, seed, durationS, level)),
  );
  fc.assert(property, { seed: 1, numRuns: runCount, endOnFailure: true });
}

/** Shares the sample between the two levels. */
export function assertForBothLevels(rhythmId: RhythmId, assertStrip: (strip: Strip) => void): void {
  for (const level of STRIP_LEVELS) assertForStrips(rhythmId, assertStrip, level, RUN_COUNT / 2);
}

/** Both bounds are inclusive. An empty list fails. */
export function expectWithin(actual: number | readonly number[], min: number, max: number): void {
  const values = [actual].flat();
  expect(values).not.toHaveLength(0);
  expect(Math.min(...values)).toBeGreaterThanOrEqual(min);
  expect(Math.max(...values)).toBeLessThanOrEqual(max);
}
