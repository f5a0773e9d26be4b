import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { ColorSchemeProvider } from '@/design/ColorSchemeProvider';
import { useAreFontsSettled } from '@/design/useAreFontsSettled';
import type { AppDependencies } from '@/state/appDependencies';
import { AppStoreContext } from '@/state/appStoreContext';
import { createAppStore } from '@/state/createAppStore';

import { useStoreLifecycle } from './useStoreLifecycle';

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
