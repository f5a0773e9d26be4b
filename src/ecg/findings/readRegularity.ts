import { formatInterval, formatIntervals, type IntervalUnit } from '@/ecg/formatInterval';
import { MAX_NORMAL_BPM } from '@/ecg/normalLimits';
import { SMALL_BOX_MS } from '@/ecg/paperScale';
import { capitalize, joinSentences, spellCount } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';
import { getSpread } from '@/ecg/timing/intervals';
import { getWidthMs } from '@/ecg/waveSpan';

import { formatGroupRatios, getBlockedPWaves, hasMultiformPWaves } from './atrialActivity';
import { findRun, getPrematureBeats } from './earlyBeats';
import type { Finding, Findings, FindingWording, WordingTable } from './findingKinds';
import {
  findMedian,
  getLengthMs,
  getRrIntervals,
  getRrRangeMs,
  type Interval,
} from './measurements';
import { classifyPr } from './readPr';

/** The textbook limit, beyond which a sinus rhythm is called sinus arrhythmia. */
const MAX_REGULAR_SPREAD_MS = 3 * SMALL_BOX_MS;
/** Of the median R-R. A missed beat gives about 2, and breathing never gives this much. */
const MIN_PAUSE_RATIO = 1.7;

/** The R-R intervals from which a beat is missing. */
export function findPauses(strip: Strip): Interval[] {
  const missedBeatsMs = [
    ...getBlockedPWaves(strip).map(({ onsetMs }) => onsetMs),
    ...strip.pacingSpikes.filter(({ capture }) => capture === 'failed').map(({ timeMs }) => timeMs),
  ];
  const minPauseMs = MIN_PAUSE_RATIO * findMedian(strip.rrMs);
  return getRrIntervals(strip).filter(
    ({ fromMs, toMs }) =>
      toMs - fromMs > minPauseMs || missedBeatsMs.some((atMs) => atMs > fromMs && atMs < toMs),
  );
}

export function classifyRegularity(strip: Strip): Findings['regularity'] {
  const { beats, pWaves, flutterWaves, fibrillation, rrMs } = strip;
  if (beats.length === 0) {
    if (fibrillation) return 'chaotic';
    return pWaves.length > 0 ? 'atrialOnly' : 'flat';
  }
  if (findRun(strip).length > 0) return 'run';
  if (getPrematureBeats(strip).length > 0) return 'earlyBeats';
  if (fibrillation) return 'irregular';
  if (hasMultiformPWaves(strip)) {
    return strip.rateBpm > MAX_NORMAL_BPM ? 'irregular' : 'slightlyIrregular';
  }
  if (getSpread(rrMs) <= MAX_REGULAR_SPREAD_MS) return 'regular';
  if (flutterWaves.length > 0) return 'stepped';
  return findPauses(strip).length > 0 ? 'pauses' : 'cyclic';
}

/** "640 to 920 ms". */
export function formatRrRange(strip: Strip, unit: IntervalUnit): string {
  const { shortestMs, longestMs } = getRrRangeMs(strip);
  return formatIntervals([shortestMs, longestMs], ' to ', unit);
}

function describeRegular(strip: Strip, unit: IntervalUnit): FindingWording {
  const { shortestMs, longestMs } = getRrRangeMs(strip);
  const typicalMs = Math.round((shortestMs + longestMs) / 20) * 10;
  const hasArtifact = strip.artifacts.length > 0;
  return {
    summary: hasArtifact ? 'Regular, through the burst' : 'Regular',
    evidence: joinSentences(
      `The beats here are evenly spaced. Every R-R is close to ${formatInterval(typicalMs, unit)}, with no early beat and no pause.`,
      hasArtifact && 'Their sharp peaks keep time right through the burst of extra waves.',
    ),
  };
}

function describeStepped(strip: Strip, unit: IntervalUnit): FindingWording {
  const stepMs = findMedian(strip.flutterWaves.map(getWidthMs));
  return {
    summary: 'Irregular, in fixed steps',
    evidence: `The R-R here varies from ${formatRrRange(strip, unit)}. It keeps to a few lengths, each close to a multiple of ${formatInterval(stepMs, unit)}.`,
  };
}

function describeEarlyBeats(strip: Strip, unit: IntervalUnit): FindingWording {
  const { beats, rrMs } = strip;
  const count = getPrematureBeats(strip).length;
  const beforeMs = Math.min(...rrMs.filter((_, index) => beats[index + 1]?.isPremature));
  const before = formatInterval(beforeMs, unit);
  return count === 1
    ? {
        summary: 'Regular, but for one early beat',
        evidence: `One beat here comes early, only ${before} after the beat before. The rest keep a steady rhythm.`,
      }
    : {
        summary: `Broken by ${spellCount(count)} early beats`,
        evidence: `${capitalize(spellCount(count))} beats here come early, as little as ${before} after the beat before.`,
      };
}

function describeRun(strip: Strip): FindingWording {
  const run = findRun(strip);
  const hasEnded = run.at(-1) !== strip.beats.at(-1);
  return {
    summary: hasEnded ? `Broken by a run of ${spellCount(run.length)}` : 'Steady, then a fast run',
    evidence: `A run of ${spellCount(run.length)} fast beats breaks in suddenly here. ${hasEnded ? 'It stops by itself, and the slower rhythm returns' : 'It is still going when the strip ends'}.`,
  };
}

function describePauses(strip: Strip, unit: IntervalUnit): FindingWording {
  const pausesMs = findPauses(strip).map(getLengthMs);
  const longest = formatInterval(Math.max(...pausesMs), unit);
  const pauses =
    pausesMs.length === 1
      ? `one pause of ${longest}`
      : `${spellCount(pausesMs.length)} pauses of up to ${longest}`;
  if (classifyPr(strip) === 'lengthening') {
    return {
      summary: `Grouped beats, ${formatGroupRatios(strip)}`,
      evidence: `The beats here come in groups, separated by ${pauses}. No beat comes early.`,
    };
  }
  return {
    summary: pausesMs.length === 1 ? 'Regular, but for one pause' : 'Regular, with pauses',
    evidence: `The beats here are evenly spaced, apart from ${pauses}. No beat comes early.`,
  };
}

const WORDING: WordingTable<'regularity'> = {
  regular: describeRegular,
  cyclic: (strip, unit) => ({
    summary: 'Speeds up and slows down',
    evidence: `The beats here speed up and slow down smoothly. The R-R ranges from ${formatRrRange(strip, unit)}, with no sudden change.`,
  }),
  slightlyIrregular: (strip, unit) => ({
    summary: 'Slightly irregular',
    evidence: `The R-R here varies from ${formatRrRange(strip, unit)}, a little at a time.`,
  }),
  stepped: describeStepped,
  irregular: (strip, unit) => ({
    summary: 'Irregularly irregular',
    evidence: `The R-R here varies from ${formatRrRange(strip, unit)}, with no pattern that predicts the next beat.`,
  }),
  earlyBeats: describeEarlyBeats,
  run: describeRun,
  pauses: describePauses,
  chaotic: () => ({
    summary: 'Chaotic',
    evidence: 'The trace here swings up and down several times a second, and no two waves match.',
  }),
  atrialOnly: () => ({
    summary: 'No beats; small, regular waves',
    evidence: 'There are no beats here. Only small, evenly spaced waves break the line.',
  }),
  flat: () => ({
    summary: 'None, a drifting line',
    evidence: 'The line here is almost flat. It drifts, with no beats and no repeating waves.',
  }),
};

export function readRegularity(strip: Strip, unit: IntervalUnit): Finding<'regularity'> {
  const value = classifyRegularity(strip);
  return { value, ...WORDING[value](strip, unit) };
}
