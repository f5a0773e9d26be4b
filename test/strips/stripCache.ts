import { generateStrip } from '@/ecg/generateStrip';
import type { Strip } from '@/ecg/strip';

const stripsByKey = new Map<string, Strip>();

/** Generation is far slower in Jest's sandbox, so the tests of a file share strips. */
export function getCachedStrip(...args: Parameters<typeof generateStrip>): Strip {
  const key = args.join();
  if (!stripsByKey.has(key)) stripsByKey.set(key, generateStrip(...args));
  return stripsByKey.get(key);
}
