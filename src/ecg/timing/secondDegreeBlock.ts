import { COUNTING_WINDOW_MS } from '@/ecg/paperScale';
import type { Morphology } from '@/ecg/strip';
import { sampleUniform } from '@/random/sampling';

import { createComplex, sampleComplexTiming } from './complexes';
import type { Pacemaker } from './impulseTrain';
import { getMeanRateBpm } from './intervals';
import type { LayoutContext, RhythmLayout } from './layout';
import { sampleRange, type Range } from './range';
import { MIN_TP_SEGMENT_MS, sampleSinusPWaves, STEADY_SPREAD_MS } from './sinusRhythm';
import { summarizeLayout } from './summarizeLayout';

const EARLIEST_GROUP_START_MS = 80;
/** Room after a group for the next P wave, its QRS and any accumulated drift. */
const NEXT_BEAT_MS = 480;

interface ConductionPattern {
  readonly atrialCycleMs: number;
  /** The PR of each conducted beat in a group. One blocked P wave ends the group. */
  readonly prsMs: readonly number[];
  readonly morphology: Morphology;
}

/** `getPrMs` returns null for the index of a blocked P wave. */
function conductPWaves(
  context: LayoutContext,
  sinusNode: Pacemaker,
  source: { morphology: Morphology; maxQtMs: number },
  getPrMs: (index: number) => number | null,
): RhythmLayout {
  const pWaves = sampleSinusPWaves(context, sinusNode, (index) =>
    getPrMs(index) === null ? 'blocked' : 'conducted',
  );
  const { cycleMs } = sinusNode;
  const timing = sampleComplexTiming(context, { origin: 'sinus', cycleMs, ...source });
  const complexes = pWaves.flatMap(({ onsetMs }, index) => {
    const prMs = getPrMs(index);
    return prMs === null ? [] : createComplex(timing, onsetMs + prMs, prMs);
  });
  return { pWaves, complexes };
}

/** A whole group, its blocked P and the next conducted beat fall in the marked six seconds. */
export function layOutSecondDegreeBlock(
  context: LayoutContext,
  { atrialCycleMs, prsMs, morphology }: ConductionPattern,
): RhythmLayout {
  const groupSize = prsMs.length + 1;
  const groupMs = groupSize * atrialCycleMs;
  const latestStartMs = Math.min(groupMs, COUNTING_WINDOW_MS - groupMs - NEXT_BEAT_MS);
  const groupStartMs = sampleUniform(context.random, EARLIEST_GROUP_START_MS, latestStartMs);
  const maxQtMs = atrialCycleMs - STEADY_SPREAD_MS / 2 - Math.max(...prsMs) - MIN_TP_SEGMENT_MS;
  return conductPWaves(
    context,
    { cycleMs: atrialCycleMs, spreadMs: STEADY_SPREAD_MS, startMs: groupStartMs - groupMs },
    { morphology, maxQtMs },
    (index) => prsMs[index % groupSize] ?? null,
  );
}

/** The sinus node keeps less exact time, though calipers still march through a pause. */
const WARD_SPREAD_MS: Range = [8, 26];
/** A P wave may start on the tail of the T wave before it. */
const MAX_TP_OVERLAP_MS = 25;
/** A long PR at a fast rate would squeeze the QT below this. */
const MIN_QT_MS = 340;
const MAX_RATE_DIFFERENCE = 0.035;

interface WardConductionPattern extends Omit<ConductionPattern, 'prsMs'> {
  /** Returns the PR of each conducted beat in the next group. */
  readonly sampleGroup: () => readonly number[];
  /** How many conducted beats of a group must be seen before its blocked P, at most. */
  readonly shownBeatCount: number;
}

/** Whether averaging every interval on the strip gives about the rate that whole groups give. */
function hasOneRate(layout: RhythmLayout, durationMs: number): boolean {
  const { rateBpm, rrMs } = summarizeLayout(layout, durationMs);
  return Math.abs(getMeanRateBpm(rrMs) - rateBpm) <= MAX_RATE_DIFFERENCE * rateBpm;
}

/**
 * Groups may differ in length. Returns null unless the marked six seconds show a blocked P wave,
 * the beats before it and the beat after it.
 */
export function layOutWardSecondDegreeBlock(
  context: LayoutContext,
  { atrialCycleMs, morphology, sampleGroup, shownBeatCount }: WardConductionPattern,
): RhythmLayout | null {
  const { random, durationMs } = context;
  const shownGroup = sampleGroup();
  const earliestMs =
    EARLIEST_GROUP_START_MS + Math.min(shownBeatCount, shownGroup.length) * atrialCycleMs;
  const latestMs = COUNTING_WINDOW_MS - atrialCycleMs - NEXT_BEAT_MS;
  if (earliestMs > latestMs) return null;
  const blockedMs = sampleUniform(random, earliestMs, latestMs);
  const blockedIndex = Math.ceil(blockedMs / atrialCycleMs) + 1;
  // One entry for each P wave, and null for a blocked one.
  const prsMs: (number | null)[] = [...shownGroup];
  while (prsMs.length < blockedIndex) prsMs.unshift(...sampleGroup(), null);
  prsMs.splice(0, prsMs.length - blockedIndex);
  while (prsMs.length < durationMs / atrialCycleMs + 5) prsMs.push(null, ...sampleGroup());
  const spreadMs = sampleRange(random, WARD_SPREAD_MS);
  const longestPrMs = Math.max(...prsMs.filter((prMs) => prMs !== null));
  const maxQtMs = atrialCycleMs - spreadMs / 2 - longestPrMs + MAX_TP_OVERLAP_MS;
  if (maxQtMs < MIN_QT_MS) return null;
  const startMs = blockedMs - blockedIndex * atrialCycleMs;
  const sinusNode = { cycleMs: atrialCycleMs, spreadMs, startMs };
  const layout = conductPWaves(
    context,
    sinusNode,
    { morphology, maxQtMs },
    (index) => prsMs[index] ?? null,
  );
  return hasOneRate(layout, durationMs) ? layout : null;
}
