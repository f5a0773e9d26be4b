import { layOutJunctionalRhythm } from '@/ecg/timing/junctionalRhythm';
import type { LayoutsByLevel } from '@/ecg/timing/layout';
import { bindRanges } from '@/ecg/timing/levelRanges';

const FEATURES = {
  // With its P wave hidden or after the QRS, it could not be told from a slow SVT.
  pPositions: ['before'],
  // Beside a small QRS, fast inverted P waves read as flutter.
  morphology: 'tallNarrow',
  // Ten complexes in six seconds would count as 100.
  beatCount: [11, 14],
} as const;

export const junctionalTachycardiaLayouts: LayoutsByLevel = bindRanges(layOutJunctionalRhythm, {
  textbook: { ...FEATURES, rateBpm: [112, 132], spreadMs: 8 },
  ward: { ...FEATURES, rateBpm: [104, 135], spreadMs: 14 },
});
