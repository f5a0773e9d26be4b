import { getSpread } from '@/ecg/timing/intervals';
import { applyHighPass, applyLowPass } from '@test/strips/signalAnalysis';
import { assertForStrips, expectWithin } from '@test/strips/stripAssertions';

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
