import type { Strip } from '@/ecg/strip';
import type { RhythmLayout } from '@/ecg/timing/layout';

import { SAMPLE_PERIOD_MS } from './curve';
import { getVoltageRange } from './voltageRange';

const MAX_FINE_MV = 0.3;
const MIN_COARSE_MV = 0.6;
/** Holds a whole stroke of the slowest wave, and little of the baseline's drift. */
const WINDOW_SAMPLE_COUNT = 260 / SAMPLE_PERIOD_MS;
const STEP_SAMPLE_COUNT = 20 / SAMPLE_PERIOD_MS;

/** VF is sized by its largest drawn wave, since the limit for fine VF is one that learners measure. */
export function classifyFibrillation(
  { fibrillation, complexes }: RhythmLayout,
  samples: Float32Array,
): Strip['fibrillation'] {
  if (!fibrillation) return null;
  if (complexes.length > 0) return fibrillation.size;
  let largestMv = 0;
  for (let index = 0; index < samples.length; index += STEP_SAMPLE_COUNT) {
    const [minMv, maxMv] = getVoltageRange(samples.subarray(index, index + WINDOW_SAMPLE_COUNT));
    largestMv = Math.max(largestMv, maxMv - minMv);
    if (largestMv >= MIN_COARSE_MV) return 'coarse';
  }
  return largestMv <= MAX_FINE_MV ? 'fine' : 'borderline';
}
