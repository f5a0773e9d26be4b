import { getDifferences, getSpread } from '@/ecg/timing/intervals';
import {
  applyHighPass,
  applyLowPass,
  getPeakToPeakBySecond,
  getPeriodicity,
} from '@test/strips/signalAnalysis';
import { getMean, getMedian } from '@test/strips/statistics';
import { assertForBothLevels, assertForStrips, expectWithin } from '@test/strips/stripAssertions';
import { getCachedStrip } from '@test/strips/stripCache';
import { measureHeightMv } from '@test/strips/waveMeasures';

describe('VF', () => {
  test('every second shows at least 2 mm from peak to trough', () => {
    assertForStrips('ventricularFibrillation', (strip) =>
      expectWithin(getPeakToPeakBySecond(strip), 0.2, Infinity),
    );
  });

  test('no shape repeats', () => {
    assertForStrips('ventricularFibrillation', ({ samples }) =>
      expect(getPeriodicity([...samples])).toBeLessThan(0.7),
    );
  });

  test('it is called coarse when a typical second spans 6 mm', () => {
    assertForStrips('ventricularFibrillation', (strip) => {
      const typicalMv = getMedian(getPeakToPeakBySecond(strip));
      expect(typicalMv < 0.6 || strip.fibrillation === 'coarse').toBe(true);
    });
  });

  test.each([
    [2, 2.8, 'fine'],
    [16, 3.3, 'borderline'],
    [13, 5.4, 'borderline'],
  ])('seed %d, whose largest swing is %d mm, is %s', (seed, _swingMm, expected) => {
    expect(getCachedStrip('ventricularFibrillation', seed, 6).fibrillation).toBe(expected);
  });
});

describe('standstill', () => {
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
});

describe('asystole', () => {
  test('the line stays within 0.5 mm of the baseline', () => {
    assertForStrips('asystole', ({ samples }) => expectWithin([...samples], -0.05, 0.05));
  });

  test('the line is never ruler-flat', () => {
    assertForStrips('asystole', ({ samples }) => {
      expect(getSpread(applyLowPass([...samples], 1))).toBeGreaterThan(0.025);
    });
  });

  test('ripple at the frequencies of VF is under a tenth of the finest VF', () => {
    assertForStrips('asystole', ({ samples }) => {
      expect(getSpread(applyHighPass(applyLowPass([...samples], 8), 3))).toBeLessThan(0.02);
    });
  });
});
