import type { RhythmLayout } from '@/ecg/timing/layout';

export function layOutAsystole(): RhythmLayout {
  return { complexes: [], pWaves: [] };
}
