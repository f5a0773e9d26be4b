import { findMedian, findRrInterval, getLengthMs } from '@/ecg/findings/measurements';
import { classifyRegularity } from '@/ecg/findings/readRegularity';
import {
  formatExactInterval,
  formatInterval,
  formatIntervalValue,
  formatLimits,
  roundToHundredthMs,
  type IntervalUnit,
} from '@/ecg/formatInterval';
import { citeNormalPr, citeWideQrs } from '@/ecg/limitText';
import {
  HIGH_RISK_QTC_MS,
  MAX_NORMAL_BPM,
  MAX_NORMAL_PR_MS,
  MAX_NORMAL_QTC_MS,
  MIN_NORMAL_BPM,
  MIN_NORMAL_PR_MS,
  MIN_NORMAL_QTC_MS,
  MIN_WIDE_QRS_MS,
} from '@/ecg/normalLimits';
import { MS_PER_MINUTE } from '@/ecg/paperScale';
import { joinSentences } from '@/ecg/sentences';
import type { Beat, Strip } from '@/ecg/strip';
import { isNarrow } from '@/ecg/timing/complexes';

import { getExpectedMs, type IntervalId } from './beatIntervals';

/** Whether a value is normal. */
interface Judgment {
  /** A word or two, such as "prolonged". */
  readonly summary: string;
  readonly reason: string;
  /** Bazett's formula with this beat's values, where the rhythm is regular. */
  readonly working?: string;
}

function judgePr(prMs: number, unit: IntervalUnit): Judgment {
  if (prMs >= MIN_NORMAL_PR_MS && prMs <= MAX_NORMAL_PR_MS) {
    return { summary: 'normal', reason: `That is within the normal ${citeNormalPr(unit)}.` };
  }
  const summary = prMs < MIN_NORMAL_PR_MS ? 'short' : 'prolonged';
  return { summary, reason: `That is ${summary}: normal is ${citeNormalPr(unit)}.` };
}

function judgeQrs(qrsMs: number, unit: IntervalUnit): Judgment {
  return qrsMs < MIN_WIDE_QRS_MS
    ? { summary: 'narrow', reason: `That is narrow: normal is under ${citeWideQrs(unit)}.` }
    : { summary: 'wide', reason: `That is wide: normal is under ${citeWideQrs(unit)}.` };
}

function judgeQtc(qtcMs: number, unit: IntervalUnit): Judgment {
  const { men, women } = MAX_NORMAL_QTC_MS;
  const citeLimits = (...limitsMs: number[]): string => formatLimits(limitsMs, unit);
  if (qtcMs > HIGH_RISK_QTC_MS) {
    const reason = `That QTc is prolonged. The risk of torsades climbs above ${citeLimits(HIGH_RISK_QTC_MS)}.`;
    return { summary: 'prolonged', reason };
  }
  if (qtcMs > women) {
    return { summary: 'prolonged', reason: `That QTc is prolonged: over ${citeLimits(women)}.` };
  }
  if (qtcMs > men) {
    const reason = `That QTc is borderline: the limit is ${formatInterval(men, unit)} in men and ${formatInterval(women, unit)} in women.`;
    return { summary: 'borderline', reason };
  }
  return qtcMs < MIN_NORMAL_QTC_MS
    ? { summary: 'short', reason: `That QTc is short: under ${citeLimits(MIN_NORMAL_QTC_MS)}.` }
    : { summary: 'normal', reason: `That QTc is normal: ${citeLimits(MIN_NORMAL_QTC_MS, men)}.` };
}

/** Bazett's formula. */
function correctQtMs(qtMs: number, rrMs: number): number {
  return Math.round(qtMs / Math.sqrt(rrMs / 1000));
}

function describeBazettError(rrMs: number): string | undefined {
  const rateBpm = Math.round(MS_PER_MINUTE / rrMs);
  if (rateBpm > MAX_NORMAL_BPM)
    return 'It reads high at a rate this fast, so the true QTc is probably shorter.';
  return rateBpm < MIN_NORMAL_BPM
    ? 'It reads low at a rate this slow, so the true QTc is probably longer.'
    : undefined;
}

const WIDE_QRS_JUDGMENT: Judgment = {
  summary: 'with a wide QRS',
  reason: 'A wide QRS lengthens the QT by itself, so the usual limits do not apply.',
};

function judgeIrregularQt(qtMs: number, { rrMs }: Strip): Judgment {
  const isLong = correctQtMs(qtMs, findMedian(rrMs)) > MAX_NORMAL_QTC_MS.women;
  const summary = isLong ? 'possibly long' : 'probably normal';
  return {
    summary,
    reason: `That is ${summary} for this strip’s typical R-R. The rhythm is irregular, so one beat gives no reliable QTc.`,
  };
}

function judgeQt(qtMs: number, strip: Strip, beat: Beat, unit: IntervalUnit): Judgment {
  // The beats that lead into a run are regular.
  if (!['regular', 'run'].includes(classifyRegularity(strip))) {
    return isNarrow(beat) ? judgeIrregularQt(qtMs, strip) : WIDE_QRS_JUDGMENT;
  }
  const rrMs = roundToHundredthMs(getLengthMs(findRrInterval(strip, beat)));
  const qtcMs = correctQtMs(qtMs, rrMs);
  const { summary, reason } = isNarrow(beat) ? judgeQtc(qtcMs, unit) : WIDE_QRS_JUDGMENT;
  return {
    summary,
    reason: joinSentences(
      reason,
      'Bazett’s formula is QT ÷ √(R-R in seconds).',
      isNarrow(beat) && describeBazettError(rrMs),
    ),
    working: `QTc = ${formatIntervalValue(qtMs, unit)} ÷ √${formatIntervalValue(rrMs, 's')} = ${formatExactInterval(qtcMs, unit)}`,
  };
}

/** Returns null for the PR of a beat that has none. */
export function judgeInterval(
  strip: Strip,
  beat: Beat,
  intervalId: IntervalId,
  unit: IntervalUnit,
): Judgment | null {
  const durationMs = getExpectedMs(beat, intervalId);
  if (durationMs === null) return null;
  switch (intervalId) {
    case 'pr':
      return judgePr(durationMs, unit);
    case 'qrs':
      return judgeQrs(durationMs, unit);
    case 'qt':
      return judgeQt(durationMs, strip, beat, unit);
  }
}
