import { useSyncExternalStore } from 'react';

const reducedTransparencyQuery = window.matchMedia('(prefers-reduced-transparency: reduce)');

function subscribeToQuery(onChange: () => void): () => void {
  reducedTransparencyQuery.addEventListener('change', onChange);
  return () => reducedTransparencyQuery.removeEventListener('change', onChange);
}

export function useIsTranslucencyAllowed(): boolean {
  return useSyncExternalStore(subscribeToQuery, () => !reducedTransparencyQuery.matches);
}
