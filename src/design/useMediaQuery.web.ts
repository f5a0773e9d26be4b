import { useState, useSyncExternalStore } from 'react';

/** Each caller has its own list, since Chromium drops a change event if `matches` is read first. */
export function useMediaQuery(query: string): boolean {
  const [queryList] = useState(() => window.matchMedia(query));
  function subscribeToQuery(onChange: () => void): () => void {
    queryList.addEventListener('change', onChange);
    return () => queryList.removeEventListener('change', onChange);
  }
  return useSyncExternalStore(subscribeToQuery, () => queryList.matches);
}
