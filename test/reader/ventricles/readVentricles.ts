import { getDifferences, getMedian, getMin } from '@test/strips/statistics';

import { SAMPLE_MS, type Signal } from '../signal/signal';

import { measureMergedShape, measureShape, type BeatShape } from './beatShape';
import { findArtifact } from './findArtifact';
import { findEctopicRuns } from './findEctopicRuns';
import { findUnderlyingComplexes } from './findUnderlyingComplexes';
import { cancelFlutter, findFlutterCycle } from './flutterBaseline';
import { areRegular, endsEarly } from './readRegularity';

const MAX_RATIO_TO_SHORTEST_CYCLE = 1.2;

interface Complexes {
  /** The tips of the underlying rhythm's complexes. */
  readonly tips: readonly number[];
  /** Those of `tips` that no artifact covers. */
  readonly cleanTips: readonly number[];
  /** The tips of wide ectopic complexes, grouped where they are consecutive. */
  readonly ectopicRuns: readonly (readonly number[])[];
}

interface Outline {
  /** That of the underlying complexes. */
  readonly shape: BeatShape;
  /** What lies between them. */
  readonly baseline: 'level' | 'sawtooth' | 'none';
}

export interface Ventricles extends Complexes, Outline {
  /** The R-R intervals of the underlying rhythm, in samples. */
  readonly intervals: readonly number[];
  /** Those of `tips` that come abruptly early. */
  readonly earlyTips: readonly number[];
}

function findInterruptions(trace: Signal, tips: readonly number[]): Complexes {
  const artifact = findArtifact(trace, tips);
  if (artifact) return { ...artifact, ectopicRuns: [] };
  return { tips, cleanTips: tips, ectopicRuns: findEctopicRuns(trace, tips) };
}

/** Whether ectopic complexes or an artifact cover a part of the strip. */
export function isPartlyCovered({ tips, cleanTips, ectopicRuns }: Complexes): boolean {
  return ectopicRuns.length > 0 || cleanTips.length < tips.length;
}

function listUnderlyingIntervals({ tips, ectopicRuns }: Complexes): number[] {
  const gaps = getDifferences(tips);
  const unbroken = gaps.filter((gap, index) => {
    const fromIndex = tips[index] as number;
    return !ectopicRuns.flat().some((tip) => tip > fromIndex && tip < fromIndex + gap);
  });
  // In bigeminy, each gap holds an ectopic beat and lasts two cycles.
  return unbroken.length > 0 ? unbroken : gaps.map((gap) => gap / 2);
}

/** Takes the T wave from the beats that no ectopic complex follows, if there are any. */
function measureAroundEctopy(
  trace: Signal,
  { cleanTips, ectopicRuns }: Complexes,
  cycleMs: number,
): BeatShape {
  const shape = measureShape(trace, cleanTips, cycleMs);
  if (ectopicRuns.length === 0) return shape;
  const boundaryIndexes = [...ectopicRuns.flat(), trace.length];
  const clearTips = cleanTips.filter((tip, tipIndex) =>
    boundaryIndexes.every(
      (index) => index < tip || index > (cleanTips[tipIndex + 1] ?? trace.length),
    ),
  );
  return clearTips.length === 0
    ? shape
    : { ...shape, tWave: measureShape(trace, clearTips, cycleMs).tWave };
}

/** The cycle that bounds a T wave. */
function getShortCycleMs(intervals: readonly number[]): number {
  return (
    SAMPLE_MS * Math.min(getMedian(intervals), MAX_RATIO_TO_SHORTEST_CYCLE * getMin(intervals))
  );
}

/** The outline of complexes that have no level baseline between them; null for any others. */
function measureWithoutBaseline(trace: Signal, tips: readonly number[]): Outline | null {
  const intervals = getDifferences(tips);
  const cycleMs = getShortCycleMs(intervals);
  const mergedShape = areRegular(intervals) ? measureMergedShape(trace, tips, cycleMs) : null;
  if (mergedShape) return { shape: mergedShape, baseline: 'none' };
  const flutterCycle = findFlutterCycle(trace, tips);
  if (flutterCycle === null) return null;
  return {
    shape: measureShape(cancelFlutter(trace, flutterCycle), tips, cycleMs),
    baseline: 'sawtooth',
  };
}

/** Returns null for a trace with fewer than two complexes. */
export function readVentricles(trace: Signal): Ventricles | null {
  const tips = findUnderlyingComplexes(trace);
  if (tips.length < 2) return null;
  const outline = measureWithoutBaseline(trace, tips);
  if (outline)
    return {
      ...outline,
      tips,
      cleanTips: tips,
      ectopicRuns: [],
      intervals: getDifferences(tips),
      earlyTips: [],
    };

  const complexes = findInterruptions(trace, tips);
  const intervals = listUnderlyingIntervals(complexes);
  const shape = measureAroundEctopy(trace, complexes, getShortCycleMs(intervals));
  const earlyTips = isPartlyCovered(complexes)
    ? []
    : tips.filter((_, index) => endsEarly(intervals, index - 1));
  return { ...complexes, shape, baseline: 'level', intervals, earlyTips };
}
