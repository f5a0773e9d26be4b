import { getDifferences, getRrIntervalsMs, getSpread } from '@/ecg/timing/intervals';
import { extractFibrillatoryWaves, getPeriodicity, removeQrs } from '@test/strips/signalAnalysis';
import { assertForStrips, expectWithin } from '@test/strips/stripAssertions';

const FLUTTER_PERIODICITY = 0.7;

const getCountedRrMs = ({ beats }) => getRrIntervalsMs(beats.filter(({ peakMs }) => peakMs < 6000));

test('regression: the baseline is never regular enough to pass for flutter', () => {
  assertForStrips('atrialFibrillation', (strip) => {
    expect(getPeriodicity(extractFibrillatoryWaves(strip))).toBeLessThan(FLUTTER_PERIODICITY);
  });
});

test('a flutter baseline does exceed that periodicity', () => {
  assertForStrips('atrialFlutter', (strip) => {
    expect(getPeriodicity(removeQrs(strip, strip.samples))).toBeGreaterThan(FLUTTER_PERIODICITY);
  });
});

test('the longest and shortest R-R in six seconds differ by over a large box', () => {
  assertForStrips('atrialFibrillation', (strip) => {
    expect(getSpread(getCountedRrMs(strip))).toBeGreaterThan(200);
  });
});

test('at least half of neighboring R-R pairs differ by two small boxes', () => {
  assertForStrips('atrialFibrillation', (strip) => {
    const changesMs = getDifferences(getCountedRrMs(strip));
    const visibleCount = changesMs.filter((changeMs) => Math.abs(changeMs) >= 80).length;
    expect(visibleCount).toBeGreaterThanOrEqual(changesMs.length / 2);
  });
});

test('no R-R is under 300 ms', () => {
  assertForStrips('atrialFibrillation', ({ rrMs }) => expectWithin(rrMs, 300, Infinity));
});
