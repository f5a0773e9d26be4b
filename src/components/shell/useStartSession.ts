import { router } from 'expo-router';

import { useAppStore } from '@/state/appStoreContext';
import type { StartOptions } from '@/state/appStoreState';

export type NavigationMethod = 'navigate' | 'replace';

/**
 * Returns a function that starts a session and opens its screen. With "replace", Back from the
 * session skips the screen that started it.
 */
export function useStartSession(
  navigationMethod: NavigationMethod = 'navigate',
): (options: StartOptions) => void {
  const startSession = useAppStore((state) => state.startSession);
  return (options) => {
    const sessionId = startSession(options);
    if (sessionId !== null) router[navigationMethod](`/session/${sessionId}`);
  };
}
