import { getCountedRateBpm } from '@/ecg/findings/rateMethods';
import { generateStrip } from '@/ecg/generateStrip';
import type { RhythmId } from '@/ecg/rhythmIds';
import { sampleStripKey } from '@/ecg/sampleStripKey';
import type { Strip } from '@/ecg/strip';
import type { Random } from '@/random/mulberry32';
import { sampleItem } from '@/random/sampling';

import { omitRepeats } from './pickRhythms';
import type { RateMethod, RateQuestion } from './question';
import { isWithinTolerance } from './rateMarking';
import type { SessionConfig } from './sessionConfig';

const LARGE_BOX_MIN_BPM = 40;
const LARGE_BOX_MAX_BPM = 150;

/** Regular rhythms with a sharp R wave to count from. */
const LARGE_BOX_RHYTHM_IDS: readonly RhythmId[] = [
  'normalSinus',
  'sinusBradycardia',
  'sinusTachycardia',
  'atrialFlutter',
  'junctional',
  'firstDegreeBlock',
];

/** The learner can count any R-R, so each must pass. Ward flutter can have a variable block. */
function suitsLargeBoxes(strip: Strip): boolean {
  return (
    strip.rateBpm >= LARGE_BOX_MIN_BPM &&
    strip.rateBpm <= LARGE_BOX_MAX_BPM &&
    strip.rrMs.every((rrMs) => isWithinTolerance(strip, getCountedRateBpm(rrMs)))
  );
}

/** Goes outside `questionPool` only if none of it suits `method`. */
function getMethodPool(method: RateMethod, questionPool: readonly RhythmId[]): readonly RhythmId[] {
  const isSuitable = (rhythmId: RhythmId): boolean =>
    // The complexes at each waist of torsades are too small to count.
    method === 'sixSecond' ? rhythmId !== 'torsades' : LARGE_BOX_RHYTHM_IDS.includes(rhythmId);
  const pool = questionPool.filter(isSuitable);
  return pool.length > 0 ? pool : LARGE_BOX_RHYTHM_IDS;
}

export function pickRateQuestion(
  method: RateMethod,
  { questionPool, durationS, level }: SessionConfig,
  random: Random,
  askedIds: readonly RhythmId[] = [],
): RateQuestion {
  const pool = omitRepeats(getMethodPool(method, questionPool), askedIds);
  for (;;) {
    const rhythmId = sampleItem(random, pool);
    const stripKey = sampleStripKey(random, { rhythmId, durationS, level });
    if (method === 'sixSecond' || suitsLargeBoxes(generateStrip(stripKey))) {
      return { kind: 'rate', stripKey, method };
    }
  }
}
