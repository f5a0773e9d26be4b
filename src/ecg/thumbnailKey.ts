import type { RhythmId } from './rhythmIds';
import type { StripKey } from './strip';

/** Gives a fair strip of every rhythm, so that a list of them needs no screening. */
const THUMBNAIL_SEED = 11;
/** At THUMBNAIL_SEED, the rhythm that the rest are compared with is low and wanders. */
const NORMAL_SINUS_SEED = 33;

/** The strip that stands for a rhythm in a list. */
export function getThumbnailKey(rhythmId: RhythmId): StripKey {
  const seed = rhythmId === 'normalSinus' ? NORMAL_SINUS_SEED : THUMBNAIL_SEED;
  return { rhythmId, seed, durationS: 6, level: 'textbook' };
}
