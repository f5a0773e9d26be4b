import { MS_PER_MINUTE } from '@/ecg/paperScale';
import type { Beat } from '@/ecg/strip';

/** The difference between each value and the one before it. */
export function getDifferences(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] as number));
}

export function getSpread(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

export function getRrIntervalsMs(beats: readonly Beat[]): number[] {
  return getDifferences(beats.map(({ peakMs }) => peakMs));
}

/** Rounded; 0 without intervals. */
export function getMeanRateBpm(intervalsMs: readonly number[]): number {
  if (intervalsMs.length === 0) return 0;
  const totalMs = intervalsMs.reduce((sumMs, intervalMs) => sumMs + intervalMs);
  return Math.round((MS_PER_MINUTE * intervalsMs.length) / totalMs);
}
