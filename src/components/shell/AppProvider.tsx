import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { ColorSchemeProvider } from '@/design/ColorSchemeProvider';
import { useAreFontsSettled } from '@/design/useAreFontsSettled';
import type { AppDependencies } from '@/state/appDependencies';
import { AppStoreContext } from '@/state/appStoreContext';
import type { AppStore } from '@/state/appStoreState';
import { createAppStore } from '@/state/createAppStore';

const CLOCK_REFRESH_INTERVAL_MS = 1000;

/** Loads the store, keeps its date and deadlines current, and saves it on backgrounding. */
function useStoreLifecycle(store: AppStore): void {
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

interface AppProviderProps {
  readonly dependencies: AppDependencies;
  readonly children: ReactNode;
}

/** Creates the store from the entry point's dependencies, and renders children once it has loaded. */
export function AppProvider({ dependencies, children }: AppProviderProps): ReactElement | null {
  const [store] = useState(() => createAppStore(dependencies));
  useStoreLifecycle(store);
  const isStateLoaded = useStore(store, (state) => state.isLoaded);
  const themeSetting = useStore(store, (state) => state.profile.theme);
  const isReady = useAreFontsSettled() && isStateLoaded;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppStoreContext value={store}>
      <ColorSchemeProvider setting={themeSetting}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </ColorSchemeProvider>
    </AppStoreContext>
  );
}
