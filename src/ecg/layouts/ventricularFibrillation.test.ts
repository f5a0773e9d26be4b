import { getPeakToPeakBySecond, getPeriodicity } from '@test/strips/signalAnalysis';
import { getPercentile } from '@test/strips/statistics';
import { assertForStrips, expectWithin } from '@test/strips/stripAssertions';
import { getCachedStrip } from '@test/strips/stripCache';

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
    const typicalMv = getPercentile(getPeakToPeakBySecond(strip), 50);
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
