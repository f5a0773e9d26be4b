import { generateStrip } from '@/ecg/generateStrip';
import type { Strip } from '@/ecg/strip';

const stripsByKey = new Map<string, Strip>();

/** The tests of a file examine the same seeds, so each strip is generated once. */
export function getCachedStrip(rhythmId, seed, durationS, level = 'textbook'): Strip {
  const key = [rhythmId, seed, durationS, level].join();
  if (!stripsByKey.has(key)) {
    stripsByKey.set(key, generateStrip({ rhythmId, seed, durationS, level }));
  }
  return stripsByKey.get(key);
}
