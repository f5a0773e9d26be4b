import { getSpread } from '@/ecg/timing/intervals';
import { applyHighPass, applyLowPass } from '@test/strips/signalAnalysis';
import { assertForStrips, expectWithin } from '@test/strips/stripAssertions';

test('the line drifts, by under 0.5 mm', () => {
  assertForStrips('asystole', ({ samples }) =>
    expectWithin(getSpread(applyLowPass([...samples], 1)), 0.02, 0.05),
  );
});

test('ripple at the frequencies of VF is under a tenth of the finest VF', () => {
  assertForStrips('asystole', ({ samples }) => {
    expect(getSpread(applyHighPass(applyLowPass([...samples], 8), 3))).toBeLessThan(0.02);
  });
});
