import type { Random } from '@/random/mulberry32';

import { sampleRange, type Range } from './range';

/** The respiratory signal at a strip time, from -1 to 1. */
export type Breathing = (timeMs: number) => number;

const BREATH_PERIOD_MS: Range = [2800, 5500];

/** Two parabolas approximate a sine, because Math.sin differs between JavaScript engines. */
export function sampleBreathing(
  random: Random,
  periodRangeMs: Range = BREATH_PERIOD_MS,
): Breathing {
  const periodMs = sampleRange(random, periodRangeMs);
  const startPhase = random();
  return (timeMs) => {
    const cycles = timeMs / periodMs + startPhase;
    const ramp = 2 * (cycles - Math.floor(cycles)) - 1;
    return 4 * ramp * (1 - Math.abs(ramp));
  };
}
