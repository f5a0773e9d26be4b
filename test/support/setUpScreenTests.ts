import 'expo-router/testing-library';

// The import above swaps in Reanimated's partial mock, whose shared values reset on every render.
jest.dontMock('react-native-reanimated');
jest.requireActual('react-native-reanimated').setUpTests();

beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});
