import { findMinimum } from '@/ecg/findings/measurements';
import type { Strip, WaveSpan } from '@/ecg/strip';

export function getLevelMv({ samples, sampleRateHz }: Strip, timeMs: number): number {
  return samples[Math.round((timeMs * sampleRateHz) / 1000)] ?? 0;
}

/** One time for each sample in the span. */
export function listSampleTimesMs({ sampleRateHz }: Strip, { onsetMs, endMs }: WaveSpan): number[] {
  const stepMs = 1000 / sampleRateHz;
  const length = Math.ceil((endMs - onsetMs) / stepMs);
  return Array.from({ length }, (_, index) => onsetMs + index * stepMs);
}

/** The time at which the trace is furthest from its level at the end of `span`. */
export function findTipMs(strip: Strip, span: WaveSpan): number {
  const endMv = getLevelMv(strip, span.endMs);
  return findMinimum(
    listSampleTimesMs(strip, span),
    (timeMs) => -Math.abs(getLevelMv(strip, timeMs) - endMv),
  );
}

const NOISE_REACH_MS = 8;

/** The mean distance of a sample from the line between its neighbors, over a span of slow waves. */
export function measureNoiseMv(strip: Strip, span: WaveSpan): number {
  const deviationsMv = listSampleTimesMs(strip, span).map((timeMs) => {
    const beforeMv = getLevelMv(strip, timeMs);
    const afterMv = getLevelMv(strip, timeMs + 2 * NOISE_REACH_MS);
    return Math.abs(getLevelMv(strip, timeMs + NOISE_REACH_MS) - (beforeMv + afterMv) / 2);
  });
  return deviationsMv.reduce((sum, deviationMv) => sum + deviationMv) / deviationsMv.length;
}
