import { useEffect } from 'react';

import { getStripId, type StripKey } from '@/ecg/strip';

/** After the displayed strip has been painted, and before the learner starts to drag it. */
const PREFETCH_DELAY_MS = 100;

type Generate<Value> = (key: StripKey) => Value;

/** Returns a `generate` that retains its two latest results. */
export function createStripCache<Value>(generate: Generate<Value>): Generate<Value> {
  let entries: { stripId: string; value: Value }[] = [];
  return (key) => {
    const stripId = getStripId(key);
    const entry = entries.find((cached) => cached.stripId === stripId) ?? {
      stripId,
      value: generate(key),
    };
    entries = [entry, ...entries.filter((cached) => cached !== entry)].slice(0, 2);
    return entry.value;
  };
}

export function usePrefetch(getCachedValue: Generate<unknown>, key: StripKey | null): void {
  useEffect(() => {
    if (!key) return;
    const timeoutId = setTimeout(() => getCachedValue(key), PREFETCH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [getCachedValue, key]);
}
