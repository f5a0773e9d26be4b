import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { DURATION_MS } from '@/design/metrics';

import { advanceTimers, launchApp } from './launchApp';
import { findShownElement } from './screenQueries';
import { pressButton } from './userActions';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** On this phone a millimeter is 5 pt, so a large box is 25 pt and a point is 8 ms. */
export function setPhoneWindow() {
  Dimensions.set({ window: PHONE, screen: PHONE });
}

export function launchOnPhone(options?) {
  setPhoneWindow();
  return launchApp(options);
}

export async function startQuizOnPhone() {
  const app = await launchOnPhone();
  await pressButton('Start quiz');
  return app;
}

function getGesture(testId: string) {
  const findGesture = ({ props }) =>
    props.gesture?.toGestureArray().find(({ config }) => config.testId === testId);
  return findGesture(findShownElement(findGesture));
}

export async function dragHorizontally(gestureTestId: string, fromX: number, toX: number) {
  act(() =>
    fireGestureHandler(getGesture(gestureTestId), [
      { state: State.BEGAN, x: fromX, absoluteX: fromX },
      { state: State.ACTIVE, x: fromX, absoluteX: fromX, translationX: 0 },
      { state: State.ACTIVE, x: toX, absoluteX: toX, translationX: toX - fromX },
      { state: State.END, x: toX, absoluteX: toX, velocityX: 0 },
    ]),
  );
  await advanceTimers(DURATION_MS.slow);
}

export async function tapPaper(x: number) {
  act(() => fireGestureHandler(getGesture('strip-tap'), [{ state: State.ACTIVE, x }]));
  await advanceTimers(DURATION_MS.slow);
}

export function getSlider(name: string) {
  return screen.getByRole('adjustable', { name });
}

/** The strip time at the paper's left edge, once scrolling has settled. */
export async function readScrollMs() {
  await advanceTimers(2 * DURATION_MS.slow);
  return getSlider('Position on the strip').props['aria-valuenow'];
}
