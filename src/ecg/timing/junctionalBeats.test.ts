import { assertForStrips, expectWithin } from '@test/strips/stripAssertions';
import { measureHeightMv } from '@test/strips/waveMeasures';

test('junctional P waves occur before the QRS, after it, and hidden', () => {
  const positions = new Set();
  assertForStrips('junctional', ({ pWaves, prMs }) => {
    const visiblePosition = prMs === null ? 'after' : 'before';
    positions.add(pWaves.length === 0 ? 'hidden' : visiblePosition);
  });

  expect(positions).toEqual(new Set(['before', 'after', 'hidden']));
});

test('SVT occurs with and without retrograde P waves', () => {
  const variants = new Set();
  assertForStrips('svt', ({ pWaves }) => {
    variants.add(pWaves.length > 0);
  });

  expect(variants).toEqual(new Set([true, false]));
});

test('junctional P waves are drawn inverted', () => {
  assertForStrips('junctional', (strip) => {
    const heightsMv = strip.pWaves.slice(1, -1).map((pWave) => measureHeightMv(strip, pWave));
    expect(heightsMv.filter((heightMv) => heightMv > -0.08)).toEqual([]);
  });
});

test('a junctional PR is at least half a small box under 120 ms', () => {
  assertForStrips('junctional', ({ prMs }) => expectWithin(prMs ?? 0, 0, 100));
});

test('in SVT a P wave only ever starts inside a QRS', () => {
  assertForStrips('svt', ({ pWaves, beats }) => {
    const isOutsideQrs = ({ onsetMs }) =>
      beats.every(({ qrs }) => onsetMs < qrs.onsetMs || onsetMs > qrs.endMs);
    expect(pWaves.filter(isOutsideQrs)).toEqual([]);
  });
});
