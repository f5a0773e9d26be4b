import { getCvPercent, getMean, getMedian, getQuantile } from '@test/strips/statistics';
import { assertForStrips, expectWithin } from '@test/strips/stripAssertions';
import { getCachedStrip } from '@test/strips/stripCache';
import { measureBeatShape, measureHeightMv, measureNoiseRmsMv } from '@test/strips/waveMeasures';

const averageInnerWaves = (waves, measure) => getMean(waves.slice(1, -1).map(measure));
const getRsMv = (strip) =>
  strip.beats.slice(1, -1).map((beat) => measureBeatShape(strip, beat).rMv);
const MEASURES = {
  rMv: (strip) => getMean(getRsMv(strip)),
  sMv: (strip) => averageInnerWaves(strip.beats, (beat) => measureBeatShape(strip, beat).sMv),
  pMv: (strip) => averageInnerWaves(strip.pWaves, (pWave) => measureHeightMv(strip, pWave)),
  tMv: (strip) => averageInnerWaves(strip.beats, ({ tWave }) => measureHeightMv(strip, tWave)),
  rCvPercent: (strip) => getCvPercent(getRsMv(strip)),
  noiseRmsMv: measureNoiseRmsMv,
};

// The real 5th and 95th percentiles, from the sources in docs/strips.md.
describe.each([
  ['rMv', 0.3, 1.77],
  ['sMv', 0, 0.4],
  ['pMv', 0.06, 0.18],
  ['tMv', -0.04, 0.51],
  ['rCvPercent', 1.2, 6.8],
  ['noiseRmsMv', 0.0034, 0.0205],
])('%s in normal sinus rhythm', (name, realLow, realHigh) => {
  const measurePatients = () =>
    Array.from({ length: 120 }, (_, seed) =>
      MEASURES[name](getCachedStrip('normalSinus', seed, 6, 'ward')),
    );

  test('has its median within the real range', () => {
    expectWithin(getMedian(measurePatients()), realLow, realHigh);
  });

  test('spreads over at least two thirds of the real range', () => {
    const values = measurePatients();
    const spread = getQuantile(values, 0.95) - getQuantile(values, 0.05);
    expect(spread).toBeGreaterThan(((realHigh - realLow) * 2) / 3);
  });
});

test('a seed has the same R wave in two rhythms', () => {
  const assertStrip = (strip) => {
    const otherStrip = getCachedStrip('firstDegreeBlock', strip.seed, 10, 'ward');
    expectWithin(MEASURES.rMv(otherStrip) - MEASURES.rMv(strip), -0.12, 0.12);
  };
  assertForStrips('normalSinus', assertStrip, 'ward');
});

test('muscle noise stays under a quarter of the P wave', () => {
  const assertStrip = (strip) =>
    expect(measureNoiseRmsMv(strip)).toBeLessThan(MEASURES.pMv(strip) / 4);
  assertForStrips('normalSinus', assertStrip, 'ward');
});
