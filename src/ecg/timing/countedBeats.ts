import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import type { Beat } from '@/ecg/strip';

import { getMeanRateBpm, getRrIntervalsMs, getSpread } from './intervals';
import type { RhythmLayout, VentricularEvent } from './layout';
import { isWithinRange, type Range } from './range';

/** The beats whose peak lies between the left edge and `endMs`. */
export function getBeatsUntil(complexes: readonly VentricularEvent[], endMs: number): Beat[] {
  return complexes.map(({ beat }) => beat).filter(({ peakMs }) => peakMs >= 0 && peakMs < endMs);
}

/** The beats within the marked six seconds. */
export function getCountedBeats(complexes: readonly VentricularEvent[]): Beat[] {
  return getBeatsUntil(complexes, COUNTING_WINDOW_MS);
}

/** The mean rate of the beats that are on the strip. */
export function getStripRateBpm(
  complexes: readonly VentricularEvent[],
  durationMs: number,
): number {
  return getMeanRateBpm(getRrIntervalsMs(getBeatsUntil(complexes, durationMs)));
}

/** From the shortest R-R interval in the marked six seconds to the longest. */
export function getCountedSpreadMs(complexes: readonly VentricularEvent[]): number {
  return getSpread(getRrIntervalsMs(getCountedBeats(complexes)));
}

/** Returns null where the six-second count would put the rate in another rhythm's range. */
export function requireBeatCount(layout: RhythmLayout, beatCount: Range): RhythmLayout | null {
  return isWithinRange(getCountedBeats(layout.complexes).length, beatCount) ? layout : null;
}

/** The marked six seconds, as E for each early beat and N for each other beat. */
export function formatCountedBeats({ complexes }: RhythmLayout): string {
  return getCountedBeats(complexes)
    .map(({ isPremature }) => (isPremature ? 'E' : 'N'))
    .join('');
}
