import * as fc from 'fast-check';

import type { RhythmId } from '@/ecg/rhythmIds';
import { STRIP_DURATIONS_S, type Strip } from '@/ecg/strip';

import { getCachedStrip } from './stripCache';

const RUN_COUNT = 80;

/** Runs `assertStrip` on a fixed sample of the rhythm's strips, at both lengths. */
export function assertForStrips(rhythmId: RhythmId, assertStrip: (strip: Strip) => void): void {
  const property = fc.property(
    fc.integer({ min: 0, max: 2 ** 32 - 1 }),
    fc.constantFrom(...STRIP_DURATIONS_S),
    (seed, durationS) => assertStrip(getCachedStrip(rhythmId, seed, durationS)),
  );
  fc.assert(property, { seed: 1, numRuns: RUN_COUNT, endOnFailure: true });
}

/** Both bounds are inclusive. An empty list fails. */
export function expectWithin(actual: number | readonly number[], min: number, max: number): void {
  const values = [actual].flat();
  expect(values).not.toHaveLength(0);
  expect(Math.min(...values)).toBeGreaterThanOrEqual(min);
  expect(Math.max(...values)).toBeLessThanOrEqual(max);
}
