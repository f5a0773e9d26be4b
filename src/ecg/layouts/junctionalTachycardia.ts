import { layOutJunctionalRhythm, type PPosition } from '@/ecg/timing/junctionalRhythm';
import type { LayoutsByLevel } from '@/ecg/timing/layout';
import { bindRanges } from '@/ecg/timing/levelRanges';
import type { Range } from '@/ecg/timing/range';

/** With its P wave hidden or after the QRS, it could not be told from a slow SVT. */
const P_POSITIONS: readonly PPosition[] = ['before'];
/** Ten complexes in six seconds would count as 100. */
const BEAT_COUNT: Range = [11, 14];

export const junctionalTachycardiaLayouts: LayoutsByLevel = bindRanges(layOutJunctionalRhythm, {
  textbook: { rateBpm: [112, 135], spreadMs: 8, pPositions: P_POSITIONS, beatCount: BEAT_COUNT },
  ward: { rateBpm: [104, 138], spreadMs: 14, pPositions: P_POSITIONS, beatCount: BEAT_COUNT },
});
