import type { Strip } from '@/ecg/strip';
import { createRandom } from '@/random/mulberry32';
import { sampleInteger } from '@/random/sampling';
import type { GatedStep, StepOption } from '@/steps/gatedStep';

import { countSixSeconds } from './rateMethods';

const MIN_OPTION_BPM = 20;
const MAX_OPTION_BPM = 300;
const ROUNDING_BPM = 5;
/** Options are far enough apart that either counting method lands nearest the right one. */
const MIN_SPACING_BPM = 30;
const SPACING_FRACTION = 0.3;
const COUNT_ERROR_FACTOR = 3;
const NUMERIC_OPTION_COUNT = 3;
const DISTRACTOR_RANGE_BPM = [40, 180] as const;
const NO_RATE_OPTION: StepOption = { id: 'none', label: 'No complexes to count' };

function roundRate(rateBpm: number): number {
  return Math.round(rateBpm / ROUNDING_BPM) * ROUNDING_BPM;
}

/**
 * Offers rates around the strip's own. Fixed bands would have two defensible answers at 60 or 100.
 * A strip with no complexes gets options of the same form, so that they reveal nothing.
 */
export function createRateOptions(strip: Strip): Pick<GatedStep, 'options' | 'correctId'> {
  const random = createRandom(strip.seed);
  const centerBpm = roundRate(strip.rateBpm || sampleInteger(random, ...DISTRACTOR_RANGE_BPM));
  const countErrorBpm = Math.abs(countSixSeconds(strip).rateBpm - strip.rateBpm);
  const spacingBpm = roundRate(
    Math.max(MIN_SPACING_BPM, centerBpm * SPACING_FRACTION, countErrorBpm * COUNT_ERROR_FACTOR),
  );
  const candidatesBpm = [-2, -1, 0, 1, 2]
    .map((offset) => centerBpm + offset * spacingBpm)
    .filter((rateBpm) => rateBpm >= MIN_OPTION_BPM && rateBpm <= MAX_OPTION_BPM);
  const startIndex = sampleInteger(random, 0, candidatesBpm.length - NUMERIC_OPTION_COUNT);
  const ratesBpm = candidatesBpm.slice(startIndex, startIndex + NUMERIC_OPTION_COUNT);
  return {
    options: [
      ...ratesBpm.map((rateBpm) => ({ id: String(rateBpm), label: `About ${rateBpm} bpm` })),
      NO_RATE_OPTION,
    ],
    correctId: strip.rateBpm === 0 ? NO_RATE_OPTION.id : String(centerBpm),
  };
}
