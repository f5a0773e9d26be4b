import type { PWave } from '@/ecg/strip';

/** One inverted P wave for each QRS onset, starting delayMs after it. */
export function createRetrogradePWaves(
  qrsOnsetsMs: readonly number[],
  delayMs: number,
  durationMs: number,
): PWave[] {
  return qrsOnsetsMs.map((qrsOnsetMs) => ({
    onsetMs: qrsOnsetMs + delayMs,
    endMs: qrsOnsetMs + delayMs + durationMs,
    polarity: 'inverted',
    conduction: 'retrograde',
    focus: 'junctional',
    isPremature: false,
  }));
}
