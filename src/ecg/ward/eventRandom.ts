import { createRandom, type Random } from '@/random/mulberry32';

/** More values than any one wave draws. */
const DRAWS_PER_EVENT = 64;

/** A wave's own stream, so that it looks the same whichever waves are drawn before it. */
export function createEventRandom(seed: number, onsetMs: number): Random {
  return createRandom(seed, DRAWS_PER_EVENT * Math.round(onsetMs));
}
