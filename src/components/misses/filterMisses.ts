import type { RhythmId } from '@/ecg/rhythmIds';
import type { Miss } from '@/progress/misses';
import { getStripKey } from '@/quiz/question';

/** A null `rhythmId` keeps every miss. */
export function filterMisses(misses: readonly Miss[], rhythmId: RhythmId | null): readonly Miss[] {
  return rhythmId
    ? misses.filter(({ attempt }) => getStripKey(attempt)?.rhythmId === rhythmId)
    : misses;
}
