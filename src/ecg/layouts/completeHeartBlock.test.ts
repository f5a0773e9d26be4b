import { getDifferences } from '@/ecg/timing/intervals';
import {
  applyHighPass,
  applyLowPass,
  getSampleIndex,
  removeQrs,
} from '@test/strips/signalAnalysis';
import { getMean } from '@test/strips/statistics';
import { assertForStrips, expectWithin } from '@test/strips/stripAssertions';

const getPpIntervalsMs = (pWaves) => getDifferences(pWaves.map(({ onsetMs }) => onsetMs));

test('regression: no P wave is missing from the atrial train', () => {
  assertForStrips('completeHeartBlock', ({ pWaves, atrialRateBpm, durationS }) => {
    const cycleMs = 60_000 / atrialRateBpm;
    expectWithin(getPpIntervalsMs(pWaves), cycleMs - 20, cycleMs + 20);
    expectWithin(pWaves.length - (durationS * 1000) / cycleMs, -1.1, 1.1);
  });
});

test('regression: every P wave outside a QRS shows in the trace, also on a T wave', () => {
  assertForStrips('completeHeartBlock', (strip) => {
    const narrowWaves = applyHighPass(applyLowPass(removeQrs(strip, strip.samples), 20), 4);
    const heightsMv = strip.pWaves
      .slice(1, -1)
      .filter((pWave) =>
        strip.beats.every(({ qrs }) => pWave.endMs < qrs.onsetMs || pWave.onsetMs > qrs.endMs),
      )
      .map(({ onsetMs, endMs }) => narrowWaves[getSampleIndex((onsetMs + endMs) / 2)]);
    expectWithin(heightsMv, 0.015, Infinity);
  });
});

test('the atrial rate is far from any whole multiple of the ventricular rate', () => {
  assertForStrips('completeHeartBlock', ({ pWaves, rrMs }) => {
    const rateRatio = getMean(rrMs) / getMean(getPpIntervalsMs(pWaves));
    expectWithin(rateRatio % 1, 0.23, 0.77);
  });
});

test('the P-to-QRS distance both rises and falls in the marked six seconds', () => {
  assertForStrips('completeHeartBlock', ({ pWaves, beats }) => {
    const distancesMs = beats
      .filter(({ qrs }) => qrs.onsetMs > pWaves[0].onsetMs && qrs.onsetMs < 6000)
      .map(
        ({ qrs }) => qrs.onsetMs - pWaves.findLast(({ onsetMs }) => onsetMs < qrs.onsetMs).onsetMs,
      );
    expect(new Set(getDifferences(distancesMs).map(Math.sign))).toEqual(new Set([-1, 1]));
  });
});

test('an escape rhythm under 40 is wide, and a faster one is narrow', () => {
  assertForStrips('completeHeartBlock', ({ rateBpm, qrsMs }) =>
    expect(qrsMs >= 120).toBe(rateBpm < 40),
  );
});

test('two P waves in the marked six seconds are consecutive and clear of every QRS and T', () => {
  assertForStrips('completeHeartBlock', ({ pWaves, beats }) => {
    const isBuried = ({ onsetMs, endMs }) =>
      beats.some(({ qrs, tWave }) => endMs > qrs.onsetMs && onsetMs < tWave.endMs);
    const states = pWaves
      .filter(({ endMs }) => endMs <= 6000)
      .map((pWave) => (isBuried(pWave) ? 'buried' : 'clear'));
    expect(states.join()).toContain('clear,clear');
  });
});
