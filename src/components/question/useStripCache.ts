import { useEffect, useState } from 'react';

import { getStripId, type StripKey } from '@/ecg/strip';

/** After the displayed strip has been painted, and before the learner starts to drag it. */
const PREPARE_DELAY_MS = 100;

type Generate<Value> = (key: StripKey) => Value;

function createCache<Value>(generate: Generate<Value>): Generate<Value> {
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

/** Returns a `generate` that retains its two latest results, and prepares that of `nextKey`. */
export function useStripCache<Value>(
  generate: Generate<Value>,
  nextKey: StripKey | null,
): Generate<Value> {
  const [getValue] = useState(() => createCache(generate));
  useEffect(() => {
    if (!nextKey) return;
    const timeoutId = setTimeout(() => getValue(nextKey), PREPARE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [getValue, nextKey]);
  return getValue;
}
