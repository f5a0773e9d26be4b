import { generateStrip } from '@/ecg/generateStrip';
import type { Strip } from '@/ecg/strip';

const stripsByKey = new Map<string, Strip>();

/** The tests of a file examine the same seeds, so each strip is generated once. */
export function getCachedStrip(...args: Parameters<typeof generateStrip>): Strip {
  const key = args.join();
  if (!stripsByKey.has(key)) stripsByKey.set(key, generateStrip(...args));
  return stripsByKey.get(key);
}
