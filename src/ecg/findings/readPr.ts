import type { Strip } from '@/ecg/strip';

import type { Finding, Findings, FindingWording, WordingTable } from './findingKinds';
import { countSmallBoxes, findWholeGroup, getLengthMs, getPToQrsIntervals } from './measurements';

const MIN_NORMAL_PR_MS = 120;
const MAX_NORMAL_PR_MS = 200;
const LISTED_GAP_COUNT = 4;

export function classifyPr(strip: Strip): Findings['pr'] {
  const { prMs: shortestPrMs, pWaves, beats } = strip;
  if (shortestPrMs === null) {
    return pWaves.some(({ conduction }) => conduction === 'dissociated') ? 'unrelated' : 'none';
  }
  if (beats.some(({ prMs }) => prMs !== null && prMs > shortestPrMs)) return 'lengthening';
  if (shortestPrMs < MIN_NORMAL_PR_MS) return 'short';
  return shortestPrMs > MAX_NORMAL_PR_MS ? 'long' : 'normal';
}

export function describePToQrsGaps(strip: Strip): string {
  const gapsMs = getPToQrsIntervals(strip).slice(0, LISTED_GAP_COUNT).map(getLengthMs);
  return `the gap from P to QRS wanders (${gapsMs.join(', ')} ms)`;
}

function describeConstant({ prMs }: Strip, verdict: string): FindingWording {
  return {
    summary: `${prMs} ms, constant`,
    evidence: `The PR here is ${prMs} ms, about ${countSmallBoxes(prMs ?? 0)} small boxes, and does not change. That is ${verdict}.`,
  };
}

function describeLengthening(strip: Strip): FindingWording {
  const { prsMs } = findWholeGroup(strip);
  return {
    summary: `${prsMs.join(' › ')} ms`,
    evidence: `The PR here grows from ${prsMs.join(' to ')} ms. After the pause it is back to ${strip.prMs}.`,
  };
}

const WORDING: WordingTable<'pr'> = {
  short: (strip) => describeConstant(strip, 'shorter than normal'),
  normal: (strip) => describeConstant(strip, 'a normal length'),
  long: (strip) => describeConstant(strip, 'more than one large box, so it is too long'),
  lengthening: describeLengthening,
  unrelated: (strip) => ({
    summary: 'No true PR',
    evidence: `There is no true PR here: ${describePToQrsGaps(strip)}, while the QRS keeps its own time.`,
  }),
  none: () => ({
    summary: 'None to measure',
    evidence: 'There is no P wave leading a QRS here, so there is no PR to measure.',
  }),
};

export function readPr(strip: Strip): Finding<'pr'> {
  const value = classifyPr(strip);
  return { value, ...WORDING[value](strip) };
}
