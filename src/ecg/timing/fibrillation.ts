import type { Random } from '@/random/mulberry32';

import type { Fibrillation } from './layout';
import { sampleRange, type Range } from './range';

export interface FibrillationRanges {
  readonly frequencyHz: Range;
  readonly fineProbability: number;
  readonly peakToPeakMv: Record<Fibrillation['size'], Range>;
  readonly minPeakToPeakMv: number;
}

export function sampleFibrillation(random: Random, ranges: FibrillationRanges): Fibrillation {
  const size = random() < ranges.fineProbability ? 'fine' : 'coarse';
  return {
    size,
    frequencyHz: sampleRange(random, ranges.frequencyHz),
    peakToPeakMv: sampleRange(random, ranges.peakToPeakMv[size]),
    minPeakToPeakMv: ranges.minPeakToPeakMv,
  };
}
