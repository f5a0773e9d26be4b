import { getRrIntervalsMs, getSpread } from '@/ecg/timing/intervals';
import { assertForBothLevels, expectWithin } from '@test/strips/stripAssertions';

test('the R-R interval spreads by at least 180 ms in the marked six seconds', () => {
  assertForBothLevels('sinusArrhythmia', ({ beats }) => {
    expectWithin(
      getSpread(getRrIntervalsMs(beats.filter(({ peakMs }) => peakMs < 6000))),
      180,
      340,
    );
  });
});

test('neighboring intervals are within 20% of each other', () => {
  assertForBothLevels('sinusArrhythmia', ({ rrMs }) => {
    expectWithin(
      rrMs.slice(1).map((ms, index) => ms / rrMs[index]),
      1 / 1.2,
      1.2,
    );
  });
});

test('every beat has the same PR', () => {
  assertForBothLevels('sinusArrhythmia', ({ beats, prMs }) => {
    expect(new Set(beats.map((beat) => beat.prMs))).toEqual(new Set([prMs]));
  });
});
