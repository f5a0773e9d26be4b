import { getWidthMs } from '@/ecg/waveSpan';
import { sliceSamples } from '@test/strips/signalAnalysis';
import { getMean } from '@test/strips/statistics';
import { assertForBothLevels, expectWithin } from '@test/strips/stripAssertions';

function measureSlope(strip, onsetMs, endMs) {
  const wave = sliceSamples(strip, onsetMs, endMs);
  return (wave.at(-1) - wave[0]) / (wave.length - 1);
}

test('the P wave ends before the QRS, though the PR is short', () => {
  assertForBothLevels('preExcitation', ({ pWaves, prMs }) =>
    expectWithin(prMs, getWidthMs(pWaves[0]) + 10, 106),
  );
});

test('the delta wave is drawn rising under half as steeply as the rest of the upstroke', () => {
  assertForBothLevels('preExcitation', (strip) => {
    const ratios = strip.beats.map(
      ({ deltaWave: { onsetMs, endMs }, peakMs }) =>
        measureSlope(strip, onsetMs, endMs) / measureSlope(strip, endMs, peakMs),
    );
    expectWithin(getMean(ratios), 0.06, 0.5);
  });
});
