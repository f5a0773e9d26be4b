import { act, renderHook, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';

import { advanceTimers } from '@test/support/launchApp';
import { launchOnPhone } from '@test/support/stripActions';
import { pressControl } from '@test/support/userActions';

import { findWorklets } from './findWorklets';
import { connectLibrary, copyToUi, executedWorkletHashes } from './uiRuntime';

// expo-router's testing library has already cached its own mock, so its exports are replaced.
jest.mock('react-native-reanimated');
Object.assign(
  jest.requireMock('react-native-reanimated'),
  connectLibrary(jest.requireActual('react-native-reanimated')),
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('./uiRuntime').connectLibrary(jest.requireActual('react-native-worklets')),
);

const HOLD_MS = 500;

async function fireHandlers(gesture, handlerNames, x) {
  const event = { x, y: 50, absoluteX: x, translationX: x, changeX: x, velocityX: 500 };
  for (const name of handlerNames) {
    act(() => void copyToUi(gesture.handlers[name], name)?.(event, true));
  }
  await advanceTimers(HOLD_MS);
}

/** Takes every mounted gesture through a drag to the right edge, a hold and a release. */
async function performEveryGesture() {
  const detectors = screen.UNSAFE_queryAllByType(GestureDetector);
  for (const gesture of detectors.flatMap(({ props }) => props.gesture.toGestureArray())) {
    await fireHandlers(gesture, ['onBegin', 'onStart'], 300);
    await fireHandlers(gesture, ['onUpdate'], 389);
    await fireHandlers(gesture, ['onChange', 'onEnd', 'onFinalize'], 389);
  }
}

/** Between them, these reach every worklet. Add a scene for a worklet that none of them reaches. */
const SCENES = [
  async function tapWave() {
    await launchOnPhone({ url: '/basics/waves' });
    await pressControl('button', 'Try it');
  },
  async function watchMonitorToEnd() {
    await launchOnPhone({ url: '/start/monitor' });
    await pressControl('button', 'Start watching');
    await advanceTimers(22_000);
  },
  async function measureStrip() {
    await launchOnPhone({ url: '/rhythm/mobitzI' });
    for (const toolName of ['Calipers', 'March', 'Zoom 2×']) await pressControl('switch', toolName);
  },
  async function playHeart() {
    await launchOnPhone({ url: '/rhythm/atrialFibrillation' });
    await pressControl('button', 'Play slowly');
    await advanceTimers(HOLD_MS);
  },
  async function measureInSeconds() {
    const app = await launchOnPhone({ url: '/settings' });
    await pressControl('radio', /^Seconds/i);
    await app.relaunch({ url: '/rhythm/mobitzI' });
    await pressControl('switch', 'Calipers');
  },
];

test('every worklet in src runs in a separate runtime', async () => {
  for (const openScene of SCENES) {
    await openScene();
    await performEveryGesture();
    screen.unmount();
  }
  const worklets = findWorklets();
  expect(worklets).not.toHaveLength(0);
  expect(worklets.filter(({ hash }) => !executedWorkletHashes.has(hash))).toEqual([]);
});

function getOpacity() {
  return 1;
}

function useStyleFromNonWorklet() {
  return useAnimatedStyle(() => ({ opacity: getOpacity() }));
}

function useStyleFromInlineCallback(values) {
  return useAnimatedStyle(() => ({ opacity: values.find((value) => value > 0) }));
}

test('React Compiler leaves a callback inside its worklet', () => {
  expect(() => renderHook(() => useStyleFromInlineCallback([1]))).not.toThrow();
});

describe('the separate runtime rejects', () => {
  test('a call to a function that is not a worklet', () => {
    expect(() => renderHook(useStyleFromNonWorklet)).toThrow(/getOpacity is not a worklet/);
  });

  test('a call to a method of a captured object', () => {
    const theme = { getOpacity };
    const readOpacity = () => {
      'worklet';
      return theme.getOpacity();
    };
    expect(readOpacity()).toBe(1);
    expect(copyToUi(readOpacity)).toThrow(/theme.getOpacity is not a worklet/);
  });

  test('a global that the UI thread lacks', () => {
    const copyValue = () => {
      'worklet';
      return structuredClone(1);
    };
    expect(copyToUi(copyValue)).toThrow(/structuredClone is not/);
  });
});
