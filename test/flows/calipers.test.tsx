import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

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
const HANDLE_Y = 197;

async function startMeasuring() {
  const app = await startQuizOnPhone();
  await pressControl('switch', 'Calipers');
  return app;
}

function dragCalipers(fromX, toX, y?) {
  return dragHorizontally('calipers', fromX, toX, y);
}

function expectReading(text) {
  expect(screen.getByLabelText('Caliper reading')).toHaveAnimatedProps({ text });
}

function getLegTimesMs() {
  return ['Left caliper leg', 'Right caliper leg'].map(
    (name) => getSlider(name).props['aria-valuenow'],
  );
}

test('Acceptance check 11: Calipers', async () => {
  await startMeasuring();
  await dragCalipers(43, 43 + 5 * LARGE_BOX);
  expectReading('1000 ms · 25 small boxes · 60 bpm');
});

test('five zoomed large boxes read 1000 ms', async () => {
  await startMeasuring();
  await pressControl('switch', 'Zoom 2×');
  await dragCalipers(300, 300 - 5 * 2 * LARGE_BOX);
  expectReading('1000 ms · 25 small boxes · 60 bpm');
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
  await dragCalipers(90, 65, HANDLE_Y);
  expect(getLegTimesMs()).toEqual([600, 1600]);
});

test('dragging the bar carries the span', async () => {
  await startMeasuring();
  await dragCalipers(100, 200);
  await dragCalipers(150, 250, HANDLE_Y);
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
    text: '150 ms · 3.75 small boxes, at 0.81 seconds',
  });
});

test('March repeats the span across the whole strip', async () => {
  await startMeasuring();
  await dragCalipers(160, 310);
  await pressControl('switch', 'March');
  const lineXs = screen
    .getAllByTestId('march-line')
    .map((line) => getAnimatedStyle(line))
    .filter(({ opacity }) => opacity === 1)
    .map(({ transform }) => transform[0].translateX);
  expect(lineXs).toEqual([10, 460, 610]);
});

test('the reading has no rate while a rate question is unanswered', async () => {
  await launchOnPhone();
  await pressButton(/^Rate Drill/);
  await pressButton(/^Large boxes/);
  await pressControl('switch', 'Calipers');
  await dragCalipers(100, 200);
  expectReading('800 ms · 20 small boxes');
});

test('the next strip opens at its start, without calipers or zoom', async () => {
  const app = await startMeasuring();
  await pressControl('switch', 'Zoom 2×');
  await answerStrips(app, [true]);
  expect(screen.getByRole('switch', { name: 'Calipers' })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'Zoom 2×' })).not.toBeChecked();
  expect(await readScrollMs()).toBe(0);
});
