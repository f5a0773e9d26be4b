import { createRandom, type Random } from '@/random/mulberry32';
import { sampleSeed } from '@/random/sampling';

import { isAmbiguousStrip } from './screenStrip';
import type { StripKey } from './strip';

/** `key` itself if its strip is fair to show; otherwise a fair one, the same on every device. */
export function findFairStripKey(key: StripKey): StripKey {
  const random = createRandom(key.seed);
  let fairKey = key;
  while (isAmbiguousStrip(fairKey)) fairKey = { ...key, seed: sampleSeed(random) };
  return fairKey;
}

/** Draws the seed of a strip that a learner will be shown. */
export function sampleStripKey(
  random: Random,
  { rhythmId, durationS, level }: Omit<StripKey, 'seed'>,
): StripKey {
  return findFairStripKey({ rhythmId, seed: sampleSeed(random), durationS, level });
}
