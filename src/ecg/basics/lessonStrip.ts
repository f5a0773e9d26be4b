import { findFocusBeat } from '@/ecg/findings/markStrip';
import { generateStrip } from '@/ecg/generateStrip';
import { isMeasurableBeat } from '@/ecg/intervals/measurableBeat';
import { measureNoiseMv } from '@/ecg/intervals/traceLevel';
import type { RhythmId } from '@/ecg/rhythmIds';
import { findUnambiguousStripKey } from '@/ecg/sampleStripKey';
import type { Strip } from '@/ecg/strip';
import { createRandom } from '@/random/mulberry32';
import { sampleItem, sampleSeed } from '@/random/sampling';

/** Magnifications that fit several beats, one R-R interval or one beat across a phone. */
export const LESSON_ZOOM = { strip: 1, cycle: 2, beat: 3 } as const;

const MIN_CLOSE_UP_RANGE_MV = 0.9;
/** A taller trace would shrink the boxes of a small phone at the largest zoom. */
const MAX_CLOSE_UP_RANGE_MV = 1.4;
/** Magnified, more noise than this looks like waves to a beginner. */
const MAX_CLOSE_UP_NOISE_MV = 0.0075;

export interface StripRequest {
  readonly rhythmIds: readonly RhythmId[];
  /** Must be true of a fair share of the strips of each of `rhythmIds`. */
  readonly isSuitable?: (strip: Strip) => boolean;
}

export function isClearInCloseUp(strip: Strip): boolean {
  const rangeMv = Math.max(...strip.samples) - Math.min(...strip.samples);
  const noiseMv = measureNoiseMv(strip, findFocusBeat(strip).tWave);
  return (
    rangeMv >= MIN_CLOSE_UP_RANGE_MV &&
    rangeMv <= MAX_CLOSE_UP_RANGE_MV &&
    noiseMv <= MAX_CLOSE_UP_NOISE_MV
  );
}

export function isMeasurableInCloseUp(strip: Strip): boolean {
  return isClearInCloseUp(strip) && isMeasurableBeat(strip, findFocusBeat(strip));
}

/** Always six seconds of a Textbook strip, which the lessons' wording assumes. */
export function createLessonStrip(
  { rhythmIds, isSuitable }: StripRequest,
  firstSeed: number,
): Strip {
  const random = createRandom(firstSeed);
  const rhythmId = sampleItem(random, rhythmIds);
  for (let seed = firstSeed; ; seed = sampleSeed(random)) {
    const strip = generateStrip(
      findUnambiguousStripKey({ rhythmId, seed, durationS: 6, level: 'textbook' }),
    );
    if (isSuitable?.(strip) ?? true) return strip;
  }
}
