import * as fc from 'fast-check';

import { expectWithin } from '@test/strips/stripAssertions';

import { addCurve } from './curve';

const PEAK = [
  { timeMs: 8, mv: 0 },
  { timeMs: 16, mv: 1 },
  { timeMs: 24, mv: 0 },
];

test('adds to the samples within its span only', () => {
  const samples = new Float32Array(9).fill(1);
  addCurve(samples, PEAK);
  expect([...samples]).toEqual([1, 1, 1, 1.5, 2, 1.5, 1, 1, 1]);
});

test('draws the visible part of a curve that crosses both edges', () => {
  const samples = new Float32Array(2);
  addCurve(
    samples,
    PEAK.map(({ timeMs, mv }) => ({ timeMs: timeMs - 12, mv })),
  );
  expect([...samples]).toEqual([0.5, 1]);
});

test('never overshoots its knots', () => {
  const knot = fc.record({
    timeMs: fc.integer({ min: -50, max: 450 }),
    mv: fc.float({ min: -1, max: 1, noNaN: true }),
  });
  const knots = fc.uniqueArray(knot, { selector: ({ timeMs }) => timeMs });
  const property = fc.property(knots, (curve) => {
    const samples = new Float32Array(100);
    addCurve(
      samples,
      [...curve].sort((a, b) => a.timeMs - b.timeMs),
    );
    expectWithin([...samples], -1, 1);
  });
  fc.assert(property, { seed: 1 });
});

test('startMs sets the time of the first sample', () => {
  const samples = new Float32Array(3);
  addCurve(samples, PEAK, 12);
  expect([...samples]).toEqual([0.5, 1, 0.5]);
});
