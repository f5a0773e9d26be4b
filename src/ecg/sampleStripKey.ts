import type { Random } from '@/random/mulberry32';
import { sampleSeed } from '@/random/sampling';

import type { StripKey } from './strip';

/** Draws the seed of a strip that a learner will be shown. */
export function sampleStripKey(
  random: Random,
  { rhythmId, durationS, level }: Omit<StripKey, 'seed'>,
): StripKey {
  return { rhythmId, seed: sampleSeed(random), durationS, level };
}
