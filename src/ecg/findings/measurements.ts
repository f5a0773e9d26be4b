import { SMALL_BOX_MS } from '@/ecg/paperScale';
import type { Beat, PWave, Strip } from '@/ecg/strip';
import { getMidpointMs, getWidthMs, isWithinWave } from '@/ecg/waveSpan';

export interface Interval {
  readonly fromMs: number;
  readonly toMs: number;
}

export function getLengthMs({ fromMs, toMs }: Interval): number {
  return Math.round(toMs - fromMs);
}

/** To the nearest half box, which is as finely as a strip can be read. */
export function countSmallBoxes(durationMs: number): number {
  return Math.round((2 * durationMs) / SMALL_BOX_MS) / 2;
}

export function findMinimum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  return items.reduce((best, item) => (getScore(item) < getScore(best) ? item : best));
}

export function getRrIntervals({ beats }: Strip): Interval[] {
  return beats.flatMap(({ peakMs }, index) => {
    const next = beats[index + 1];
    return next ? { fromMs: peakMs, toMs: next.peakMs } : [];
  });
}

/** The R-R interval that ends at `beat`, or the first one if `beat` is the first. */
export function findRrInterval(strip: Strip, beat: Beat): Interval {
  return findMinimum(getRrIntervals(strip), ({ toMs }) => Math.abs(toMs - beat.peakMs));
}

export function getRrRangeMs(strip: Strip): { shortestMs: number; longestMs: number } {
  return {
    shortestMs: Math.round(Math.min(...strip.rrMs)),
    longestMs: Math.round(Math.max(...strip.rrMs)),
  };
}

/** From the last P wave before each QRS, whether or not the two are related. */
export function getPToQrsIntervals({ beats, pWaves }: Pick<Strip, 'beats' | 'pWaves'>): Interval[] {
  return beats.flatMap(({ qrs }) => {
    const pWave = pWaves.filter(({ onsetMs }) => onsetMs >= 0 && onsetMs < qrs.onsetMs).pop();
    return pWave ? { fromMs: pWave.onsetMs, toMs: qrs.onsetMs } : [];
  });
}

/** The PR of each conducted beat whose P wave starts on the strip. */
export function getPrIntervals({ beats }: Strip): Interval[] {
  return beats.flatMap(({ qrs, prMs }) =>
    prMs !== null && qrs.onsetMs >= prMs ? { fromMs: qrs.onsetMs - prMs, toMs: qrs.onsetMs } : [],
  );
}

export function getPrematureBeats(strip: Strip): Beat[] {
  return strip.beats.filter((beat) => beat.isPremature);
}

/** The widest, where PVCs of several shapes occur. */
export function getPrematureQrsMs(strip: Strip): number {
  return Math.max(...getPrematureBeats(strip).map((beat) => getWidthMs(beat.qrs)));
}

export function getBlockedPWaves(strip: Strip): PWave[] {
  return strip.pWaves.filter((pWave) => pWave.conduction === 'blocked');
}

/** A P wave inside every QRS does not count: on one strip it looks like an ordinary s wave. */
export function hasVisiblePWaves({ pWaves, beats }: Strip): boolean {
  return pWaves.some((pWave) => !beats.some(({ qrs }) => isWithinWave(getMidpointMs(pWave), qrs)));
}

export function countFlutterWavesPerBeat(strip: Strip): number {
  return Math.round((strip.atrialRateBpm ?? 0) / strip.rateBpm);
}

interface BeatGroup {
  readonly prsMs: readonly number[];
  readonly blockedPWave: PWave;
}

/** The first of the longest runs of beats that end in a blocked P. An edge may cut the others. */
export function findWholeGroup(strip: Strip): BeatGroup {
  const groups = getBlockedPWaves(strip).map((blockedPWave, index, blockedPWaves) => {
    const startMs = blockedPWaves[index - 1]?.onsetMs ?? 0;
    const prsMs = getPrIntervals(strip)
      .filter(({ fromMs }) => fromMs >= startMs && fromMs < blockedPWave.onsetMs)
      .map(getLengthMs);
    return { prsMs, blockedPWave };
  });
  return findMinimum(groups, ({ prsMs }) => -prsMs.length);
}
