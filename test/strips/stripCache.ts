import { generateStrip } from '@/ecg/generateStrip';
import { getStripId, type Strip } from '@/ecg/strip';

const stripsById = new Map<string, Strip>();

/** The tests of a file examine the same seeds, so each strip is generated once. */
export function getCachedStrip(rhythmId, seed, durationS, level = 'textbook'): Strip {
  const key = { rhythmId, seed, durationS, level };
  const stripId = getStripId(key);
  if (!stripsById.has(stripId)) stripsById.set(stripId, generateStrip(key));
  return stripsById.get(stripId);
}
