import type { RhythmId } from '@/ecg/rhythmIds';
import type { Miss } from '@/progress/misses';

/** A null `rhythmId` keeps every miss. */
export function filterMisses(misses: readonly Miss[], rhythmId: RhythmId | null): readonly Miss[] {
  return rhythmId ? misses.filter(({ attempt }) => attempt.rhythmId === rhythmId) : misses;
}
