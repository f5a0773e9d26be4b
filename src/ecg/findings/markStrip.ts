import type { IntervalUnit } from '@/ecg/formatInterval';
import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { Beat, Strip } from '@/ecg/strip';
import type { StripMark, StripMarkup } from '@/ecg/stripMark';

import { findWholeGroup, getBlockedPWaves } from './atrialActivity';
import { getPrematureBeats } from './earlyBeats';
import type { FindingKind } from './findingKinds';
import { markPr, markQrs, markRate, markRegularity } from './intervalMarks';
import {
  findMinimum,
  getLengthMs,
  getRrIntervals,
  getUnderlyingBeats,
  type Interval,
} from './measurements';
import { markPacing } from './pacingMarks';
import { markEachPWave, markPWaves } from './pWaveMarks';
import { classifyQrs } from './readQrs';
import { classifyRegularity } from './readRegularity';

/** The time range that the narrowest phone shows before any scrolling. */
const OPENING_VIEW = { fromMs: 300, toMs: 2300 };
const OPENING_FOCUS_MS = (OPENING_VIEW.fromMs + OPENING_VIEW.toMs) / 2;
/** Keeps two PR intervals before a blocked P wave in view, and the one after it. */
const BLOCKED_P_FOCUS_OFFSET_MS = -200;
/** Keeps the long QT before the run in view. */
const TWISTING_FOCUS_OFFSET_MS = -300;
/** A beat this far from the focus is in view, with its P wave. */
const MAX_FOCUS_TO_BEAT_MS = 850;
/** The rate's marks end with the marked six seconds. */
const LAST_RATE_FOCUS_MS = 5000;

type Marker = (strip: Strip, focusBeat: Beat, unit: IntervalUnit) => readonly StripMark[];

const MARKERS: Readonly<Record<FindingKind, Marker>> = {
  rate: markRate,
  regularity: markRegularity,
  pWaves: markPWaves,
  pr: markPr,
  qrs: markQrs,
  pacing: markPacing,
};

function markAbsence({ fibrillation, pWaves }: Strip, kind: FindingKind): StripMark {
  const baseline = pWaves.length > 0 ? 'no beats' : 'only a slow drift';
  const texts: Record<FindingKind, string> = {
    rate: 'no beats to count',
    regularity: fibrillation ? 'no two waves alike' : baseline,
    pWaves: 'no P waves',
    pr: 'no PR',
    qrs: 'no QRS',
    pacing: 'no spikes',
  };
  return { kind: 'band', ...OPENING_VIEW, text: texts[kind] };
}

/** The first event that breaks the strip's rhythm, if there is one. */
function findEventMs(strip: Strip): number | undefined {
  if (getBlockedPWaves(strip).length > 0) {
    return findWholeGroup(strip).blockedPWave.onsetMs + BLOCKED_P_FOCUS_OFFSET_MS;
  }
  const [artifact] = strip.artifacts;
  if (artifact) return artifact.onsetMs;
  const firstEarlyMs = getPrematureBeats(strip)[0]?.peakMs;
  if (firstEarlyMs !== undefined && classifyQrs(strip) === 'twisting') {
    return firstEarlyMs + TWISTING_FOCUS_OFFSET_MS;
  }
  return strip.pacingSpikes.find(({ capture }) => capture !== 'captured')?.timeMs ?? firstEarlyMs;
}

/** The middle of an R-R interval, or as near to it as keeps one of its beats in view. */
function findIntervalFocusMs(strip: Strip, intervals: readonly Interval[]): number {
  if (classifyRegularity(strip) === 'regular') {
    const { fromMs, toMs } = findMinimum(intervals, (interval) => interval.fromMs);
    return Math.max((fromMs + toMs) / 2, toMs - MAX_FOCUS_TO_BEAT_MS);
  }
  // The longest R-R shows the most baseline.
  const { fromMs, toMs } = findMinimum(intervals, (interval) => -getLengthMs(interval));
  return Math.min((fromMs + toMs) / 2, fromMs + MAX_FOCUS_TO_BEAT_MS);
}

/** One focus serves every finding, so the paper stays still while the learner compares them. */
export function findFocusMs(strip: Strip): number {
  const intervals = getRrIntervals(strip).filter(({ toMs }) => toMs < COUNTING_WINDOW_MS);
  if (intervals.length === 0) return OPENING_FOCUS_MS;
  return findEventMs(strip) ?? Math.max(OPENING_FOCUS_MS, findIntervalFocusMs(strip, intervals));
}

/** The underlying beat nearest the focus. It carries the marks that every beat could have. */
export function findFocusBeat(strip: Strip): Beat {
  const focusMs = findFocusMs(strip);
  const wholeBeats = getUnderlyingBeats(strip).filter(({ qrs }) => qrs.onsetMs >= 0);
  return findMinimum(wholeBeats, ({ peakMs }) => Math.abs(peakMs - focusMs));
}

function markFinding(strip: Strip, kind: FindingKind, unit: IntervalUnit): readonly StripMark[] {
  if (strip.beats.length > 0) return MARKERS[kind](strip, findFocusBeat(strip), unit);
  const hasLonePWaves = kind === 'pWaves' && strip.pWaves.length > 0;
  return hasLonePWaves ? markEachPWave(strip) : [markAbsence(strip, kind)];
}

/**
 * Marks one finding or, without `kind`, the findings that decide the strip's rhythm. Those also
 * stand in for pacing on a strip that has no spike to mark.
 */
export function markStrip(strip: Strip, unit: IntervalUnit, kind?: FindingKind): StripMarkup {
  const canMarkKind = kind && (kind !== 'pacing' || strip.pacingSpikes.length > 0);
  const kinds = canMarkKind ? [kind] : getRhythm(strip.rhythmId).decidingFindings;
  return {
    marks: kinds.flatMap((markedKind) => markFinding(strip, markedKind, unit)),
    focusMs: Math.min(findFocusMs(strip), kind === 'rate' ? LAST_RATE_FOCUS_MS : Infinity),
  };
}
