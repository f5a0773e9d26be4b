import { layOutJunctionalRhythm } from '@/ecg/timing/junctionalRhythm';
import type { LayoutsByLevel } from '@/ecg/timing/layout';
import { bindRanges } from '@/ecg/timing/levelRanges';

export const junctionalLayouts: LayoutsByLevel = bindRanges(layOutJunctionalRhythm, {
  textbook: {
    rateBpm: [42, 56],
    spreadMs: 24,
    pPositions: ['before', 'after', 'hidden'],
    beatCount: [0, Infinity],
  },
  ward: {
    rateBpm: [41, 57],
    spreadMs: 60,
    pPositions: ['before', 'after', 'hidden', 'hidden'],
    beatCount: [4, 6],
  },
});
