import * as fc from 'fast-check';

import {
  CALIPER_PARTS,
  fitMarchLine,
  getMarchTimeMs,
  getSpanFocusMs,
  movePart,
} from './caliperSpan';

const createSpan = (fromMs, toMs, activePart = 'rightLeg') => ({ fromMs, toMs, activePart });

describe('movePart', () => {
  const span = createSpan(1000, 1800);

  test('moves one leg by the exact offset', () => {
    expect(movePart(span, 'leftLeg', 203, 6000)).toEqual(createSpan(1203, 1800, 'leftLeg'));
  });

  test('swaps the legs when one passes the other', () => {
    expect(movePart(span, 'leftLeg', 1000, 6000)).toEqual(createSpan(1800, 2000, 'rightLeg'));
  });

  test.each([
    [-Infinity, 0, 800],
    [Infinity, 5200, 6000],
  ])('keeps the span when the bar moves by %d', (offsetMs, fromMs, toMs) => {
    expect(movePart(span, 'bar', offsetMs, 6000)).toEqual(createSpan(fromMs, toMs, 'bar'));
  });

  test('keeps the legs in order and on the strip after any moves', () => {
    const move = fc.tuple(fc.constantFrom(...CALIPER_PARTS), fc.integer({ min: -9000, max: 9000 }));
    fc.assert(
      fc.property(fc.array(move), (moves) => {
        const { fromMs, toMs } = moves.reduce(
          (current, [part, offsetMs]) => movePart(current, part, offsetMs, 6000),
          span,
        );
        return 0 <= fromMs && fromMs <= toMs && toMs <= 6000;
      }),
      { seed: 1 },
    );
  });
});

describe('getSpanFocusMs', () => {
  test('is the middle of a span that fits the view', () => {
    expect(getSpanFocusMs(createSpan(1000, 1800), 1500)).toBe(1400);
  });

  test('is the active leg of a wider span', () => {
    expect(getSpanFocusMs(createSpan(1000, 3000), 1500)).toBe(3000);
  });
});

describe('getMarchTimeMs', () => {
  const listTimesMs = (span, centerMs) =>
    [-2, -1, 0, 1, 2].map((lineOffset) => getMarchTimeMs(span, centerMs, lineOffset));

  test('repeats the span on both sides of the legs', () => {
    expect(listTimesMs(createSpan(3000, 4400), 3000)).toEqual([200, 1600, null, null, 5800]);
  });

  test('repeats the exact span around a distant center', () => {
    expect(listTimesMs(createSpan(0, 333), 5000)).toEqual([4329, 4662, 4995, 5328, 5661]);
  });

  test('has no lines for closed calipers', () => {
    expect(listTimesMs(createSpan(3000, 3000), 1000)).toEqual(Array(5).fill(null));
  });
});

describe('fitMarchLine', () => {
  const span = createSpan(2000, 2300);

  test.each([
    ['the tenth line after the legs', 5010, 2304],
    ['the fifth line before them', 490, 2292],
  ])('shares a 40 ms move of %s among its cycles', (_name, timeMs, toMs) => {
    expect(fitMarchLine(span, timeMs, 40, 6000)).toEqual(createSpan(2000, toMs));
  });

  test('does not close the calipers', () => {
    expect(fitMarchLine(span, 2600, -2000, 6000)).toEqual(createSpan(2000, 2080));
  });

  test('ignores a drag nearer a leg than a line', () => {
    expect(fitMarchLine(span, 1900, 40, 6000)).toBe(span);
  });
});
