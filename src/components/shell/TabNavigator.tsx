import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { PillTabBar, TAB_ROUTES } from './PillTabBar';

/** Between one tab and the next, so that no single commit holds up a tap for long. */
const PRELOAD_INTERVAL_MS = 300;

interface PreloadedTabProps {
  readonly routeName: string;
  readonly canPreload: boolean;
  readonly children: ReactNode;
}

/** The navigator's own preloading renders synchronously, whereas a transition yields to a tap. */
function PreloadedTab({ routeName, canPreload, children }: PreloadedTabProps): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);
  if (useIsFocused() && !isLoaded) setIsLoaded(true);

  useEffect(() => {
    if (isLoaded || !canPreload) return;
    const tabNumber = TAB_ROUTES.findIndex(({ name }) => name === routeName) + 1;
    const preloadTab = (): void => startTransition(() => setIsLoaded(true));
    const timeoutId = setTimeout(preloadTab, tabNumber * PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoaded, canPreload, routeName]);

  return isLoaded && children;
}

export function TabNavigator(): ReactElement {
  const isFocused = useIsFocused();
  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ route, children }) => (
        <PreloadedTab routeName={route.name} canPreload={isFocused}>
          {children}
        </PreloadedTab>
      )}
      tabBar={(props) => <PillTabBar {...props} />}
    >
      {TAB_ROUTES.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
