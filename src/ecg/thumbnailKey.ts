import type { RhythmId } from './rhythmIds';
import type { StripKey } from './strip';

/** Gives a fair strip of every rhythm, so that a list of them needs no screening. */
const THUMBNAIL_SEED = 11;

/** The strip that stands for a rhythm in a list. */
export function getThumbnailKey(rhythmId: RhythmId): StripKey {
  return { rhythmId, seed: THUMBNAIL_SEED, durationS: 6, level: 'textbook' };
}
