import { getPeriodicity } from '@test/strips/signalAnalysis';
import { assertForStrips } from '@test/strips/stripAssertions';
import { measureHeightMv } from '@test/strips/waveMeasures';

test('one shape repeats throughout', () => {
  assertForStrips('ventricularTachycardia', ({ samples }) =>
    expect(getPeriodicity([...samples])).toBeGreaterThan(0.85),
  );
});

test('both polarities occur', () => {
  const polarities = new Set();
  assertForStrips('ventricularTachycardia', (strip) => {
    polarities.add(Math.sign(measureHeightMv(strip, strip.beats[1].qrs)));
  });
  expect(polarities).toEqual(new Set([-1, 1]));
});
