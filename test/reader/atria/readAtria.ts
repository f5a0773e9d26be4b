import { getMean, getMedian, getMin } from '@test/strips/statistics';

import { classifyPr, type Findings } from '../findings';
import type { Recording } from '../paper';
import { SAMPLE_MS, toRateBpm, toSampleCount, type Signal } from '../signal/signal';
import { locateBeat, type LocatedBeat } from '../ventricles/beatShape';
import { areRegular } from '../ventricles/readRegularity';
import { isPartlyCovered, type Ventricles } from '../ventricles/readVentricles';

import { getAtrialTrace } from './atrialTrace';
import { findGroupedBeats, hasAlternateBlockedPWaves } from './blockedPWaves';
import { findLeadingPWave, hasConstantOutline, type LeadingPWave } from './findLeadingPWave';
import { doPWavesMarchOut } from './marchOutPWaves';
import { arePWavesMultiform, describePWaves, type SinglePWave } from './pWaveShapes';

const SMALL_BOX_MS = 40;
/** The T wave of an ectopic complex covers the P wave of a beat that follows sooner than this. */
const ECTOPIC_CLEARANCE_MS = 560;
const MAX_ESCAPE_RATE_BPM = 60;

export interface AtrialReading extends Pick<Findings, 'pWaves' | 'pr'> {
  /** That of the underlying beats, and the shortest where it varies; null without one. */
  readonly prMs: number | null;
  /** The PR of each beat that has one, by the index of its tip. */
  readonly prMsByTip: ReadonlyMap<number, number | undefined>;
  /** One for each early beat of a sinus rhythm; null where no wave leads it. */
  readonly earlyPWaves?: readonly (SinglePWave | null)[];
}

function describeNoPr(pWaves: Findings['pWaves']): AtrialReading {
  return { pWaves, pr: 'none', prMs: null, prMsByTip: new Map() };
}

function locateBeats({ shape }: Ventricles, tips: readonly number[]): LocatedBeat[] {
  return tips.map((tip) => locateBeat(shape, tip));
}

/** The type of a second-degree block shows in the PR intervals on either side of each pause. */
function readSecondDegreeBlock(
  atrialTrace: Signal,
  beats: readonly LocatedBeat[],
): AtrialReading | null {
  // Before the first beat, the P wave can be cut off, or smaller than the T wave of an unseen beat.
  const grouped =
    findGroupedBeats(atrialTrace, beats) ?? findGroupedBeats(atrialTrace, beats.slice(1));
  if (!grouped) return null;
  const resetsMs = grouped.flatMap(({ prMs, followsBlockedP }, index) =>
    followsBlockedP ? [(grouped[index - 1]?.prMs ?? prMs) - prMs] : [],
  );
  const isLengthening = getMean(resetsMs) >= SMALL_BOX_MS;
  const shortest = grouped.filter(({ followsBlockedP }) => followsBlockedP || !isLengthening);
  const prMs = getMedian(shortest.map((beat) => beat.prMs));
  return {
    pWaves: 'someBlocked',
    pr: isLengthening ? 'lengthening' : classifyPr(prMs),
    prMs,
    prMsByTip: new Map(grouped.map((beat) => [beat.tipIndex, beat.prMs])),
  };
}

function readMultiformPWaves(
  atrialTrace: Signal,
  beats: readonly LocatedBeat[],
): AtrialReading | null {
  if (!arePWavesMultiform(atrialTrace, beats)) return null;
  const waves = describePWaves(atrialTrace, beats);
  // The left edge can cut the first P wave.
  const wholeWaves = waves.slice(1).filter((wave) => wave !== null);
  const getOutlinePrMs = ({ outline }: SinglePWave): number =>
    getMedian(wholeWaves.filter((wave) => wave.outline === outline).map(({ prMs }) => prMs));
  return {
    pWaves: 'multiform',
    pr: 'varying',
    prMs: getMin(wholeWaves.map(getOutlinePrMs)),
    prMsByTip: new Map(beats.map(({ tipIndex }, index) => [tipIndex, waves[index]?.prMs])),
  };
}

/** A paced PR counts from the spike. Returns null unless a spike starts most of the P waves. */
function findPacedPrMs(
  spikes: readonly number[],
  qrsOnsets: readonly number[],
  { prMs }: LeadingPWave,
): number | null {
  const delaysMs = qrsOnsets
    .flatMap((onset) => spikes.map((spike) => (onset - spike) * SAMPLE_MS))
    .filter((delayMs) => Math.abs(delayMs - prMs) <= SMALL_BOX_MS);
  return 2 * delaysMs.length > qrsOnsets.length ? getMedian(delaysMs) : null;
}

/** Reads one kind of P wave that leads each non-premature beat by one PR. */
function readLeadingPWaves(
  atrialTrace: Signal,
  spikes: readonly number[],
  ventricles: Ventricles,
): AtrialReading | null {
  const { cleanTips, earlyTips, ectopicRuns, intervals } = ventricles;
  const followsEctopic = (tip: number): boolean =>
    ectopicRuns
      .flat()
      .some((ectopic) => ectopic < tip && tip - ectopic < toSampleCount(ECTOPIC_CLEARANCE_MS));
  const tips = cleanTips.filter((tip) => !earlyTips.includes(tip) && !followsEctopic(tip));
  const qrsOnsets = tips.map((tip) => tip + ventricles.shape.onsetOffset);
  const pWave = findLeadingPWave(atrialTrace, qrsOnsets);
  const isRegular = areRegular(intervals);
  if (!pWave || !(isRegular || hasConstantOutline(atrialTrace, pWave))) return null;

  const { polarity } = pWave;
  const prMs = findPacedPrMs(spikes, qrsOnsets, pWave) ?? pWave.prMs;
  const isTwoToOne =
    isRegular &&
    polarity === 'upright' &&
    !isPartlyCovered(ventricles) &&
    hasAlternateBlockedPWaves(atrialTrace, pWave);
  const earlyPWaves = describePWaves(atrialTrace, locateBeats(ventricles, earlyTips));
  const prMsByTip = new Map<number, number | undefined>(tips.map((tip) => [tip, prMs]));
  earlyTips.forEach((tip, index) => prMsByTip.set(tip, earlyPWaves[index]?.prMs));
  return {
    pWaves: isTwoToOne ? 'alternateBlocked' : polarity,
    pr: classifyPr(prMs),
    prMs,
    prMsByTip,
    earlyPWaves,
  };
}

export function readAtria({ trace, spikes }: Recording, ventricles: Ventricles): AtrialReading {
  const { baseline, tips, earlyTips, intervals } = ventricles;
  if (baseline !== 'level') return describeNoPr(baseline === 'sawtooth' ? 'flutter' : 'absent');
  const atrialTrace = getAtrialTrace(trace, ventricles);
  const leading = readLeadingPWaves(atrialTrace, spikes, ventricles);
  if (isPartlyCovered(ventricles)) return leading ?? describeNoPr('absent');

  const beats = locateBeats(ventricles, tips);
  const isRegular = areRegular(intervals);
  const isEscape = !leading && isRegular && toRateBpm(getMean(intervals)) <= MAX_ESCAPE_RATE_BPM;
  if (isEscape && doPWavesMarchOut(atrialTrace, beats)) return describeNoPr('dissociated');
  const block = isRegular ? null : readSecondDegreeBlock(atrialTrace, beats);
  // Early beats have P waves of their own, even where the sinus node leads all the others.
  const shapedBeats = leading
    ? beats.filter(({ tipIndex }) => !earlyTips.includes(tipIndex))
    : beats;
  return (
    block ?? readMultiformPWaves(atrialTrace, shapedBeats) ?? leading ?? describeNoPr('absent')
  );
}
