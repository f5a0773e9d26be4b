import {
  formatInterval,
  formatIntervals,
  formatIntervalValue,
  formatLimits,
  formatSpokenInterval,
} from './formatInterval';

const DURATIONS_MS = Array.from({ length: 3000 }, (_, durationMs) => durationMs);

const readBackMs = (durationMs) => Math.round(1000 * Number(formatIntervalValue(durationMs, 's')));

test.each([
  [160, 'ms', '160 ms'],
  [159.6, 'ms', '160 ms'],
  [160, 's', '0.16 s'],
  [200, 's', '0.20 s'],
  [1005, 's', '1.01 s'],
  [204, 's', '0.21 s'],
  [117, 's', '0.11 s'],
] as const)('%d in %s is "%s"', (durationMs, unit, expected) => {
  expect(formatInterval(durationMs, unit)).toBe(expected);
});

test.each([
  ['under 120 ms', (durationMs) => durationMs < 120],
  ['over 200 ms', (durationMs) => durationMs > 200],
])('a figure in seconds is %s exactly when its interval is', (_, isBeyondLimit) => {
  expect(DURATIONS_MS.map(readBackMs).map(isBeyondLimit)).toEqual(DURATIONS_MS.map(isBeyondLimit));
});

test('a figure in seconds is within a hundredth of its interval', () => {
  const errorsMs = DURATIONS_MS.map((durationMs) => Math.abs(readBackMs(durationMs) - durationMs));
  expect(Math.max(...errorsMs)).toBeLessThan(10);
});

test('a screen reader gets the unit in full', () => {
  expect(formatSpokenInterval(160, 's')).toBe('0.16 seconds');
});

test('a list names its unit once', () => {
  expect(formatIntervals([160, 240, 280], ' › ', 's')).toBe('0.16 › 0.24 › 0.28 s');
});

test.each([
  ['ms', '120–200 ms (0.12–0.20 s)'],
  ['s', '0.12–0.20 s (120–200 ms)'],
] as const)('limits come in both units, with %s first', (unit, expected) => {
  expect(formatLimits([120, 200], unit)).toBe(expected);
});
