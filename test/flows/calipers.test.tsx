import { fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { generateStrip } from '@/ecg/generateStrip';
import { advanceTimers } from '@test/support/launchApp';
import {
  dragHorizontally,
  getSlider,
  launchOnPhone,
  readScrollMs,
  startQuizOnPhone,
} from '@test/support/stripActions';
import { answerStrips, pressButton, pressControl } from '@test/support/userActions';

const LARGE_BOX = 25;
const MS_PER_PT = 8;

async function startMeasuring() {
  const app = await startQuizOnPhone();
  await pressControl('switch', 'Calipers');
  return app;
}

function dragCalipers(fromX, toX, target = 'paper') {
  return dragHorizontally(`caliper-${target}`, fromX, toX);
}

function expectReading(text) {
  expect(screen.getByLabelText('Caliper reading')).toHaveAnimatedProps({ text });
}

/** As on iOS and Android, the pan's state follows whichever offset a straight swipe passes first. */
function isPanActivated(gestureTestId, angleDegrees) {
  const { activeOffsetXEnd, failOffsetYEnd } = getByGestureTestId(gestureTestId).config;
  return activeOffsetXEnd * Math.tan((angleDegrees * Math.PI) / 180) < failOffsetYEnd;
}

function getLegTimesMs() {
  return ['Left caliper leg', 'Right caliper leg'].map(
    (name) => getSlider(name).props['aria-valuenow'],
  );
}

test('Acceptance check 11: Calipers', async () => {
  await startMeasuring();
  await dragCalipers(43, 43 + 5 * LARGE_BOX);
  expectReading('1000 ms · 25 small boxes');
});

test('five zoomed large boxes read 1000 ms', async () => {
  await startMeasuring();
  await pressControl('switch', 'Zoom 2×');
  await dragCalipers(300, 300 - 5 * 2 * LARGE_BOX);
  expectReading('1000 ms · 25 small boxes');
});

test('zoom centers the measured span', async () => {
  await startMeasuring();
  await dragCalipers(300, 325);
  await pressControl('switch', 'Zoom 2×');
  const zoomedVisibleMs = 1560;
  expect((await readScrollMs()) + zoomedVisibleMs / 2).toBe(2500);
});

test('the legs land under the pointer on a scrolled strip', async () => {
  await startQuizOnPhone();
  await dragHorizontally('strip-scroll', 300, 50);
  await pressControl('switch', 'Calipers');
  await dragCalipers(100, 200);
  expect(getLegTimesMs()).toEqual([2800, 3600]);
});

test('dragging a handle moves its leg alone', async () => {
  await startMeasuring();
  await dragCalipers(100, 200);
  await dragCalipers(90, 65, 'leftLeg');
  expect(getLegTimesMs()).toEqual([600, 1600]);
});

test('dragging the bar carries the span', async () => {
  await startMeasuring();
  await dragCalipers(100, 200);
  await dragCalipers(150, 250, 'bar');
  expect(getLegTimesMs()).toEqual([1600, 2400]);
});

test('a nudge moves the last dragged leg by a quarter of a small box', async () => {
  await startMeasuring();
  await dragCalipers(120, 100);
  await pressButton('Nudge left');
  expect(getLegTimesMs()).toEqual([790, 960]);
  expectReading('170 ms · 4.25 small boxes');
});

test('a screen reader adjusts a leg and hears the reading', async () => {
  await startMeasuring();
  await dragCalipers(100, 120);
  fireEvent(getSlider('Left caliper leg'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTimers(0);
  expect(getSlider('Left caliper leg')).toHaveAccessibilityValue({
    text: '150 milliseconds · 3.75 small boxes, at 0.81 seconds',
  });
});

test('a drag on the paper that starts beside a leg is a new measurement', async () => {
  await startMeasuring();
  await dragCalipers(100, 135);
  await dragCalipers(140, 227.5);
  expectReading('700 ms · 17.5 small boxes');
});

test('a measurement returns when the calipers are switched on again', async () => {
  await startMeasuring();
  await dragCalipers(100, 200);
  await pressControl('switch', 'Calipers');
  await pressControl('switch', 'Calipers');
  expectReading('800 ms · 20 small boxes');
});

describe('March', () => {
  function listLineXs() {
    return screen
      .getAllByTestId('march-line')
      .map((line) => getAnimatedStyle(line))
      .filter(({ opacity }) => opacity === 1)
      .map(({ transform }) => transform[0].translateX);
  }

  async function startMarching(fromX, toX) {
    await startMeasuring();
    await dragCalipers(fromX, toX);
    await pressControl('switch', 'March');
  }

  test('repeats the exact span to the end of the strip', async () => {
    await startMarching(160, 310.5);
    expect(listLineXs()).toEqual([9.5]);
    await dragHorizontally('strip-overview', 100, 390);
    expect(listLineXs()).toEqual([461, 611.5, 762]);
  });

  test('fits the span to a dragged line', async () => {
    await startMarching(50, 100);
    await dragCalipers(302, 312, 'marchLine');
    expect(getLegTimesMs()).toEqual([400, 816]);
    expect(listLineXs()).toContain(310);
  });

  test('animates only the lines that the close-up can show', async () => {
    await startMarching(100, 200);
    expect(screen.getAllByTestId('march-line')).toHaveLength(5);
  });
});

describe.each(['caliper-paper', 'strip-scroll', 'strip-overview'])('the %s pan', (testId) => {
  test.each([
    [20, true],
    [60, false],
    [80, false],
  ])('at %i degrees from the horizontal activates: %s', async (angleDegrees, expected) => {
    await startMeasuring();
    expect(isPanActivated(testId, angleDegrees)).toBe(expected);
  });
});

test('the reading has no rate while a rate question is unanswered', async () => {
  const app = await launchOnPhone();
  await pressButton(/^Rate Drill/);
  await pressButton(/^Large boxes/);
  await pressControl('switch', 'Calipers');
  const { beats } = generateStrip((await app.readQuestion()).stripKey);
  await dragCalipers(beats[0].peakMs / MS_PER_PT, beats[1].peakMs / MS_PER_PT);
  expect(getSlider('Caliper bar')).toHaveAccessibilityValue({ text: /small boxes, at/ });
});

test('the next strip opens at its start, without calipers or zoom', async () => {
  const app = await startMeasuring();
  await pressControl('switch', 'Zoom 2×');
  await answerStrips(app, [true]);
  expect(screen.getByRole('switch', { name: 'Calipers' })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'Zoom 2×' })).not.toBeChecked();
  expect(await readScrollMs()).toBe(0);
});
