import { readdirSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

import { changeAppState } from '@test/support/changeAppState';
import { launchAfterSessions, launchOnSession } from '@test/support/launchAfterSessions';
import { advanceTimers, launchApp } from '@test/support/launchApp';

const ROUTE_PATTERNS = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
  .map((file) => `/${file}`.replace(/\/\(tabs\)|(\/index)?\.tsx$/g, ''))
  .filter(Boolean);

const ROUTE_PARAMS = { answerNumber: 1, lessonId: 'anionGap', rhythmId: 'pvc', topicId: 'paper' };

/** Android's Back button. iOS has none, and its back swipe pops the stack. */
async function goBack() {
  act(() =>
    Platform.OS === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : router.back(),
  );
  await advanceTimers(0);
}

test.each(ROUTE_PATTERNS)('Back from %s returns to Practice', async (pattern) => {
  let sessionId;
  const app = await launchAfterSessions('/', (driver) => {
    sessionId = driver.playSession({ mode: 'rhythm' }, [true, false]);
  });
  const url = pattern.replace(/\[(\w+)\]/g, (_, name) => ({ ...ROUTE_PARAMS, sessionId })[name]);
  act(() => router.navigate(url));
  expect(app.getPathname()).toBe(url);

  await goBack();

  expect(app.getPathname()).toBe('/');
});

describe.each([
  ['speed', '0:28 left'],
  ['mock', '14:28 left'],
])('after one answer and 30 s away, the %s clock', (mode, expected) => {
  let app;
  beforeEach(async () => {
    app = await launchOnSession((driver) => {
      const sessionId = driver.startSession({ mode });
      driver.answerQuestions(sessionId, [true]);
      return sessionId;
    });
  });

  test('has run on in the background', async () => {
    await changeAppState('background');
    await app.advanceClock(30_000);
    await changeAppState('active');

    expect(screen.getByRole('timer')).toHaveAccessibleName(expected);
  });

  test('has run on through a kill', async () => {
    await app.relaunch({ url: app.getPathname(), afterMs: 30_000 });

    expect(screen.getByRole('timer')).toHaveAccessibleName(expected);
  });
});

test('Practice shows the date of a time zone that changed in the background', async () => {
  const app = await launchApp();
  app.clock.setNowMs(Date.UTC(2027, 0, 9, 20));
  app.clock.setTimeZone('Europe/London');
  await changeAppState('active');
  expect(screen.getByText(/Sat 9 Jan/)).toBeVisible();

  await changeAppState('background');
  app.clock.setTimeZone('Australia/Sydney');
  await changeAppState('active');

  expect(screen.getByText(/Sun 10 Jan/)).toBeVisible();
});
