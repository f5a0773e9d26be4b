import { getPeakToPeakBySecond, getPeriodicity } from '@test/strips/signalAnalysis';
import { getPercentile } from '@test/strips/statistics';
import { assertForStrips, expectWithin } from '@test/strips/stripAssertions';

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

test('it is called coarse when a typical second spans 5 mm', () => {
  assertForStrips('ventricularFibrillation', (strip) => {
    const typicalMv = getPercentile(getPeakToPeakBySecond(strip), 50);
    expect(strip.fibrillation).toBe(typicalMv >= 0.5 ? 'coarse' : 'fine');
  });
});
