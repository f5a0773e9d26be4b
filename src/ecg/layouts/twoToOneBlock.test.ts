import { getDifferences, getSpread } from '@/ecg/timing/intervals';
import { assertForBothLevels, expectWithin } from '@test/strips/stripAssertions';

test('conducted and blocked P waves alternate', () => {
  assertForBothLevels('twoToOneBlock', ({ pWaves }) => {
    expect(pWaves.map(({ conduction }) => conduction[0]).join('')).toMatch(/^b?(cb){2,}c?$/);
  });
});

test('the P waves march to within a small box, so none is a blocked PAC', () => {
  assertForBothLevels('twoToOneBlock', ({ pWaves }) => {
    expectWithin(getSpread(getDifferences(pWaves.map(({ onsetMs }) => onsetMs))), 0, 40);
  });
});

test('every blocked P wave stands clear of the T wave', () => {
  assertForBothLevels('twoToOneBlock', ({ beats, pWaves }) => {
    const gapsMs = beats
      .slice(0, -1)
      .map(
        ({ peakMs, tWave }) => pWaves.find(({ onsetMs }) => onsetMs > peakMs).onsetMs - tWave.endMs,
      );
    expectWithin(gapsMs, 60, Infinity);
  });
});
