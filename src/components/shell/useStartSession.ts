import { router, type Href } from 'expo-router';
import { useContext } from 'react';

import type { ModeId } from '@/quiz/modes';
import type { StartOptions } from '@/state/appStoreState';

import { LaunchContext, type NavigationMethod } from './SessionLauncher';

export type { NavigationMethod };

/**
 * Returns a function that starts a session and opens its screen. With "replace", Back from the
 * session skips the screen that started it.
 */
export function useStartSession(
  navigationMethod: NavigationMethod = 'navigate',
): (options: StartOptions) => void {
  const launchSession = useContext(LaunchContext);
  if (!launchSession) throw new Error('useStartSession requires a SessionLauncher');
  return (options) => launchSession({ options, navigationMethod });
}

/** Null for a mode that begins at once. A timed mode has one, so no clock starts unannounced. */
const START_SCREENS: Readonly<Record<ModeId, Href | null>> = {
  rhythm: null,
  speed: '/start/speed',
  monitor: '/start/monitor',
  rate: '/start/rate',
  interval: null,
  abg: '/start/abg',
  mock: '/start/mock',
  daily: null,
  weak: null,
  review: null,
  dueReview: null,
};

/** Returns a function that opens a mode's start screen or, if it has none, starts a session. */
export function useOpenMode(
  navigationMethod: NavigationMethod = 'navigate',
): (mode: ModeId) => void {
  const startSession = useStartSession(navigationMethod);
  return (mode) => {
    const startScreen = START_SCREENS[mode];
    if (startScreen) router[navigationMethod](startScreen);
    else startSession({ mode });
  };
}
