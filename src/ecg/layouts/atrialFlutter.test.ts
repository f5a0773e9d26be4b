import { getSpread } from '@/ecg/timing/intervals';
import { SAMPLE_PERIOD_MS } from '@/ecg/waves/curve';
import { applyLowPass, sliceSamples } from '@test/strips/signalAnalysis';
import { assertForStrips, expectWithin } from '@test/strips/stripAssertions';
import { listClearFlutterWaves, sliceWave } from '@test/strips/waveMeasures';

test('regression: the drawn teeth do not drift against the QRS', () => {
  assertForStrips('atrialFlutter', (strip) => {
    const tipOffsetsMs = strip.beats.slice(1).map(({ qrs }) => {
      const tooth = applyLowPass(sliceSamples(strip, qrs.onsetMs - 180, qrs.onsetMs), 12);
      return tooth.indexOf(Math.min(...tooth)) * SAMPLE_PERIOD_MS;
    });
    expect(getSpread(tipOffsetsMs)).toBeLessThanOrEqual(20);
  });
});

test('every tooth between complexes is over 1 mm deep, also under a T wave', () => {
  assertForStrips('atrialFlutter', (strip) => {
    const depthsMv = listClearFlutterWaves(strip).map((span) => getSpread(sliceWave(strip, span)));
    expectWithin(depthsMv, 0.1, Infinity);
  });
});

test('the atrial rate is 280 to 320', () => {
  assertForStrips('atrialFlutter', ({ atrialRateBpm }) => expectWithin(atrialRateBpm, 280, 320));
});

test('conduction is fixed at 2:1, 3:1 or 4:1', () => {
  assertForStrips('atrialFlutter', ({ atrialRateBpm, rrMs }) => {
    const ratios = new Set(rrMs.map((cycleMs) => ((cycleMs * atrialRateBpm) / 60_000).toFixed(1)));
    expect([['2.0'], ['3.0'], ['4.0']]).toContainEqual([...ratios]);
  });
});
