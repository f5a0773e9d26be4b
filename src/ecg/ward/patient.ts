import type { RhythmLayout } from '@/ecg/timing/layout';
import { hashText } from '@/random/hash';
import { createRandom } from '@/random/mulberry32';

import { sampleAtria, type Atria } from './atria';
import { sampleInterference, type Interference } from './interference';
import { getLegibilityLimits } from './legibilityLimits';
import { sampleVentricles, type Ventricles } from './ventricles';

/** What a person and their electrodes add to any rhythm. */
export interface Patient {
  readonly atria: Atria;
  readonly ventricles: Ventricles;
  readonly interference: Interference;
}

/**
 * A seed is the same patient in every rhythm. `layout` only sets limits, so that the waves that
 * decide its rhythm can be seen.
 */
export function samplePatient(seed: number, layout: RhythmLayout): Patient {
  const limits = getLegibilityLimits(layout);
  const createStream = (part: keyof Patient) => createRandom(hashText(`${part}:${seed}`));
  const atria = sampleAtria(createStream('atria'), limits, layout.pWaveGain ?? 1);
  return {
    atria,
    ventricles: sampleVentricles(createStream('ventricles'), limits),
    interference: sampleInterference(createStream('interference'), limits, atria.pMv),
  };
}
