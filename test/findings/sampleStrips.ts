import { generateStrip } from '@/ecg/generateStrip';
import type { RhythmId } from '@/ecg/rhythmIds';

const SEED_COUNT = 60;

/** A fixed sample of a rhythm's strips, alternating between the two lengths. */
export function sampleStrips(rhythmId: RhythmId) {
  return Array.from({ length: SEED_COUNT }, (_, seed) =>
    generateStrip({ rhythmId, seed, durationS: seed % 2 === 0 ? 6 : 10, level: 'textbook' }),
  );
}
