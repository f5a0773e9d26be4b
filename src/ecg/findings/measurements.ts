import { MAX_NORMAL_PR_MS, MIN_NORMAL_PR_MS, MIN_WIDE_QRS_MS } from '@/ecg/normalLimits';
import { SMALL_BOX_MS } from '@/ecg/paperScale';
import type { Beat, Strip, WaveSpan } from '@/ecg/strip';

const LIMITS_MS = [MIN_NORMAL_PR_MS, MAX_NORMAL_PR_MS, MIN_WIDE_QRS_MS];

export interface Interval {
  readonly fromMs: number;
  readonly toMs: number;
}

export function getLengthMs({ fromMs, toMs }: Interval): number {
  return Math.round(toMs - fromMs);
}

/**
 * "about 3.5 small boxes", to the nearest half, which is as finely as a strip can be read.
 * A duration that rounds to a limit says which side of it it is on.
 */
export function formatSmallBoxes(durationMs: number): string {
  const boxCount = Math.round((2 * durationMs) / SMALL_BOX_MS) / 2;
  const roundedMs = boxCount * SMALL_BOX_MS;
  if (roundedMs === durationMs || !LIMITS_MS.includes(roundedMs)) {
    return `about ${boxCount} small boxes`;
  }
  return `just ${durationMs < roundedMs ? 'under' : 'over'} ${boxCount} small boxes`;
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
export function getPrIntervals(beats: readonly Beat[]): Interval[] {
  return beats.flatMap(({ qrs, prMs }) =>
    prMs !== null && qrs.onsetMs >= prMs ? { fromMs: qrs.onsetMs - prMs, toMs: qrs.onsetMs } : [],
  );
}

/** The lower of the middle two in a list of even length, so that it is one of `values`. */
export function findMedian(values: readonly number[]): number {
  return (
    [...values].sort((first, second) => first - second)[Math.floor((values.length - 1) / 2)] ?? 0
  );
}

/** From the start of any QRS to the end of its T wave. */
export function isDuringComplex(timeMs: number, beats: readonly Beat[]): boolean {
  return beats.some(({ qrs, tWave }) => timeMs >= qrs.onsetMs && timeMs <= tWave.endMs);
}

export function isInArtifact({ artifacts }: Strip, { onsetMs, endMs }: WaveSpan): boolean {
  return artifacts.some((artifact) => endMs > artifact.onsetMs && onsetMs < artifact.endMs);
}

/** The beats that are not early, and whose P wave and QRS are clear of any artifact. */
export function getUnderlyingBeats(strip: Strip): Beat[] {
  return strip.beats.filter(
    ({ isPremature, qrs, prMs }) =>
      !isPremature && !isInArtifact(strip, { ...qrs, onsetMs: qrs.onsetMs - (prMs ?? 0) }),
  );
}

export function getUnderlyingPrsMs(strip: Strip): number[] {
  return getPrIntervals(getUnderlyingBeats(strip)).map(getLengthMs);
}

/** 0 without a PR. */
export function getTypicalPrMs(strip: Strip): number {
  return findMedian(getUnderlyingPrsMs(strip));
}

export function getQtInterval({ qrs, tWave }: Beat): Interval {
  return { fromMs: qrs.onsetMs, toMs: tWave.endMs };
}
