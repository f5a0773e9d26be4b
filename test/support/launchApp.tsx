import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProvider } from '@/components/shell/AppProvider';
import {
  createStandInDependencies,
  type StandInDependencies,
} from '@test/standIns/standInDependencies';
import { launchStore } from '@test/standIns/storeDriver';

import { readQuestionAtUrl, readSessionAtUrl } from './savedSessions';

interface LaunchOptions extends Partial<StandInDependencies> {
  readonly url?: string;
  /** Leaves the disclaimer unaccepted. */
  readonly isFirstLaunch?: boolean;
}

export type TestApp = Awaited<ReturnType<typeof renderRoutes>>;

/** Runs due timers and pending promises. The app's wall clock does not move. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderRoutes(dependencies: StandInDependencies, url: string) {
  const { getPathname } = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProvider dependencies={dependencies}>{children}</AppProvider>,
  });
  await advanceTimers(0);
  const { storage, clock } = dependencies;
  return {
    ...dependencies,
    getPathname,
    readSession: () => readSessionAtUrl(storage, getPathname()),
    readQuestion: () => readQuestionAtUrl(storage, getPathname()),
    /** Moves the wall clock, then runs the timers that poll it. */
    async advanceClock(durationMs: number) {
      clock.advanceBy(durationMs);
      await advanceTimers(1000);
    },
    /** Kills the app, and launches it `afterMs` later on the same storage. */
    async relaunch({ url = '/', afterMs = 0 } = {}) {
      screen.unmount();
      clock.advanceBy(afterMs);
      await renderRoutes(dependencies, url);
    },
  };
}

/** Renders the real routes over stand-ins, under Jest's fake timers. */
export async function launchApp({ url = '/', isFirstLaunch, ...overrides }: LaunchOptions = {}) {
  const dependencies = createStandInDependencies(overrides);
  if (!isFirstLaunch) {
    const { getState } = await launchStore(dependencies);
    getState().acceptDisclaimer();
    await getState().flushWrites();
  }
  return renderRoutes(dependencies, url);
}
