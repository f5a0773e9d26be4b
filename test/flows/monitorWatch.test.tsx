import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { findMonitorTrace } from '@/ecg/monitor/monitorTrace';
import { getStripId } from '@/ecg/strip';
import { createMemoryStorage } from '@test/standIns/memoryStorage';
import { launchStore } from '@test/standIns/storeDriver';
import { changeAppState } from '@test/support/changeAppState';
import { advanceTimers, launchApp } from '@test/support/launchApp';
import { getDisplayedStrip, getFigure } from '@test/support/screenQueries';
import { launchOnPhone } from '@test/support/stripActions';
import { answerStrip, chooseRhythms, pressButton } from '@test/support/userActions';

// expo-router's testing library has already cached its own mock, so its exports are replaced.
jest.mock('react-native-reanimated');
Object.assign(
  jest.requireMock('react-native-reanimated'),
  jest.requireActual('react-native-reanimated'),
  { useReducedMotion: jest.fn() },
);

jest.mock('expo-keep-awake');

/** On the test phone the sweep covers 390 pt at 100 pt a second. */
const PAGE_MS = 3900;

beforeEach(() => {
  useReducedMotion.mockReturnValue(false);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
});

/** Opens a round whose first patient goes into `rhythmId`. */
async function watchPatient(rhythmId = 'asystole') {
  const driver = await launchStore();
  let session;
  do {
    const questionPool = [rhythmId, 'asystole'];
    session = driver.getSession(driver.startSession({ mode: 'monitor', questionPool }));
  } while (session.pendingQuestions[0].stripKey.rhythmId !== rhythmId);
  await driver.getState().flushWrites();
  const app = await launchOnPhone({ ...driver.dependencies, url: `/session/${session.id}` });
  return { app, trace: findMonitorTrace(session.pendingQuestions[0].stripKey) };
}

function listMaskOffsets() {
  return screen
    .getAllByTestId('sweep-mask', { includeHiddenElements: true })
    .map((mask) => getAnimatedStyle(mask).transform[0].translateX);
}

/** How far the first page's mask moves in the next second. */
async function measureSpeedPtPerS() {
  await advanceTimers(100);
  const [startX] = listMaskOffsets();
  await advanceTimers(1000);
  return listMaskOffsets()[0] - startX;
}

describe('the sweep', () => {
  test('starts from the tile on Practice', async () => {
    await launchOnPhone();
    await pressButton(/^Monitor Watch/);
    await pressButton('Start watching');
    expect(await measureSpeedPtPerS()).toBeCloseTo(100, -1);
  });

  test.each([
    ['Pause', () => pressButton('Pause')],
    ['the Learn sheet', () => pressButton('Learn')],
    ['the offer to leave', () => pressButton('It changed').then(() => pressButton('Quit'))],
    ['leaving the app', () => changeAppState('background').then(() => changeAppState('active'))],
  ])('is stopped by %s', async (_name, interrupt) => {
    await watchPatient();
    await interrupt();
    expect(await measureSpeedPtPerS()).toBe(0);
  });

  test('resumes from where it stopped', async () => {
    await watchPatient();
    await advanceTimers(1000);
    await pressButton('Pause');
    await advanceTimers(30_000);
    const [pausedX] = listMaskOffsets();
    await pressButton('Resume');
    // pressButton waits 300 ms.
    expect(listMaskOffsets()[0] - pausedX).toBeCloseTo(30, -1);
  });

  test('keeps the screen awake only while it runs', async () => {
    let lockCount = 0;
    useKeepAwake.mockImplementation(function useCountedLock() {
      useEffect(() => {
        lockCount += 1;
        return () => void (lockCount -= 1);
      }, []);
    });
    await watchPatient();
    expect(lockCount).toBe(1);
    await pressButton('Pause');
    expect(lockCount).toBe(0);
  });

  test('has a heart rate that follows the beats shown', async () => {
    const { trace } = await watchPatient('asystole');
    await advanceTimers(trace.changeMs);
    expect(screen.getByTestId('monitor-rate')).toHaveTextContent(/^[6-9]\d$/);
    await advanceTimers(5000);
    expect(screen.getByTestId('monitor-rate')).toHaveTextContent('0');
  });
});

describe('"It changed"', () => {
  test('before the change is a false alarm, and the trace goes on', async () => {
    await watchPatient();
    await pressButton('It changed');
    expect(screen.getByText('1 false alarm')).toBeVisible();
    expect(await measureSpeedPtPerS()).toBeCloseTo(100, -1);
  });

  test('after the change shows that strip on paper, with calipers', async () => {
    const { trace } = await watchPatient();
    await advanceTimers(trace.changeMs + 100);
    await pressButton('It changed');
    expect(getStripId(getDisplayedStrip())).toBe(getStripId(trace.stripKey));
    expect(screen.getByRole('switch', { name: 'Calipers' })).toBeVisible();
  });

  test('is timed from the change, without the time paused', async () => {
    const { trace } = await watchPatient();
    await advanceTimers(trace.changeMs + 2010);
    await changeAppState('background');
    await advanceTimers(5000);
    await pressButton('It changed');
    expect(screen.getByText('Caught in 2.0 s')).toBeVisible();
  });
});

test.each([
  ['asystole', 'Change not caught'],
  ['normalSinus', 'No change'],
])('%s with no tap is named first, and only then shown as "%s"', async (rhythmId, outcome) => {
  const { app, trace } = await watchPatient(rhythmId);
  await advanceTimers(trace.durationMs + 100);
  expect(screen.getByText('The trace ended. Name the rhythm.')).toBeVisible();
  await answerStrip(app, true);
  expect(screen.getByText(outcome)).toBeVisible();
});

test('the next patient starts by itself, above a list of the earlier ones', async () => {
  const { app, trace } = await watchPatient();
  await advanceTimers(trace.changeMs + 100);
  await pressButton('It changed');
  await answerStrip(app, true);
  await pressButton('Next patient');
  expect(screen.getByText('Asystole')).toBeVisible();
  expect(await measureSpeedPtPerS()).toBeCloseTo(100, -1);
});

test('after a kill the patient is paused at the false alarm', async () => {
  const { app } = await watchPatient();
  await advanceTimers(2000);
  await pressButton('It changed');
  const url = app.getPathname();
  // Copied first, since unmounting saves the position and a kill does not.
  const storage = createMemoryStorage(new Map(app.storage.items));
  screen.unmount();

  await launchApp({ storage, url });

  expect(screen.getByText('1 false alarm')).toBeVisible();
  expect(await measureSpeedPtPerS()).toBe(0);
  expect(390 + listMaskOffsets()[0]).toBeCloseTo(210, -1);
});

test('a pick with no rhythm that can begin on a monitor falls back to the core', async () => {
  const app = await launchOnPhone();
  await chooseRhythms('Normal sinus', /^First-degree/);
  await pressButton(/^Monitor Watch/);
  expect(screen.getByText('This round uses the Core 15 rhythms')).toBeVisible();
  await pressButton('Start watching');
  expect((await app.readSession()).config.questionPool).toHaveLength(15);
});

describe('under reduced motion', () => {
  beforeEach(() => useReducedMotion.mockReturnValue(true));

  test('the trace advances a page at a time', async () => {
    await watchPatient();
    await advanceTimers(PAGE_MS - 100);
    expect(listMaskOffsets().slice(0, 2)).toEqual([0, -390]);
    await advanceTimers(200);
    expect(listMaskOffsets().slice(0, 2)).toEqual([-390, 0]);
  });

  test('a change is timed from the moment that its page appears', async () => {
    const { trace } = await watchPatient();
    await advanceTimers(Math.floor(trace.changeMs / PAGE_MS) * PAGE_MS + 110);
    await changeAppState('background');
    await pressButton('It changed');
    expect(screen.getByText('Caught in 0.1 s')).toBeVisible();
  });
});

test('a screen reader hears each page once', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  const { trace } = await watchPatient('asystole');
  const pageCount = Math.ceil(trace.durationMs / PAGE_MS);
  await advanceTimers(100);
  for (let index = 1; index < pageCount; index += 1) await advanceTimers(PAGE_MS);

  const pages = announce.mock.calls.map(([text]) => text).filter((text) => /^Page/.test(text));
  expect(pages).toHaveLength(pageCount);
  expect(pages[0]).toMatch(/^Page 1: rate \d+, regular, narrow, PR \d+\.$/);
  expect(pages.at(-1)).toBe(`Page ${pageCount}: no QRS.`);
});

describe('after a round', () => {
  let app;
  const PATIENTS = [
    { rhythmId: 'svt', alarmsMs: [1000, 6000], isCorrect: true },
    { rhythmId: 'normalSinus', alarmsMs: [], isCorrect: true },
    { rhythmId: 'asystole', alarmsMs: [7000], isCorrect: true },
    { rhythmId: 'ventricularTachycardia', alarmsMs: [], isCorrect: false },
  ];

  beforeEach(async () => {
    const driver = await launchStore();
    const id = driver.startSession({ mode: 'monitor' });
    const { recordWatchEvent, quitSession, flushWrites } = driver.getState();
    PATIENTS.forEach(({ rhythmId, alarmsMs, isCorrect }, index) => {
      const stripKey = { rhythmId, seed: 1, durationS: 10, level: 'ward' };
      for (const positionMs of alarmsMs) {
        recordWatchEvent(id, index, { type: 'alarm', stripKey, positionMs, changeMs: 5000 });
      }
      recordWatchEvent(id, index, { type: 'end', stripKey });
      driver.answerQuestions(id, [isCorrect]);
    });
    quitSession(id);
    await flushWrites();
    app = await launchApp({ ...driver.dependencies, url: `/session/${id}` });
  });

  test('the summary gives changes caught, time to notice, false alarms and names right', () => {
    const labels = ['Changes caught', 'Average time to notice', 'False alarms', 'Names right'];
    expect(labels.map(getFigure)).toEqual(['2/3', '1.5\u00a0s', '1', '3/4']);
  });

  test('Skills gives the totals', async () => {
    await app.relaunch({ url: '/progress?part=skills' });
    expect(
      screen.getByText(
        'You notice a change in 1.5 s on average. You have raised 1 false alarm in 4 patients.',
      ),
    ).toBeVisible();
  });

  test('the summary lists lethal rhythms first', () => {
    const titles = screen.getAllByText(/^\d\. /).map(({ props }) => props.children);
    expect(titles.map((title) => title[0])).toEqual(['3', '4', '1', '2']);
  });
});

/** On a phone a write reaches the UI thread later, whereas under Jest it applies at once. */
function deferSharedValueWrites() {
  const reanimated = jest.requireMock('react-native-reanimated');
  const { useSharedValue } = reanimated;
  return jest.spyOn(reanimated, 'useSharedValue').mockImplementation(function useDeferred(initial) {
    const sharedValue = useSharedValue(initial);
    useEffect(() => {
      const { set } = Object.getOwnPropertyDescriptor(sharedValue, 'value');
      Object.defineProperty(sharedValue, 'value', { set: (value) => setTimeout(set, 0, value) });
    }, [sharedValue]);
    return sharedValue;
  });
}

describe('on a rhythm page', () => {
  let sharedValueSpy;

  beforeEach(async () => {
    sharedValueSpy = deferSharedValueWrites();
    await launchOnPhone({ url: '/rhythm/firstDegreeBlock' });
    await pressButton('Monitor');
  });

  afterEach(() => sharedValueSpy.mockRestore());

  test('the example plays as a sweep', async () => {
    expect(await measureSpeedPtPerS()).toBeCloseTo(100, -1);
  });

  test('an example that has ended can be played again', async () => {
    await advanceTimers(10_000);
    await pressButton('Play again');
    expect(await measureSpeedPtPerS()).toBeCloseTo(100, -1);
  });
});
