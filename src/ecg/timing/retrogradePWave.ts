import type { PWave } from '@/ecg/strip';

/** Shorter than a sinus P wave, because both atria depolarise at once from the septum. */
export const RETROGRADE_P_MS = 66;

export function createRetrogradePWave(onsetMs: number): PWave {
  return {
    onsetMs,
    endMs: onsetMs + RETROGRADE_P_MS,
    polarity: 'inverted',
    conduction: 'retrograde',
  };
}
