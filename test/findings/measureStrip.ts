import { sliceWholeGroups } from '@test/strips/wholeGroups';

import type { Strip } from '@/ecg/strip';

/** Raw measurements for the findings tests. They share no code with src/ecg/findings. */
export function measureStrip(strip: Strip) {
  const { beats, pWaves, flutterWaves, samples, sampleRateHz } = strip;
  const rrMs = getGaps(beats.map((beat) => beat.peakMs));
  const atrialGapsMs = getGaps([...pWaves, ...flutterWaves].map((wave) => wave.onsetMs));
  const uprightOnsetsMs = pWaves.filter((p) => p.polarity === 'upright').map((p) => p.onsetMs);
  const hasQrsWithin = (fromMs, toMs) =>
    beats.some(({ qrs }) => qrs.onsetMs > fromMs && qrs.onsetMs < toMs);
  const pToQrsMs = beats.map(({ qrs }) => {
    const pWave = pWaves.filter((p) => p.onsetMs >= 0 && p.onsetMs < qrs.onsetMs).at(-1);
    return pWave ? Math.round(qrs.onsetMs - pWave.onsetMs) : null;
  });
  const widthsMs = beats.map(({ qrs }) => Math.round(qrs.endMs - qrs.onsetMs));
  const lagCount = Math.round(sampleRateHz / 10);
  return {
    strip,
    rrMs,
    shortestRrMs: Math.round(Math.min(...rrMs)),
    longestRrMs: Math.round(Math.max(...rrMs)),
    isRegular: rrMs.length > 0 && Math.max(...rrMs) - Math.min(...rrMs) <= 61,
    rateBpm: getRateBpm(
      pWaves.some(({ conduction }) => conduction === 'blocked') ? sliceWholeGroups(rrMs) : rrMs,
    ),
    atrialRateBpm: getRateBpm(atrialGapsMs),
    uprightCount: uprightOnsetsMs.length,
    blockedCount: pWaves.filter(
      (p) => p.conduction === 'blocked' && !hasQrsWithin(p.onsetMs, p.onsetMs + 600),
    ).length,
    pToQrsMs: pToQrsMs.filter((gapMs) => gapMs !== null),
    prsMs: pToQrsMs.filter((gapMs) => gapMs !== null && gapMs <= 400),
    widthsMs,
    wideCount: widthsMs.filter((widthMs) => widthMs >= 120).length,
    isOscillating:
      beats.length === 0 &&
      samples.some(
        (valueMv, index) =>
          index >= lagCount && Math.abs(valueMv - samples[index - lagCount]) > 0.15,
      ),
  };
}

export type Measurements = ReturnType<typeof measureStrip>;

function getGaps(timesMs: number[]) {
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
}

function getRateBpm(gapsMs: number[]) {
  if (gapsMs.length === 0) return 0;
  return Math.round((60_000 * gapsMs.length) / gapsMs.reduce((sumMs, gapMs) => sumMs + gapMs));
}
