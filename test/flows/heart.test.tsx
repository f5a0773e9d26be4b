import { fireEvent, screen } from '@testing-library/react-native';

import { HeartViewer } from '@/components/heart/HeartViewer';
import { generateStrip } from '@/ecg/generateStrip';
import { getStripId } from '@/ecg/strip';
import { getMidpointMs } from '@/ecg/waveSpan';
import { changeAppState } from '@test/support/changeAppState';
import { advanceTimers } from '@test/support/launchApp';
import {
  dragHorizontally,
  getSlider,
  launchOnPhone,
  readScrollMs,
  startQuizOnPhone,
  tapPaper,
} from '@test/support/stripActions';
import { answerStrip, pressButton, pressControl } from '@test/support/userActions';

const MS_PER_PT = 8;
const FRAMES_MS = 100;
const SINUS_URL = '/heart/normalSinus?seed=1&durationS=6&level=textbook';
const SINUS_STRIP = generateStrip({
  rhythmId: 'normalSinus',
  seed: 1,
  durationS: 6,
  level: 'textbook',
});

function readCursorMs() {
  return getSlider('Cursor').props['aria-valuenow'];
}

function readHeading() {
  return getSlider('Cursor').props['aria-valuetext'].split('.')[0];
}

async function adjustCursor(actionName: 'increment' | 'decrement') {
  fireEvent(getSlider('Cursor'), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTimers(FRAMES_MS);
}

// Reanimated unregisters a frame callback on a timer, and one left active stalls the next test's.
afterEach(() => advanceTimers(FRAMES_MS));

describe('the heart on a rhythm page', () => {
  test('opens on the block, and shows where it is', async () => {
    await launchOnPhone({ url: '/rhythm/mobitzI' });
    expect(screen.getByText('Blocked at the AV node')).toBeOnTheScreen();
    expect(screen.getByTestId('block-avNode')).toHaveAnimatedStyle({ opacity: 1 });
  });

  test('hides the block once the cursor leaves it', async () => {
    await launchOnPhone({ url: '/rhythm/mobitzI' });
    await adjustCursor('decrement');
    expect(screen.getByText('The sinus node fires')).toBeOnTheScreen();
    expect(screen.getByTestId('block-avNode')).toHaveAnimatedStyle({ opacity: 0 });
  });

  test('opens a new example on its own block, paused', async () => {
    await launchOnPhone({ url: '/rhythm/mobitzII' });
    await adjustCursor('increment');
    await pressButton('Play slowly');
    await pressButton('New example');
    await advanceTimers(3000);
    expect(readHeading()).toBe('Blocked below the AV node');
  });
});

describe('the cursor', () => {
  test('steps through a beat for a screen reader', async () => {
    await launchOnPhone({ url: SINUS_URL });
    const headings = [];
    while (headings.length < 7) {
      headings.push(readHeading());
      await adjustCursor('increment');
    }
    expect(headings).toEqual([
      'The sinus node fires',
      'Through the AV node',
      'The ventricles depolarise',
      'The ventricles contract',
      'The ventricles repolarise',
      'Electrically quiet',
      'The sinus node fires',
    ]);
  });

  test('follows a drag from a P wave to its T wave', async () => {
    await launchOnPhone({ url: SINUS_URL });
    const { tWave } = SINUS_STRIP.beats.find(({ peakMs }) => peakMs > readCursorMs());
    const distance = (getMidpointMs(tWave) - readCursorMs()) / MS_PER_PT;
    await dragHorizontally('strip-cursor', 100, 100 + distance);
    expect(screen.getByText('The ventricles repolarise')).toBeOnTheScreen();
  });

  test('jumps to a tapped QRS', async () => {
    await launchOnPhone({ url: SINUS_URL });
    await tapPaper((SINUS_STRIP.beats[2].peakMs - (await readScrollMs())) / MS_PER_PT);
    expect(screen.getByText('The ventricles depolarise')).toBeOnTheScreen();
  });

  test('stays in view when the paper scrolls', async () => {
    await launchOnPhone({ url: SINUS_URL });
    await dragHorizontally('strip-overview', 100, 390);
    await adjustCursor('increment');
    expect(readCursorMs()).toBeGreaterThan(2880);
  });
});

describe('Play slowly', () => {
  test('reaches the QRS after ten times the PR', async () => {
    await launchOnPhone({ url: SINUS_URL });
    await pressButton('Play slowly');
    await advanceTimers(10 * SINUS_STRIP.prMs);
    expect(readHeading()).toBe('The ventricles depolarise');
  });

  test('stops at the end of the strip, and then starts again from its beginning', async () => {
    await launchOnPhone({ url: SINUS_URL });
    await dragHorizontally('strip-overview', 100, 390);
    await tapPaper(385);
    await pressButton('Play slowly');
    await advanceTimers(1000);
    await pressButton('Play slowly');
    expect(await readScrollMs()).toBe(0);
    expect(readCursorMs()).toBeLessThan(400);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test.each([
    ['Pause is pressed', () => pressButton('Pause')],
    ['the app is left', () => changeAppState('background')],
    ['the cursor is dragged', () => dragHorizontally('strip-cursor', 100, 120)],
    [
      'the calipers are used',
      async () => {
        await pressControl('switch', 'Calipers');
        await pressControl('switch', 'Calipers');
      },
    ],
    [
      'a sheet covers it',
      async () => {
        await pressButton('Monitor');
        await pressButton('Close');
      },
    ],
    [
      'another screen covers it',
      async () => {
        await pressButton(/^Sinus bradycardia/);
        await pressButton('Back');
      },
    ],
  ])('stops when %s', async (_, interrupt) => {
    await launchOnPhone({ url: '/rhythm/junctional' });
    const openingMs = readCursorMs();
    await pressButton('Play slowly');
    await advanceTimers(700);
    await interrupt();
    await advanceTimers(FRAMES_MS);
    const pausedMs = readCursorMs();
    await advanceTimers(3000);
    expect(pausedMs).toBeGreaterThan(openingMs);
    expect(readCursorMs()).toBe(pausedMs);
    expect(screen.getByRole('button', { name: 'Play slowly' })).toBeOnTheScreen();
  });
});

describe('the link from an explanation', () => {
  async function missFirstStrip() {
    const app = await startQuizOnPhone();
    const { stripKey } = await app.readQuestion();
    await answerStrip(app, false);
    return stripKey;
  }

  test('opens the strip just missed', async () => {
    const stripKey = await missFirstStrip();
    await pressButton(/^See it in the heart/);
    expect(getStripId(screen.UNSAFE_getByType(HeartViewer).props.strip)).toBe(getStripId(stripKey));
  });

  test('returns by Back to the same explanation', async () => {
    await missFirstStrip();
    const verdict = screen.getByText(/You chose/).props.children;
    await pressButton(/^See it in the heart/);
    await pressButton('Back');
    expect(screen.getByText(verdict)).toBeOnTheScreen();
  });
});

test.each([
  '/heart/brugada?seed=1&durationS=6&level=ward',
  '/heart/svt?seed=-1&durationS=6&level=ward',
  '/heart/svt',
])('%s is not found', async (url) => {
  await launchOnPhone({ url });
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
