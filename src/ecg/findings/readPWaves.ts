import { formatInterval, type IntervalUnit } from '@/ecg/formatInterval';
import { joinSentences, spellCount } from '@/ecg/sentences';
import type { AtrialFocus, PWave, Strip } from '@/ecg/strip';

import {
  findPWaveOfCutOffQrs,
  getBlockedPWaves,
  hasMultiformPWaves,
  hasVisiblePWaves,
  isInsideQrs,
  listAtrialFoci,
  listFlutterRatios,
} from './atrialActivity';
import { findRun, getPrematureBeats } from './earlyBeats';
import type { Finding, Findings, FindingWording, WordingTable } from './findingKinds';
import { findMedian, getLengthMs, getPrIntervals } from './measurements';
import { describePToQrsGaps } from './readPr';
import { classifyQrs } from './readQrs';
import { classifyRegularity } from './readRegularity';

const SHAPE_NAMES: Readonly<Record<AtrialFocus, string>> = {
  sinus: 'rounded',
  paced: 'rounded',
  highAtrial: 'peaked',
  leftAtrial: 'notched',
  midAtrial: 'biphasic',
  lowAtrial: 'inverted',
  junctional: 'inverted',
};

function findEarlyPWave(strip: Strip): PWave | undefined {
  return strip.pWaves.find((pWave) => pWave.focus !== 'sinus' && !isInsideQrs(strip, pWave));
}

function classifyWithEarlyBeats(strip: Strip): Findings['pWaves'] {
  const earlyPWave = findEarlyPWave(strip);
  if (!earlyPWave) return 'sinusBeatsOnly';
  return earlyPWave.conduction === 'retrograde' ? 'earlyInverted' : 'earlyEctopic';
}

function classifyWithBlockedPWaves({ pWaves }: Strip): Findings['pWaves'] {
  const isAlternating = pWaves.every(
    ({ conduction }, index) => conduction !== pWaves[index + 1]?.conduction,
  );
  return isAlternating ? 'alternateBlocked' : 'someBlocked';
}

export function classifyPWaves(strip: Strip): Findings['pWaves'] {
  const { pWaves, flutterWaves, fibrillation, beats, artifacts } = strip;
  if (flutterWaves.length > 0) return 'flutter';
  if (!hasVisiblePWaves(strip)) return fibrillation && beats.length > 0 ? 'fibrillatory' : 'absent';
  if (beats.length === 0) return 'allBlocked';
  if (pWaves.every(({ polarity }) => polarity === 'inverted')) return 'inverted';
  if (beats.every(({ prMs }) => prMs === null)) return 'dissociated';
  if (hasMultiformPWaves(strip)) return 'multiform';
  if (getPrematureBeats(strip).length > 0) return classifyWithEarlyBeats(strip);
  if (getBlockedPWaves(strip).length > 0) return classifyWithBlockedPWaves(strip);
  return artifacts.length > 0 ? 'obscured' : 'upright';
}

/** Such as "peaked": the shape of the first early P wave. */
export function getEarlyShapeName(strip: Strip): string {
  return SHAPE_NAMES[findEarlyPWave(strip)?.focus ?? 'sinus'];
}

/** The typical PR of the early beats; 0 if no P wave leads them. */
export function getEarlyPrMs(strip: Strip): number {
  return findMedian(getPrIntervals(getPrematureBeats(strip)).map(getLengthMs));
}

/** "three shapes (rounded, peaked, inverted)". */
export function formatPWaveShapes(strip: Strip): string {
  const names = listAtrialFoci(strip).map((focus) => SHAPE_NAMES[focus]);
  return `${spellCount(names.length)} shapes (${names.join(', ')})`;
}

function describeSinusBeatsOnly(strip: Strip): FindingWording {
  const hasRun = findRun(strip).length > 0;
  return {
    summary: hasRun ? 'None before the fast beats' : 'None before an early beat',
    evidence: `An upright P wave leads every beat that comes on time here. None leads ${hasRun ? 'the beats of the fast run' : 'an early beat'}.`,
  };
}

function describeEarlyEctopic(strip: Strip, unit: IntervalUnit): FindingWording {
  return {
    summary: 'Early, of a different shape',
    evidence: `A P wave leads every beat here. An early beat’s P wave is early too, and ${getEarlyShapeName(strip)}, unlike the rest. It starts ${formatInterval(getEarlyPrMs(strip), unit)} before its QRS.`,
  };
}

function describeEarlyInverted(strip: Strip, unit: IntervalUnit): FindingWording {
  const prMs = getEarlyPrMs(strip);
  const position =
    prMs === 0 ? 'comes just after' : `starts only ${formatInterval(prMs, unit)} before`;
  return {
    summary: 'Inverted on an early beat',
    evidence: `An upright P wave leads every beat that comes on time here. An early beat’s P wave is inverted, and ${position} its QRS.`,
  };
}

function describeSomeBlocked(strip: Strip): FindingWording {
  const count = getBlockedPWaves(strip).length;
  return {
    summary: `Regular, ${spellCount(count)} blocked`,
    evidence: `Upright P waves come regularly here, at ${strip.atrialRateBpm} a minute. Most conduct, but ${spellCount(count)} of the ${spellCount(strip.pWaves.length)} ${count === 1 ? 'is' : 'are'} not followed by a QRS.`,
  };
}

function describeInverted(strip: Strip): FindingWording {
  const position = strip.prMs === null ? 'after' : 'before';
  return {
    summary: `Inverted, ${position} the QRS`,
    evidence: `The P waves here are inverted: one small dip just ${position} each QRS.`,
  };
}

/** "two, three or four". */
function joinAlternatives(words: readonly string[]): string {
  return [words.slice(0, -1).join(', '), ...words.slice(-1)].filter(Boolean).join(' or ');
}

function describeFlutter(strip: Strip): FindingWording {
  const ratios = listFlutterRatios(strip);
  const isFixed = ratios.length === 1;
  return {
    summary: `Sawtooth, ${isFixed ? `${ratios[0]}:1` : 'variable'} conduction`,
    evidence: `In place of P waves, identical sawtooth waves repeat here at ${strip.atrialRateBpm} a minute. There are ${joinAlternatives(ratios.map(spellCount))} for each QRS.`,
  };
}

function describeAbsent(strip: Strip): FindingWording {
  if (strip.beats.length === 0) {
    return { summary: 'None', evidence: 'No P waves can be made out anywhere on this strip.' };
  }
  return {
    summary: 'None seen',
    evidence:
      classifyQrs(strip) === 'wide'
        ? 'No P waves can be seen here. The large waves are the QRS complexes and their T waves.'
        : 'No P waves can be seen here. The wave after each QRS is its T wave, so any P is hidden in the QRS or the T.',
  };
}

const WORDING: WordingTable<'pWaves'> = {
  upright: (strip) => ({
    summary: 'Upright, one per QRS',
    evidence: joinSentences(
      'One upright P wave leads every QRS here. All have the same shape, and none is left without a QRS.',
      classifyRegularity(strip) === 'pauses' && 'The pause is empty, with no blocked P wave in it.',
    ),
  }),
  obscured: () => ({
    summary: 'Upright, where the trace is clean',
    evidence:
      'Where the trace is clean, one upright P wave leads every QRS here. The burst of extra waves hides the others.',
  }),
  sinusBeatsOnly: describeSinusBeatsOnly,
  earlyEctopic: describeEarlyEctopic,
  earlyInverted: describeEarlyInverted,
  multiform: (strip) => ({
    summary: `One per QRS, in ${spellCount(listAtrialFoci(strip).length)} shapes`,
    evidence: `A distinct P wave leads every QRS here, but in ${formatPWaveShapes(strip)}. No one shape sets the rhythm.`,
  }),
  someBlocked: describeSomeBlocked,
  alternateBlocked: ({ atrialRateBpm }) => ({
    summary: 'Regular, two per QRS',
    evidence: `Upright P waves come regularly here, at ${atrialRateBpm} a minute. Every second one is followed by a QRS, always at the same distance, and the others by none.`,
  }),
  allBlocked: ({ atrialRateBpm }) => ({
    summary: 'Regular, none conducted',
    evidence: `Upright P waves come regularly here, at ${atrialRateBpm} a minute. Not one is followed by a QRS.`,
  }),
  dissociated: (strip, unit) => ({
    summary: 'Regular, unrelated to QRS',
    evidence: `Upright P waves come regularly here, at ${strip.atrialRateBpm} a minute, and outnumber the complexes. None conducts: ${describePToQrsGaps(strip, unit)}.`,
  }),
  inverted: describeInverted,
  flutter: describeFlutter,
  fibrillatory: ({ fibrillation }) => ({
    summary: `None; ${fibrillation} quivering`,
    evidence: `There are no true P waves here. The baseline quivers with ${fibrillation} waves that keep changing in size and spacing.`,
  }),
  absent: describeAbsent,
};

export function readPWaves(strip: Strip, unit: IntervalUnit): Finding<'pWaves'> {
  const value = classifyPWaves(strip);
  const { summary, evidence } = WORDING[value](strip, unit);
  const edgeNote =
    findPWaveOfCutOffQrs(strip) && 'Ignore the last P wave: the paper ends before its QRS is due.';
  return { value, summary, evidence: joinSentences(evidence, edgeNote) };
}
