import type { Findings } from '../findings';

import { SAMPLE_MS } from '../signal/signal';
import { getDifferences, getMedian, getRange } from '../signal/statistics';
import { classifyPr } from '../textbookLimits';
import type { MeasuredBeat } from '../ventricles/measureBeats';
import { areRegular } from '../ventricles/readRegularity';
import type { PWave } from './findPWaves';
import { marchOutPWaves } from './marchOutPWaves';

const MAX_PR_MS = 440;
const MAX_CONSTANT_PR_RANGE_MS = 40;
const MIN_DISSOCIATED_RATE_RATIO = 1.25;

export interface AtrialReading extends Pick<Findings, 'pWaves' | 'pr'> {
  /** The shortest PR where it lengthens; null unless a related P wave leads each QRS. */
  readonly prMs: number | null;
}

interface Cycle {
  /** From the last P wave since the previous QRS; Infinity without one. */
  readonly prMs: number;
  readonly hasBlockedP: boolean;
}

export function listCycles(pWaves: readonly PWave[], beats: readonly MeasuredBeat[]): Cycle[] {
  return beats.flatMap((beat, index) => {
    const fromIndex = beats[index - 1]?.onsetIndex ?? -Infinity;
    const waves = pWaves.filter(
      ({ peakIndex }) => peakIndex > fromIndex && peakIndex < beat.onsetIndex,
    );
    // The first beat's P wave can be off the strip.
    if (beat.isEctopic || (index === 0 && waves.length === 0)) return [];
    const prMs = (beat.onsetIndex - (waves.at(-1)?.onsetIndex ?? -Infinity)) * SAMPLE_MS;
    return [{ prMs, hasBlockedP: waves.length > 1 }];
  });
}

/** The PR that every cycle shares, or null. */
export function findConstantPrMs(cycles: readonly Cycle[]): number | null {
  const intervalsMs = cycles.map((cycle) => cycle.prMs);
  const isConstant =
    Math.max(...intervalsMs) <= MAX_PR_MS && getRange(intervalsMs) <= MAX_CONSTANT_PR_RANGE_MS;
  return cycles.length > 1 && isConstant ? getMedian(intervalsMs) : null;
}

function doesPrLengthenAndReset(cycles: readonly Cycle[]): boolean {
  return cycles.every(({ prMs, hasBlockedP }, index) => {
    const previous = cycles[index - 1];
    if (prMs > MAX_PR_MS) return false;
    if (!previous) return true;
    return hasBlockedP ? prMs < previous.prMs && !previous.hasBlockedP : prMs > previous.prMs;
  });
}

/** Relates upright P waves to the QRS complexes; null if they neither lead them nor march out. */
export function readConduction(
  pWaves: readonly PWave[],
  beats: readonly MeasuredBeat[],
): AtrialReading | null {
  const atrialCycle = marchOutPWaves(pWaves, beats);
  const cycles = listCycles(pWaves, beats);
  // An extra wave that does not march out with the others is an artifact or a U wave.
  const hasBlockedP = atrialCycle !== null && cycles.some((cycle) => cycle.hasBlockedP);

  const prMs = findConstantPrMs(cycles);
  if (prMs !== null) {
    const conducted = beats.some((beat) => beat.isEctopic) ? 'sinusBeatsOnly' : 'upright';
    return { pWaves: hasBlockedP ? 'someBlocked' : conducted, pr: classifyPr(prMs), prMs };
  }

  // Complexes that followed their P waves after a changing delay could not be evenly spaced.
  const intervals = getDifferences(beats.map((beat) => beat.tipIndex));
  if (areRegular(intervals)) {
    const areAtriaFaster =
      getMedian(intervals) >= MIN_DISSOCIATED_RATE_RATIO * (atrialCycle ?? Infinity);
    return areAtriaFaster ? { pWaves: 'dissociated', pr: 'unrelated', prMs: null } : null;
  }

  if (!hasBlockedP || !doesPrLengthenAndReset(cycles)) return null;
  const shortestPrMs = Math.min(...cycles.map((cycle) => cycle.prMs));
  return { pWaves: 'someBlocked', pr: 'lengthening', prMs: shortestPrMs };
}
