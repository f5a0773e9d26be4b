import { generateStrip } from '@/ecg/generateStrip';
import type { RhythmId } from '@/ecg/rhythmIds';
import { sampleStripKey } from '@/ecg/sampleStripKey';
import { STRIP_DURATIONS_S, type StripKey, type StripLevel } from '@/ecg/strip';
import { hashText } from '@/random/hash';
import { createRandom } from '@/random/mulberry32';

import { listFailedChecks, type Check } from './compareReading';
import { getPaper } from './paper';
import { readStrip } from './readStrip';

export interface StripBatch {
  readonly rhythmId: RhythmId;
  readonly level: StripLevel;
  /** Determines which strips are drawn. */
  readonly seed: number;
  /** The number of strips of each duration. */
  readonly count: number;
}

export interface StripResult extends StripKey {
  readonly readAs: RhythmId | null;
  readonly failedChecks: readonly Check[];
}

/** Draws strips as questions do, and compares a blind reading of each with what it states. */
export function checkRhythm({ rhythmId, level, seed, count }: StripBatch): StripResult[] {
  const random = createRandom(hashText(`${rhythmId}:${level}:${seed}`));
  return STRIP_DURATIONS_S.flatMap((durationS) =>
    Array.from({ length: count }, () => {
      const key = sampleStripKey(random, { rhythmId, durationS, level });
      const strip = generateStrip(key);
      const reading = readStrip(getPaper(strip));
      return { ...key, readAs: reading.rhythmId, failedChecks: listFailedChecks(reading, strip) };
    }),
  );
}
