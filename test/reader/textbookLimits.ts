import type { Findings } from './findings';

const SLOW_RATE_BPM = 60;
export const FAST_RATE_BPM = 100;
const SHORT_PR_MS = 120;
const LONG_PR_MS = 200;
export const WIDE_QRS_MS = 120;

export function classifyRate(rateBpm: number): Findings['rate'] {
  if (rateBpm < SLOW_RATE_BPM) return 'slow';
  return rateBpm > FAST_RATE_BPM ? 'fast' : 'normal';
}

export function classifyPr(prMs: number): Findings['pr'] {
  if (prMs < SHORT_PR_MS) return 'short';
  return prMs > LONG_PR_MS ? 'long' : 'normal';
}

export function classifyQrs(widthsMs: readonly number[]): Findings['qrs'] {
  if (widthsMs.every((widthMs) => widthMs < WIDE_QRS_MS)) return 'narrow';
  return widthsMs.every((widthMs) => widthMs >= WIDE_QRS_MS) ? 'wide' : 'mixed';
}
