import type { Beat, Strip, WaveSpan } from '@/ecg/strip';
import { getDifferences, getSpread } from '@/ecg/timing/intervals';
import { SAMPLE_PERIOD_MS } from '@/ecg/waves/curve';

import { applyHighPass, applyLowPass, sliceSamples } from './signalAnalysis';
import { getMean, getRms } from './statistics';

export function sliceWave(strip: Strip, { onsetMs, endMs }: WaveSpan): number[] {
  return sliceSamples(strip, onsetMs, endMs);
}

/** Relative to the line between the wave's two ends; negative for an inverted wave. */
export function measureHeightMv(strip: Strip, span: WaveSpan): number {
  const wave = sliceWave(strip, span);
  const slope = (wave[wave.length - 1] - wave[0]) / (wave.length - 1);
  const levels = wave.map((mv, index) => mv - wave[0] - slope * index);
  return getMean(levels) > 0 ? Math.max(...levels) : Math.min(...levels);
}

/** Voltages are relative to the level just before the QRS. */
export function measureBeatShape(strip: Strip, { qrs, peakMs, tWave }: Beat) {
  const baselineMv = getMean(sliceSamples(strip, qrs.onsetMs - 16, qrs.onsetMs - 4));
  const smoothT = applyLowPass(sliceWave(strip, tWave), 20);
  const tPeakIndex = smoothT.indexOf(Math.max(...smoothT));
  const tSlopes = getDifferences(smoothT);
  return {
    qMv: baselineMv - Math.min(baselineMv, ...sliceSamples(strip, qrs.onsetMs, peakMs)),
    rMv: Math.max(...sliceWave(strip, qrs)) - baselineMv,
    sMv: baselineMv - Math.min(baselineMv, ...sliceSamples(strip, peakMs, qrs.endMs)),
    tMv: smoothT[tPeakIndex] - baselineMv,
    qtMs: tWave.endMs - qrs.onsetMs,
    tTimeRatio: tPeakIndex / (smoothT.length - 1 - tPeakIndex),
    tSlopeRatio: -Math.min(...tSlopes) / Math.max(...tSlopes),
  };
}

/** The first PVC that follows two sinus beats. */
export function measurePvc(strip: Strip) {
  const { beats, rrMs } = strip;
  const index = beats.findIndex(
    ({ isPremature }, beatIndex) => isPremature && beats[beatIndex - 2]?.origin === 'sinus',
  );
  const [cycleMs, couplingMs, pauseMs] = rrMs.slice(index - 2);
  const getSizeMv = ({ qrs, tWave }: Beat) =>
    getSpread(sliceSamples(strip, qrs.onsetMs, tWave.endMs));
  return {
    couplingRatio: couplingMs / cycleMs,
    compensationRatio: (couplingMs + pauseMs) / (2 * cycleMs),
    sizeRatio: getSizeMv(beats[index]) / getSizeMv(beats[index - 1]),
  };
}

/** The flutter cycles that are wholly on the strip and clear of every QRS. */
export function listClearFlutterWaves({ flutterWaves, beats }: Strip): WaveSpan[] {
  return flutterWaves.slice(1, -1).flatMap(({ onsetMs, endMs }) => {
    // The crest comes at most 82% of the way through a cycle, and a QRS can start soon after.
    const span = { onsetMs, endMs: onsetMs + 0.82 * (endMs - onsetMs) };
    return beats.some(({ qrs }) => qrs.onsetMs < span.endMs && qrs.endMs > onsetMs) ? [] : span;
  });
}

/** Above 40 Hz, over 100 ms from any QRS peak or edge. */
export function measureNoiseRmsMv({ samples, beats, durationS }: Strip): number {
  const excludedMs = [0, durationS * 1000, ...beats.map(({ peakMs }) => peakMs)];
  const isClear = (timeMs: number) =>
    excludedMs.every((ms) => timeMs < ms - 100 || timeMs > ms + 100);
  return getRms(
    applyHighPass([...samples], 40).filter((_, index) => isClear(index * SAMPLE_PERIOD_MS)),
  );
}
