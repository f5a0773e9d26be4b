import { formatInterval, formatIntervalValue, type IntervalUnit } from '@/ecg/formatInterval';
import { MIN_WIDE_QRS_MS } from '@/ecg/normalLimits';
import { joinSentences, spellCount } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';
import { getWidthMs } from '@/ecg/waveSpan';

import { findRun, getPrematureBeats, getPrematureQrsMs, groupPrematureBeats } from './earlyBeats';
import type { Finding, Findings, FindingWording, WordingTable } from './findingKinds';
import { formatSmallBoxes } from './measurements';

export function classifyQrs(strip: Strip): Findings['qrs'] {
  const { beats } = strip;
  if (beats.length === 0) return 'none';
  if (beats.some(({ deltaWave }) => deltaWave)) return 'slurred';
  if (beats.some(({ morphology }) => morphology === 'polymorphic')) return 'twisting';
  const wideCount = beats.filter(({ qrs }) => getWidthMs(qrs) >= MIN_WIDE_QRS_MS).length;
  if (wideCount === 0) return 'narrow';
  if (wideCount === beats.length) return 'wide';
  return findRun(strip).length > 0 ? 'wideRun' : 'mixed';
}

function describeUniform(
  { qrsMs, artifacts }: Strip,
  unit: IntervalUnit,
  width: string,
): FindingWording {
  const qrs = formatInterval(qrsMs, unit);
  return {
    summary: `${qrs}, ${width}`,
    evidence: joinSentences(
      `Every QRS here has the same shape and is ${width}: ${qrs}, or ${formatSmallBoxes(qrsMs)}.`,
      artifacts.length > 0 &&
        'Inside the burst they show as sharp peaks, on time, and the other waves are not complexes.',
    ),
  };
}

function describeSlurred(strip: Strip, unit: IntervalUnit): FindingWording {
  return {
    summary: `${formatInterval(strip.qrsMs, unit)}, with a delta wave`,
    evidence: `${describeUniform(strip, unit, 'wide').evidence} The extra width is at its start, in a slurred upstroke called a delta wave.`,
  };
}

function describeMixed(strip: Strip, unit: IntervalUnit): FindingWording {
  const narrow = formatInterval(strip.qrsMs, unit);
  const wideMs = getPrematureQrsMs(strip);
  const hasPair = groupPrematureBeats(strip).some(({ length }) => length > 1);
  const wideBeats =
    getPrematureBeats(strip).length === 1
      ? `The one early beat is wide, at ${formatInterval(wideMs, unit)}.`
      : `Only the early beats are wide, at up to ${formatInterval(wideMs, unit)}, and ${hasPair ? 'no more than two come in a row' : 'each comes alone'}.`;
  return {
    summary: `${narrow}; ${formatIntervalValue(wideMs, unit)} when early`,
    evidence: `The regular beats here are narrow, at ${narrow}. ${wideBeats}`,
  };
}

function describeWideRun(strip: Strip, unit: IntervalUnit): FindingWording {
  const narrow = formatInterval(strip.qrsMs, unit);
  const wideMs = getPrematureQrsMs(strip);
  return {
    summary: `${narrow}; ${formatIntervalValue(wideMs, unit)} in the run`,
    evidence: `The regular beats here are narrow, at ${narrow}. Between them come ${spellCount(findRun(strip).length)} wide beats in a row, all of one shape, at ${formatInterval(wideMs, unit)}.`,
  };
}

function describeNone({ fibrillation, pWaves }: Strip): FindingWording {
  const rest = pWaves.length > 0 ? 'P waves' : 'a slowly drifting line';
  return {
    summary: 'None',
    evidence: `This strip has no QRS complexes at all, only ${fibrillation ? 'chaotic waves that keep changing shape' : rest}.`,
  };
}

const WORDING: WordingTable<'qrs'> = {
  narrow: (strip, unit) => describeUniform(strip, unit, 'narrow'),
  wide: (strip, unit) => describeUniform(strip, unit, 'wide'),
  slurred: describeSlurred,
  mixed: describeMixed,
  wideRun: describeWideRun,
  twisting: ({ qrsMs }, unit) => ({
    summary: 'Wide and twisting in the run',
    evidence: `The first beats here are narrow, at ${formatInterval(qrsMs, unit)}. The fast ones are wide, and they swell, shrink and flip over in a smooth sequence.`,
  }),
  none: describeNone,
};

export function readQrs(strip: Strip, unit: IntervalUnit): Finding<'qrs'> {
  const value = classifyQrs(strip);
  return { value, ...WORDING[value](strip, unit) };
}
