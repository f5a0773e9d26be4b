import { getToleranceRange, isRateCorrect } from './rateMarking';

function createRegularStrip(rateBpm, durationS = 6) {
  const beats = [];
  for (let peakMs = 100; peakMs < durationS * 1000; peakMs += 60_000 / rateBpm) {
    beats.push({ peakMs });
  }
  return { rateBpm, beats };
}

test.each([
  [75, 68, 82],
  [150, 135, 165],
  [40, 35, 45],
  [0, 0, 0],
])('the tolerance at %i bpm is %i to %i', (rateBpm, minBpm, maxBpm) => {
  expect(getToleranceRange(rateBpm)).toEqual({ minBpm, maxBpm });
});

test.each([
  [67, false],
  [68, true],
  [82, true],
  [83, false],
])('marks %i at 75 bpm as %s', (enteredBpm, expected) => {
  expect(isRateCorrect(createRegularStrip(75), 'largeBoxes', enteredBpm)).toBe(expected);
});

test.each([6, 10])('a perfect six-second count passes outside the tolerance at %i s', (seconds) => {
  expect(isRateCorrect(createRegularStrip(42, seconds), 'sixSecond', 50)).toBe(true);
});

test('the six-second count does not pass by the large-box method', () => {
  expect(isRateCorrect(createRegularStrip(42), 'largeBoxes', 50)).toBe(false);
});
