import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { AppStore } from '@/state/appStoreState';

const CLOCK_REFRESH_INTERVAL_MS = 1000;

/** Loads the store, keeps its date and deadlines current, and saves it on backgrounding. */
export function useStoreLifecycle(store: AppStore): void {
  useEffect(() => {
    const { loadState, refreshClock, refreshTimeZone, flushWrites, saveAutomaticCopy } =
      store.getState();
    void loadState();
    const intervalId = setInterval(refreshClock, CLOCK_REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshTimeZone();
      else void flushWrites().then(saveAutomaticCopy);
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [store]);
}
