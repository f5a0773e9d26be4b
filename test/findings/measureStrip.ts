import type { Strip } from '@/ecg/strip';
import { getDifferences, getRange } from '@test/strips/statistics';

const MAX_PR_MS = 520;

export function getRateBpm(gapsMs: number[]) {
  if (gapsMs.length === 0) return 0;
  return Math.round((60_000 * gapsMs.length) / gapsMs.reduce((sumMs, gapMs) => sumMs + gapMs));
}

function getVoltageMv({ samples, sampleRateHz }: Strip, timeMs: number) {
  return samples[Math.min(samples.length - 1, Math.round((timeMs * sampleRateHz) / 1000))];
}

/** Counts swings of over 1 mm within 80 ms, after averaging out noise and mains hum. */
function isOscillating(strip: Strip) {
  const levelsMv = Array.from({ length: strip.durationS * 25 }, (_, index) => {
    const window = strip.samples.subarray(index * 10, (index + 1) * 10);
    return window.reduce((sumMv, valueMv) => sumMv + valueMv) / window.length;
  });
  const swings = levelsMv
    .slice(2)
    .filter((levelMv, index) => Math.abs(levelMv - levelsMv[index]) > 0.1);
  return swings.length >= strip.durationS;
}

function measureBeats(strip: Strip) {
  const { beats, pWaves, pacingSpikes } = strip;
  const isRetrogradeP = (pWave, { qrs }) =>
    pWave.polarity === 'inverted' && pWave.onsetMs > qrs.onsetMs && pWave.onsetMs < qrs.endMs + 80;
  const hasSpikeAt = (atMs) => pacingSpikes.some(({ timeMs }) => Math.abs(timeMs - atMs) < 5);
  return beats.map((beat, index) => {
    const { qrs, peakMs } = beat;
    const previous = beats[index - 1];
    const lastP = pWaves.findLast(
      (p) =>
        p.onsetMs < qrs.onsetMs &&
        !(previous && (p.onsetMs < previous.qrs.onsetMs || isRetrogradeP(p, previous))),
    );
    const gapMs = lastP ? Math.round(qrs.onsetMs - lastP.onsetMs) : null;
    const trailingP = pWaves.find((p) => isRetrogradeP(p, beat));
    const maxPrMs = lastP?.polarity === 'inverted' ? 200 : MAX_PR_MS;
    const leadingP = lastP && gapMs <= maxPrMs && !trailingP ? lastP : undefined;
    return {
      peakMs,
      qrs,
      qtMs: Math.round(beat.tWave.endMs - qrs.onsetMs),
      widthMs: Math.round(qrs.endMs - qrs.onsetMs),
      rrBeforeMs: previous ? peakMs - previous.peakMs : NaN,
      gapMs: lastP?.onsetMs >= 0 ? gapMs : null,
      leadingP,
      hasVisibleTrailingP: trailingP?.endMs > qrs.endMs + 20,
      isPaced: hasSpikeAt(qrs.onsetMs),
      hasPacedP: !!leadingP && hasSpikeAt(leadingP.onsetMs),
    };
  });
}

/** Beats that differ from a strip's sinus beats, in width or P wave, and come sooner than they do. */
function findEarlyBeats(beats, pShapeCount) {
  const isSinus = ({ leadingP, widthMs }) => leadingP?.focus === 'sinus' && widthMs < 120;
  const sinusRrMs = beats
    .slice(1)
    .filter(isSinus)
    .map(({ rrBeforeMs }) => rrBeforeMs);
  if (pShapeCount >= 3) return [];
  return beats.filter((beat) => !isSinus(beat) && beat.rrBeforeMs < 0.92 * Math.max(...sinusRrMs));
}

function findLongestRun(beats, earlyBeats) {
  const runs = [[]];
  for (const beat of beats) {
    if (earlyBeats.includes(beat)) runs.at(-1).push(beat);
    else runs.push([]);
  }
  return runs.reduce((longest, run) => (run.length > longest.length ? run : longest));
}

function measureSpikes({ pacingSpikes, beats, pWaves, durationS }: Strip) {
  const timesMs = pacingSpikes.map(({ timeMs }) => timeMs);
  const onsetsMs = [...pWaves, ...beats.map(({ qrs }) => qrs)].map(({ onsetMs }) => onsetMs);
  // Near an edge, a spike's beat can be off the strip.
  const idleMs = timesMs.filter(
    (timeMs) =>
      timeMs > beats[0].peakMs &&
      timeMs < durationS * 1000 - 200 &&
      onsetsMs.every((onsetMs) => Math.abs(onsetMs - timeMs) >= 5),
  );
  const inBeatCount = idleMs.filter((timeMs) =>
    beats.some(({ qrs, tWave }) => timeMs > qrs.onsetMs && timeMs < tWave.endMs),
  ).length;
  return {
    count: timesMs.length,
    gapsMs: getDifferences(timesMs),
    inBeatCount,
    loneCount: idleMs.length - inBeatCount,
  };
}

/**
 * Raw measurements for the findings tests. They share no code with src/ecg/findings, and work from
 * the times of the waves, not from the generator's labels for conduction, prematurity or capture.
 */
export function measureStrip(strip: Strip) {
  const { pWaves, flutterWaves, durationS } = strip;
  const beats = measureBeats(strip);
  const rrMs = getDifferences(beats.map(({ peakMs }) => peakMs));
  const atrialGapsMs = getDifferences([...pWaves, ...flutterWaves].map(({ onsetMs }) => onsetMs));
  const uprightPWaves = pWaves.filter(({ polarity }) => polarity === 'upright');
  const pToQrsMs = beats.map(({ gapMs }) => gapMs).filter((gapMs) => gapMs !== null);
  const isRegular = rrMs.length > 0 && getRange(rrMs) <= 95;
  const isDissociated = isRegular && uprightPWaves.length > 0 && getRange(pToQrsMs) > 100;
  const pShapeCount = new Set(pWaves.map(({ focus }) => focus)).size;
  const earlyBeats = findEarlyBeats(beats, pShapeCount);
  const run = findLongestRun(beats, earlyBeats);
  const runHeightsMv = run.map(({ peakMs }) => getVoltageMv(strip, peakMs));
  const regularBeats = beats.filter((beat) => !earlyBeats.includes(beat));
  const widthsMs = beats.map(({ widthMs }) => widthMs);
  const unconductedPWaves = uprightPWaves.filter(
    (p) => !beats.some(({ leadingP }) => leadingP === p),
  );
  return {
    strip,
    beats,
    /** Without the first and last, whose waves an edge may cut off. */
    innerBeats: beats.slice(1, -1),
    earlyBeats,
    regularBeats,
    run,
    isTwisting:
      Math.max(...runHeightsMv) > 0.3 && Math.min(...runHeightsMv) < -0.3 && run.length > 5,
    rrMs,
    shortestRrMs: Math.round(Math.min(...rrMs)),
    longestRrMs: Math.round(Math.max(...rrMs)),
    isRegular,
    isDissociated,
    rateBpm: getRateBpm(rrMs),
    atrialGapsMs,
    atrialRateBpm: getRateBpm(atrialGapsMs),
    uprightCount: uprightPWaves.length,
    pShapeCount,
    unconductedCount: unconductedPWaves.length,
    /** Excludes a last P wave whose QRS could be beyond the edge. */
    blockedCount: unconductedPWaves.filter(
      ({ onsetMs }) => onsetMs < durationS * 1000 - MAX_PR_MS - 100,
    ).length,
    pToQrsMs,
    prsMs: isDissociated
      ? []
      : regularBeats
          .filter(({ leadingP, gapMs }) => leadingP && gapMs !== null)
          .map(({ gapMs }) => gapMs),
    widthsMs,
    wideCount: widthsMs.filter((widthMs) => widthMs >= 120).length,
    spikes: measureSpikes(strip),
    isOscillating: beats.length === 0 && pWaves.length === 0 && isOscillating(strip),
  };
}

export type Measurements = ReturnType<typeof measureStrip>;
