import * as fc from 'fast-check';

import { CALIPER_PARTS, getMarchTimeMs, getSpanFocusMs, movePart } from './caliperSpan';

const createSpan = (fromMs, toMs, activePart = 'rightLeg') => ({ fromMs, toMs, activePart });

describe('movePart', () => {
  const span = createSpan(1000, 1800);

  test('moves one leg, to the nearest quarter of a small box', () => {
    expect(movePart(span, 'leftLeg', 203, 6000)).toEqual(createSpan(1200, 1800, 'leftLeg'));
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
  const listTimesMs = (span, lineCount) =>
    Array.from({ length: lineCount }, (_, index) => getMarchTimeMs(span, index, lineCount, 6000));

  test('repeats the span to both ends of the strip', () => {
    expect(listTimesMs(createSpan(3000, 4400), 6)).toEqual([200, 1600, null, null, 5800, null]);
  });

  test('surrounds the legs when there are too few lines for the strip', () => {
    expect(listTimesMs(createSpan(3000, 3100), 5)).toEqual([2800, 2900, null, null, 3200]);
  });

  test('has no lines for closed calipers', () => {
    expect(listTimesMs(createSpan(3000, 3000), 2)).toEqual([null, null]);
  });
});
