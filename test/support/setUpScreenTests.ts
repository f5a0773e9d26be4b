import 'expo-router/testing-library';

import { DURATION_MS } from '@/design/metrics';

// The import above swaps in Reanimated's partial mock, whose shared values reset on every render.
jest.dontMock('react-native-reanimated');
jest.requireActual('react-native-reanimated').setUpTests();

beforeEach(() => {
  // The first press of a test must not form a double tap with the last press of the one before.
  jest.useFakeTimers({ now: Date.now() + DURATION_MS.doubleTap });
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});
