import type { Beat, Strip } from '@/ecg/strip';
import { getDifferences, getMeanRateBpm, getRrIntervalsMs } from '@/ecg/timing/intervals';
import { getWidthMs } from '@/ecg/waveSpan';

import { findMedian } from './measurements';

const MIN_RUN_BEAT_COUNT = 3;

export function getPrematureBeats(strip: Strip): Beat[] {
  return strip.beats.filter((beat) => beat.isPremature);
}

/** The widest, where early beats of several shapes occur. */
export function getPrematureQrsMs(strip: Strip): number {
  return Math.max(...getPrematureBeats(strip).map((beat) => getWidthMs(beat.qrs)));
}

/** The early beats, with consecutive ones together. */
export function groupPrematureBeats({ beats }: Strip): Beat[][] {
  const groups: Beat[][] = [];
  beats.forEach((beat, index) => {
    if (!beat.isPremature) return;
    if (beats[index - 1]?.isPremature) groups.at(-1)?.push(beat);
    else groups.push([beat]);
  });
  return groups;
}

/** The first three or more early beats in a row; empty without such a run. */
export function findRun(strip: Strip): Beat[] {
  return groupPrematureBeats(strip).find(({ length }) => length >= MIN_RUN_BEAT_COUNT) ?? [];
}

export function getRunRateBpm(strip: Strip): number {
  return getMeanRateBpm(getRrIntervalsMs(findRun(strip)));
}

/** The R-R between beats that are not early; 0 if no two are adjacent. */
export function getUnderlyingCycleMs({ beats, rrMs }: Strip): number {
  return findMedian(
    rrMs.filter((_, index) => !beats[index]?.isPremature && !beats[index + 1]?.isPremature),
  );
}

/** 2 where the early beats are every second beat, 3 for every third; undefined without a pattern. */
export function findEarlyBeatPeriod({ beats }: Strip): number | undefined {
  const indexes = beats.flatMap(({ isPremature }, index) => (isPremature ? index : []));
  const periods = getDifferences(indexes);
  return new Set(periods).size === 1 ? periods[0] : undefined;
}

/** The last underlying beat whose T wave ends before the next QRS, so that its QT can be measured. */
export function findLeadInBeat({ beats }: Strip): Beat | undefined {
  return beats.findLast(
    ({ isPremature, qrs, tWave }, index) =>
      !isPremature && qrs.onsetMs >= 0 && tWave.endMs <= (beats[index + 1]?.qrs.onsetMs ?? 0),
  );
}
