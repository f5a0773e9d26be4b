import { generateStrip } from '@/ecg/generateStrip';
import type { RhythmId } from '@/ecg/rhythmIds';
import { STRIP_DURATIONS_S, type StripKey } from '@/ecg/strip';

import { listFailedChecks, type Check } from './compareReading';
import { readStrip } from './readStrip';

/** The share of strips that must pass each check. */
export const MIN_AGREEMENT = 0.995;

export interface StripResult extends StripKey {
  readonly readAs: RhythmId | null;
  readonly failedChecks: readonly Check[];
}

/** Reads the strips of seedCount consecutive seeds, at each length. */
export function checkRhythm(
  rhythmId: RhythmId,
  firstSeed: number,
  seedCount: number,
): StripResult[] {
  const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);
  return seeds.flatMap((seed) =>
    STRIP_DURATIONS_S.map((durationS) => {
      const strip = generateStrip({ rhythmId, seed, durationS, level: 'textbook' });
      const reading = readStrip(strip.samples, strip.sampleRateHz);
      return {
        rhythmId,
        seed,
        durationS,
        readAs: reading.rhythmId,
        failedChecks: listFailedChecks(reading, strip),
      };
    }),
  );
}

export function getAgreement(results: readonly StripResult[], check: Check): number {
  return results.filter((result) => !result.failedChecks.includes(check)).length / results.length;
}
