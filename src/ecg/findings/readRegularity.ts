import { SMALL_BOX_MS } from '@/ecg/paperScale';
import type { Strip } from '@/ecg/strip';

import type { Finding, Findings, FindingWording, WordingTable } from './findingKinds';
import { findWholeGroup, getBlockedPWaves, getPrematureBeats, getRrRangeMs } from './measurements';

/** Breathing alone varies the R-R of a regular rhythm by up to this much. */
const MAX_REGULAR_SPREAD_MS = 2 * SMALL_BOX_MS;

export function classifyRegularity(strip: Strip): Findings['regularity'] {
  if (strip.beats.length === 0) return strip.fibrillation ? 'chaotic' : 'flat';
  const { shortestMs, longestMs } = getRrRangeMs(strip);
  if (longestMs - shortestMs <= MAX_REGULAR_SPREAD_MS) return 'regular';
  if (getPrematureBeats(strip).length > 0) return 'earlyBeats';
  return getBlockedPWaves(strip).length > 0 ? 'pauses' : 'irregular';
}

function describeRegular(strip: Strip): FindingWording {
  const { shortestMs, longestMs } = getRrRangeMs(strip);
  const typicalMs = Math.round((shortestMs + longestMs) / 20) * 10;
  return {
    summary: 'Regular',
    evidence: `The beats here are evenly spaced. Every R-R is close to ${typicalMs} ms, with no early beat and no pause.`,
  };
}

function describeIrregular(strip: Strip): FindingWording {
  const { shortestMs, longestMs } = getRrRangeMs(strip);
  return {
    summary: 'Irregularly irregular',
    evidence: `The R-R here varies from ${shortestMs} to ${longestMs} ms, with no pattern that predicts the next beat.`,
  };
}

function describeEarlyBeats(strip: Strip): FindingWording {
  const { shortestMs, longestMs } = getRrRangeMs(strip);
  const count = getPrematureBeats(strip).length;
  return count === 1
    ? {
        summary: 'Regular, but 1 early beat',
        evidence: `One beat here comes early, only ${shortestMs} ms after the beat before, and a pause of ${longestMs} ms follows it.`,
      }
    : {
        summary: `Broken by ${count} early beats`,
        evidence: `Here ${count} beats come early, as little as ${shortestMs} ms after the beat before. A pause of up to ${longestMs} ms follows each.`,
      };
}

function describePauses(strip: Strip): FindingWording {
  const beatCount = findWholeGroup(strip).prsMs.length;
  return {
    summary: `Grouped beats, ${beatCount + 1}:${beatCount}`,
    evidence: `The beats here come in groups of ${beatCount}. A pause of up to ${getRrRangeMs(strip).longestMs} ms separates one group from the next.`,
  };
}

const WORDING: WordingTable<'regularity'> = {
  regular: describeRegular,
  irregular: describeIrregular,
  earlyBeats: describeEarlyBeats,
  pauses: describePauses,
  chaotic: () => ({
    summary: 'Chaotic',
    evidence: 'The trace here swings up and down several times a second, and no two waves match.',
  }),
  flat: () => ({
    summary: 'None, a drifting line',
    evidence: 'The line here only drifts, slowly. It has no beats and no quick ripples.',
  }),
};

export function readRegularity(strip: Strip): Finding<'regularity'> {
  const value = classifyRegularity(strip);
  return { value, ...WORDING[value](strip) };
}
