import { assertForStrips, expectWithin } from '@test/strips/stripAssertions';
import { measureHeightMv } from '@test/strips/waveMeasures';

import { getSpread } from './intervals';

const ONE_TO_ONE_IDS = ['normalSinus', 'sinusBradycardia', 'sinusTachycardia', 'firstDegreeBlock'];

describe.each([...ONE_TO_ONE_IDS, 'pvc', 'mobitzI', 'mobitzII'])('%s', (rhythmId) => {
  test('P waves are drawn upright, visible and under 2.5 mm', () => {
    assertForStrips(rhythmId, (strip) => {
      const heightsMv = strip.pWaves.slice(1, -1).map((pWave) => measureHeightMv(strip, pWave));
      expectWithin(heightsMv, 0.07, 0.25);
    });
  });

  test('no P wave starts within a T wave', () => {
    assertForStrips(rhythmId, ({ pWaves, beats }) => {
      const isOnTWave = ({ onsetMs }) =>
        beats.some(({ tWave }) => onsetMs > tWave.onsetMs && onsetMs < tWave.endMs + 20);
      expect(pWaves.filter(isOnTWave)).toEqual([]);
    });
  });

  test('every PR interval starts at a P wave that is wholly on the strip', () => {
    assertForStrips(rhythmId, ({ pWaves, beats }) => {
      const lacksPWave = ({ qrs, prMs }) =>
        !pWaves.some(({ onsetMs }) => onsetMs >= 0 && onsetMs + prMs === qrs.onsetMs);
      expect(beats.filter(({ origin }) => origin === 'sinus').filter(lacksPWave)).toEqual([]);
    });
  });
});

test.each(ONE_TO_ONE_IDS)('cycles of %s vary, by at most 60 ms', (rhythmId) => {
  assertForStrips(rhythmId, ({ rrMs }) => expectWithin(getSpread(rrMs), 1, 60));
});

test.each([
  ['normalSinus', 6, 10],
  ['sinusBradycardia', 3, 5],
  ['sinusTachycardia', 11, 14],
])('%s shows %d to %d complexes in the marked six seconds', (rhythmId, minCount, maxCount) => {
  assertForStrips(rhythmId, ({ beats }) => {
    expectWithin(beats.filter(({ peakMs }) => peakMs < 6000).length, minCount, maxCount);
  });
});

test.each([
  ['normalSinus', 140, 180],
  ['sinusBradycardia', 140, 180],
  ['sinusTachycardia', 140, 150],
  ['firstDegreeBlock', 240, 320],
])('the PR of %s is %d to %d ms', (rhythmId, minMs, maxMs) => {
  assertForStrips(rhythmId, ({ prMs }) => expectWithin(prMs, minMs, maxMs));
});
