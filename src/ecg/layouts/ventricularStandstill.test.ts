import { getMean } from '@test/strips/statistics';
import { assertForBothLevels, expectWithin } from '@test/strips/stripAssertions';
import { measureHeightMv } from '@test/strips/waveMeasures';

import { getDifferences, getSpread } from '@/ecg/timing/intervals';

test('regular P waves are all that the strip has', () => {
  assertForBothLevels('ventricularStandstill', ({ beats, pWaves }) => {
    expect(beats).toEqual([]);
    expectWithin(getSpread(getDifferences(pWaves.map(({ onsetMs }) => onsetMs))), 0, 40);
  });
});

test('the P waves are drawn over 1 mm tall', () => {
  assertForBothLevels('ventricularStandstill', (strip) => {
    const heightsMv = strip.pWaves.slice(1, -1).map((pWave) => measureHeightMv(strip, pWave));
    expectWithin(getMean(heightsMv), 0.11, 0.3);
  });
});
