import type { LayoutsByLevel } from '@/ecg/timing/layout';
import { bindRanges } from '@/ecg/timing/levelRanges';
import type { Range } from '@/ecg/timing/range';
import { layOutVentricularRhythm } from '@/ecg/timing/ventricularRhythm';

/** Four complexes in six seconds would count as 40, and two cannot show a regular rhythm. */
const BEAT_COUNT: Range = [3, 3];

export const idioventricularLayouts: LayoutsByLevel = bindRanges(layOutVentricularRhythm, {
  textbook: { rateBpm: [30, 36], spreadMs: 24, qrsRangeMs: [160, 200], beatCount: BEAT_COUNT },
  ward: { rateBpm: [23, 38], spreadMs: 56, qrsRangeMs: [145, 210], beatCount: BEAT_COUNT },
});
