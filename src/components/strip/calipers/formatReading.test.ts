import { createInitialSpan } from './caliperSpan';
import { formatReading } from './formatReading';

const createSpan = (fromMs, toMs) => ({ fromMs, toMs, activePart: 'bar' });

test.each([
  [40, '40 ms · 1 small box'],
  [170, '170 ms · 4.25 small boxes'],
  [270, '270 ms · 6.75 small boxes · 222 bpm'],
  [800, '800 ms · 20 small boxes · 75 bpm'],
  [3000, '3000 ms · 75 small boxes · 20 bpm'],
  [6000, '6000 ms · 150 small boxes'],
])('formats %i ms', (spanMs, expected) => {
  expect(formatReading(createSpan(0, spanMs), false)).toBe(expected);
});

test('omits a hidden rate', () => {
  expect(formatReading(createSpan(200, 1000), true)).toBe('800 ms · 20 small boxes');
});

test('shows a hint until the calipers are moved', () => {
  expect(formatReading(createInitialSpan(1500), false)).toBe('Drag across the strip to measure');
});
