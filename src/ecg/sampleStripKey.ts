import { createRandom, type Random } from '@/random/mulberry32';
import { sampleSeed, sampleUntilAccepted } from '@/random/sampling';

import { isAmbiguousStrip } from './screenStrip';
import type { StripKey } from './strip';

/** Draws the seed of a strip that a learner will be shown. */
export function sampleStripKey(
  random: Random,
  { rhythmId, durationS, level }: Omit<StripKey, 'seed'>,
): StripKey {
  return findUnambiguousStripKey({ rhythmId, seed: sampleSeed(random), durationS, level });
}

/** `key` itself unless its strip is ambiguous; then a key with a new seed, the same on every device. */
export function findUnambiguousStripKey(key: StripKey): StripKey {
  if (!isAmbiguousStrip(key)) return key;
  const random = createRandom(key.seed);
  return sampleUntilAccepted(() => {
    const candidate = { ...key, seed: sampleSeed(random) };
    return isAmbiguousStrip(candidate) ? null : candidate;
  });
}
