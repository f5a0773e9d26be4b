import { formatInterval, formatIntervals, type IntervalUnit } from '@/ecg/formatInterval';
import { MAX_NORMAL_PR_MS, MIN_NORMAL_PR_MS } from '@/ecg/normalLimits';
import { SMALL_BOX_MS } from '@/ecg/paperScale';
import { joinSentences } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';
import { getSpread } from '@/ecg/timing/intervals';

import { findWholeGroup, getBlockedPWaves, hasMultiformPWaves } from './atrialActivity';
import { getPrematureBeats } from './earlyBeats';
import type { Finding, Findings, FindingWording, WordingTable } from './findingKinds';
import {
  formatSmallBoxes,
  getLengthMs,
  getPToQrsIntervals,
  getTypicalPrMs,
  getUnderlyingPrsMs,
} from './measurements';

const LISTED_GAP_COUNT = 4;
/** Half a small box is as finely as a strip can be read. */
const MAX_CONSTANT_SPREAD_MS = SMALL_BOX_MS / 2;

export function classifyPr(strip: Strip): Findings['pr'] {
  const prsMs = getUnderlyingPrsMs(strip);
  if (prsMs.length === 0) {
    const isDissociated = strip.pWaves.some(({ conduction }) => conduction === 'dissociated');
    return isDissociated ? 'unrelated' : 'none';
  }
  if (hasMultiformPWaves(strip)) return 'varying';
  const hasDroppedBeat = getBlockedPWaves(strip).length > 0;
  if (hasDroppedBeat && getSpread(prsMs) > MAX_CONSTANT_SPREAD_MS) return 'lengthening';
  if (getTypicalPrMs(strip) < MIN_NORMAL_PR_MS) return 'short';
  return getTypicalPrMs(strip) > MAX_NORMAL_PR_MS ? 'long' : 'normal';
}

export function describePToQrsGaps(strip: Strip, unit: IntervalUnit): string {
  const gapsMs = getPToQrsIntervals(strip).slice(0, LISTED_GAP_COUNT).map(getLengthMs);
  return `the gap from P to QRS keeps changing (${formatIntervals(gapsMs, ', ', unit)})`;
}

function describeConstant(strip: Strip, unit: IntervalUnit, verdict: string): FindingWording {
  const prMs = getTypicalPrMs(strip);
  const pr = formatInterval(prMs, unit);
  const hasEarlyBeats = getPrematureBeats(strip).length > 0;
  return {
    summary: hasEarlyBeats ? `${pr} on the regular beats` : `${pr}, constant`,
    evidence: `${hasEarlyBeats ? 'On the regular beats, the' : 'The'} PR here is ${pr}, ${formatSmallBoxes(prMs)}, and does not change. That is ${verdict}.`,
  };
}

function describeLengthening(strip: Strip, unit: IntervalUnit): FindingWording {
  const { prsMs, nextPrMs } = findWholeGroup(strip);
  return {
    summary: formatIntervals(prsMs, ' › ', unit),
    evidence: joinSentences(
      `The PR here grows from ${formatIntervals(prsMs, ' to ', unit)}.`,
      nextPrMs !== undefined && `After the pause it is back to ${formatInterval(nextPrMs, unit)}.`,
    ),
  };
}

function describeVarying(strip: Strip, unit: IntervalUnit): FindingWording {
  const prsMs = getUnderlyingPrsMs(strip);
  const rangeMs = [Math.min(...prsMs), Math.max(...prsMs)];
  return {
    summary: `Varies, ${formatIntervals(rangeMs, '–', unit)}`,
    evidence: `The PR here varies from ${formatIntervals(rangeMs, ' to ', unit)}. Each shape of P wave has its own.`,
  };
}

const WORDING: WordingTable<'pr'> = {
  short: (strip, unit) => describeConstant(strip, unit, 'shorter than normal'),
  normal: (strip, unit) => describeConstant(strip, unit, 'a normal length'),
  long: (strip, unit) =>
    describeConstant(strip, unit, 'more than one large box, so it is prolonged'),
  lengthening: describeLengthening,
  varying: describeVarying,
  unrelated: (strip, unit) => ({
    summary: 'No true PR',
    evidence: `There is no true PR here: ${describePToQrsGaps(strip, unit)}, while the QRS keeps its own time.`,
  }),
  none: () => ({
    summary: 'None to measure',
    evidence: 'No P wave leads to a QRS here, so there is no PR to measure.',
  }),
};

export function readPr(strip: Strip, unit: IntervalUnit): Finding<'pr'> {
  const value = classifyPr(strip);
  return { value, ...WORDING[value](strip, unit) };
}
