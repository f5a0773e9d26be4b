import { getMeanRateBpm, getRrIntervalsMs } from '@/ecg/timing/intervals';
import { getWidthMs } from '@/ecg/waveSpan';
import { assertForBothLevels, expectWithin } from '@test/strips/stripAssertions';

test('one run of at least three beats has two sinus beats on each side within six seconds', () => {
  assertForBothLevels('vtRun', ({ beats }) => {
    const pattern = beats
      .filter(({ peakMs }) => peakMs < 6000)
      .map(({ qrs }) => (getWidthMs(qrs) >= 140 ? 'V' : 'N'));
    expect(pattern.join('')).toMatch(/^NN+V{3,9}NN+$/);
  });
});

test('the run is faster than 120', () => {
  assertForBothLevels('vtRun', ({ beats }) => {
    const run = beats.filter(({ origin }) => origin === 'ventricular');
    expectWithin(getMeanRateBpm(getRrIntervalsMs(run)), 121, 230);
  });
});
