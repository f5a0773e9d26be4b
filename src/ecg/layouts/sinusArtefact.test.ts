import { getSpread } from '@/ecg/timing/intervals';
import { isWithinWave } from '@/ecg/waveSpan';
import { sliceSamples } from '@test/strips/signalAnalysis';
import { assertForBothLevels, expectWithin } from '@test/strips/stripAssertions';

test('two clean beats precede the burst, two lie in it, and one follows it in six seconds', () => {
  assertForBothLevels('sinusArtefact', ({ beats, artifacts: [burst] }) => {
    const pattern = beats
      .filter(({ peakMs }) => peakMs < 6000)
      .map(({ peakMs }) => (isWithinWave(peakMs, burst) ? 'A' : 'N'));
    expect(pattern.join('')).toMatch(/^NN+AA+N+$/);
  });
});

test('the beats march through the burst', () => {
  assertForBothLevels('sinusArtefact', ({ rrMs }) => expectWithin(getSpread(rrMs), 0, 40));
});

test('the burst swings by at least 4 mm between its complexes', () => {
  assertForBothLevels('sinusArtefact', (strip) => {
    const beats = strip.beats.filter(({ peakMs }) => isWithinWave(peakMs, strip.artifacts[0]));
    const swingsMv = beats
      .slice(1)
      .map(({ qrs }, index) => getSpread(sliceSamples(strip, beats[index].qrs.endMs, qrs.onsetMs)));
    expect(Math.max(...swingsMv)).toBeGreaterThan(0.4);
  });
});
