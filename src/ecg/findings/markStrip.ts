import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { Beat, Strip } from '@/ecg/strip';
import type { StripMark, StripMarkup } from '@/ecg/stripMark';

import type { FindingKind } from './findingKinds';
import { markPr, markQrs, markRate, markRegularity } from './intervalMarks';
import {
  findMinimum,
  findWholeGroup,
  getBlockedPWaves,
  getLengthMs,
  getPrematureBeats,
  getRrIntervals,
} from './measurements';
import { markPWaves } from './pWaveMarks';
import { classifyRegularity } from './readRegularity';

/** The time range that the narrowest phone shows before any scrolling. */
const OPENING_VIEW = { fromMs: 300, toMs: 2300 };
const OPENING_FOCUS_MS = (OPENING_VIEW.fromMs + OPENING_VIEW.toMs) / 2;
/** Keeps two PR intervals before a blocked P wave in view, and the one after it. */
const BLOCKED_P_FOCUS_OFFSET_MS = -200;

type Marker = (strip: Strip, focusBeat: Beat) => readonly StripMark[];

const MARKERS: Readonly<Record<FindingKind, Marker>> = {
  rate: markRate,
  regularity: markRegularity,
  pWaves: markPWaves,
  pr: markPr,
  qrs: markQrs,
};

function markWithoutComplexes({ fibrillation }: Strip, kind: FindingKind): StripMark {
  const texts: Record<FindingKind, string> = {
    rate: 'no beats to count',
    regularity: fibrillation ? 'no two waves alike' : 'only a slow drift',
    pWaves: 'no P waves',
    pr: 'no PR',
    qrs: 'no QRS',
  };
  return { kind: 'band', ...OPENING_VIEW, text: texts[kind] };
}

/** One focus serves every finding, so the paper stays still while the learner compares them. */
function findFocusMs(strip: Strip): number {
  if (getBlockedPWaves(strip).length > 0) {
    return findWholeGroup(strip).blockedPWave.onsetMs + BLOCKED_P_FOCUS_OFFSET_MS;
  }
  const [prematureBeat] = getPrematureBeats(strip);
  if (prematureBeat) return prematureBeat.peakMs;
  if (classifyRegularity(strip) === 'irregular') {
    // The longest R-R shows the most baseline.
    const intervals = getRrIntervals(strip).filter(({ toMs }) => toMs < COUNTING_WINDOW_MS);
    return findMinimum(intervals, (interval) => -getLengthMs(interval)).toMs;
  }
  const [{ fromMs, toMs } = OPENING_VIEW] = getRrIntervals(strip);
  return Math.max(OPENING_FOCUS_MS, (fromMs + toMs) / 2);
}

/** The underlying beat nearest the focus. It carries the marks that every beat could have. */
export function findFocusBeat(strip: Strip): Beat {
  const focusMs = findFocusMs(strip);
  const underlyingBeats = strip.beats.filter(({ isPremature }) => !isPremature);
  return findMinimum(underlyingBeats, ({ peakMs }) => Math.abs(peakMs - focusMs));
}

/** Marks one finding or, without `kind`, the findings that decide the strip's rhythm. */
export function markStrip(strip: Strip, kind?: FindingKind): StripMarkup {
  const kinds = kind ? [kind] : getRhythm(strip.rhythmId).decidingFindings;
  const marks = kinds.flatMap((markedKind) =>
    strip.beats.length === 0
      ? markWithoutComplexes(strip, markedKind)
      : MARKERS[markedKind](strip, findFocusBeat(strip)),
  );
  return { marks, focusMs: findFocusMs(strip) };
}
