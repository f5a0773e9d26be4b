/** Returns the next value of a seeded stream, uniform in [0, 1). */
export type Random = () => number;

export const UINT32_RANGE = 0x1_0000_0000;

const STATE_INCREMENT = 0x6d2b79f5;

/** The stream of `seed`, from its value at `startIndex`, which may be negative. */
export function createRandom(seed: number, startIndex = 0): Random {
  let state = (seed + Math.imul(startIndex, STATE_INCREMENT)) | 0;
  return () => {
    state = (state + STATE_INCREMENT) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / UINT32_RANGE;
  };
}
