import type { AtrialFocus, PWave, Strip } from '@/ecg/strip';
import { getMidpointMs, getWidthMs, isWithinWave } from '@/ecg/waveSpan';

import { findMinimum, getLengthMs, getPrIntervals } from './measurements';

export function getBlockedPWaves(strip: Strip): PWave[] {
  return strip.pWaves.filter((pWave) => pWave.conduction === 'blocked');
}

export function isInsideQrs({ beats }: Strip, pWave: PWave): boolean {
  return beats.some(({ qrs }) => isWithinWave(getMidpointMs(pWave), qrs));
}

/** A P wave inside every QRS does not count: on one strip it looks like an ordinary s wave. */
export function hasVisiblePWaves(strip: Strip): boolean {
  return strip.pWaves.some((pWave) => !isInsideQrs(strip, pWave));
}

/** One focus for each P-wave shape, in order of first appearance. */
export function listAtrialFoci({ pWaves }: Strip): AtrialFocus[] {
  return [...new Set(pWaves.map(({ focus }) => focus))];
}

/** True where the P wave changes shape although no beat is early. */
export function hasMultiformPWaves(strip: Strip): boolean {
  return listAtrialFoci(strip).length > 1 && !strip.beats.some(({ isPremature }) => isPremature);
}

/** The last P wave, if it conducts to a QRS that lies beyond the right edge. */
export function findPWaveOfCutOffQrs({ beats, pWaves }: Strip): PWave | undefined {
  const lastPeakMs = beats.at(-1)?.peakMs ?? Infinity;
  return pWaves.find(
    ({ conduction, onsetMs }) => conduction === 'conducted' && onsetMs > lastPeakMs,
  );
}

/** The number of flutter cycles in an R-R interval. */
export function countFlutterWaves({ flutterWaves: [wave] }: Strip, rrMs: number): number {
  return wave ? Math.round(rrMs / getWidthMs(wave)) : 0;
}

/** The distinct conduction ratios of flutter, ascending. */
export function listFlutterRatios(strip: Strip): number[] {
  const ratios = strip.rrMs.map((rrMs) => countFlutterWaves(strip, rrMs));
  return [...new Set(ratios)].sort((first, second) => first - second);
}

interface BeatGroup {
  readonly prsMs: readonly number[];
  readonly blockedPWave: PWave;
  /** The PR of the beat that ends the pause; undefined if that is beyond the right edge. */
  readonly nextPrMs: number | undefined;
}

function listBeatGroups(strip: Strip): BeatGroup[] {
  const intervals = getPrIntervals(strip.beats);
  return getBlockedPWaves(strip).map((blockedPWave, index, blockedPWaves) => {
    const startMs = blockedPWaves[index - 1]?.onsetMs ?? 0;
    const prsMs = intervals
      .filter(({ fromMs }) => fromMs >= startMs && fromMs < blockedPWave.onsetMs)
      .map(getLengthMs);
    const next = intervals.find(({ fromMs }) => fromMs > blockedPWave.onsetMs);
    return { prsMs, blockedPWave, nextPrMs: next && getLengthMs(next) };
  });
}

/** Leaves out a first group that starts with an already lengthened PR: the left edge has cut it. */
function listWholeGroups(strip: Strip): BeatGroup[] {
  const groups = listBeatGroups(strip);
  const [firstPrMs = Infinity] = groups[0]?.prsMs ?? [];
  return groups.length > 1 && firstPrMs > (strip.prMs ?? 0) ? groups.slice(1) : groups;
}

/** The first of the longest runs of beats that end in a blocked P and have a beat after them. */
export function findWholeGroup(strip: Strip): BeatGroup {
  return findMinimum(listWholeGroups(strip), ({ prsMs, nextPrMs }) =>
    nextPrMs === undefined ? 0 : -prsMs.length,
  );
}

/** P waves to complexes in each size of group: "4:3", or "3:2 and 4:3". */
export function formatGroupRatios(strip: Strip): string {
  const ratios = listWholeGroups(strip).map(({ prsMs }) => `${prsMs.length + 1}:${prsMs.length}`);
  return [...new Set(ratios)].sort().join(' and ');
}
