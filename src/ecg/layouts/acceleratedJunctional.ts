import { layOutJunctionalRhythm, type PPosition } from '@/ecg/timing/junctionalRhythm';
import type { LayoutsByLevel } from '@/ecg/timing/layout';
import { bindRanges } from '@/ecg/timing/levelRanges';
import type { Range } from '@/ecg/timing/range';

const P_POSITIONS: readonly PPosition[] = ['before', 'before', 'after', 'hidden'];
/** Six or ten complexes in six seconds would count as 60 or 100, which are its limits. */
const BEAT_COUNT: Range = [7, 9];

export const acceleratedJunctionalLayouts: LayoutsByLevel = bindRanges(layOutJunctionalRhythm, {
  textbook: { rateBpm: [70, 90], spreadMs: 16, pPositions: P_POSITIONS, beatCount: BEAT_COUNT },
  ward: { rateBpm: [64, 96], spreadMs: 24, pPositions: P_POSITIONS, beatCount: BEAT_COUNT },
});
