import { generateStrip } from '@/ecg/generateStrip';
import { RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import type { Strip, StripDurationS } from '@/ecg/strip';
import type { Random } from '@/random/mulberry32';
import { sampleItem, sampleSeed } from '@/random/sampling';

import type { RateMethod, RateQuestion } from './question';

const LARGE_BOX_MIN_BPM = 40;
const LARGE_BOX_MAX_BPM = 150;

const METHOD_RHYTHM_IDS: Record<RateMethod, readonly RhythmId[]> = {
  sixSecond: RHYTHM_IDS,
  // Regular rhythms with a sharp R wave to count from.
  largeBoxes: [
    'normalSinus',
    'sinusBradycardia',
    'sinusTachycardia',
    'atrialFlutter',
    'junctional',
    'firstDegreeBlock',
  ],
};

function suitsLargeBoxes({ rateBpm }: Strip): boolean {
  return rateBpm >= LARGE_BOX_MIN_BPM && rateBpm <= LARGE_BOX_MAX_BPM;
}

export function pickRateQuestion(
  method: RateMethod,
  durationS: StripDurationS,
  random: Random,
): RateQuestion {
  for (;;) {
    const rhythmId = sampleItem(random, METHOD_RHYTHM_IDS[method]);
    const seed = sampleSeed(random);
    if (method === 'sixSecond' || suitsLargeBoxes(generateStrip(rhythmId, seed, durationS))) {
      return { kind: 'rate', method, rhythmId, seed, durationS };
    }
  }
}
