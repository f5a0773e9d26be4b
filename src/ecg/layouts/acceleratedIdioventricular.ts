import type { LayoutsByLevel } from '@/ecg/timing/layout';
import { bindRanges } from '@/ecg/timing/levelRanges';
import type { Range } from '@/ecg/timing/range';
import { layOutVentricularRhythm } from '@/ecg/timing/ventricularRhythm';

/** Some courses put its lower limit at 50, and ten complexes in six seconds would count as 100. */
const BEAT_COUNT: Range = [6, 9];

export const acceleratedIdioventricularLayouts: LayoutsByLevel = bindRanges(
  layOutVentricularRhythm,
  {
    textbook: { rateBpm: [56, 90], spreadMs: 20, qrsRangeMs: [160, 200], beatCount: BEAT_COUNT },
    ward: { rateBpm: [53, 96], spreadMs: 36, qrsRangeMs: [140, 200], beatCount: BEAT_COUNT },
  },
);
