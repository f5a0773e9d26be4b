import {
  getConcordance,
  getDifferences,
  getMax,
  getMean,
  getMin,
  getQuantile,
} from '@test/strips/statistics';

import { differentiateSignal, getWaveHeights, smoothSignal } from '../signal/filters';
import {
  averageWindows,
  getSample,
  getWindow,
  listIndices,
  maskSpans,
  toSampleCount,
  type Signal,
} from '../signal/signal';

import { areRegular } from './readRegularity';

const CYCLE_MS = { min: 60_000 / 350, max: 60_000 / 245 };
const QRS_MS = { beforeTip: 56, afterTip: 68 };
const MAX_RR_MS = 1600;
const MAX_CONDUCTION_JITTER_MS = 16;
/** Flutter is unbroken, so little of the trace between complexes is level. */
const MAX_LEVEL_FRACTION = 0.3;
const SLOPE_MV_PER_S = { level: 0.5, gentle: 0.88 };
/**
 * Steep waves that time the complexes support flutter. An upright P wave opposes it, because in
 * sinus tachycardia the T and P waves can lie one flutter cycle apart and look somewhat alike.
 */
const MIN_REPEAT_CONCORDANCE = { withSupport: 0.53, alone: 0.64, withUprightP: 0.88 };
const P_PEAK_TO_TIP_MS = { usual: 136, tolerance: 32 };
const BURST = { partCount: 5, minRatio: 2 };
const MIN_P_MV = 0.04;

/** The trace between the complexes. */
interface Baseline {
  readonly slope: Signal;
  readonly isVisible: readonly boolean[];
  /** Every second visible index, which is enough for waves this slow. */
  readonly indices: readonly number[];
}

/** Whether each R-R interval holds a whole number of cycles, two or more. */
function dividesIntervals(cycle: number, intervals: readonly number[]): boolean {
  const errors = intervals.map((interval) =>
    Math.abs(interval - cycle * Math.max(2, Math.round(interval / cycle))),
  );
  return getMean(errors) <= toSampleCount(MAX_CONDUCTION_JITTER_MS);
}

/** In samples. Where the conduction ratio varies, the conduction time can vary too. */
function listPossibleCycles(intervals: readonly number[]): number[] {
  return listIndices(toSampleCount(CYCLE_MS.min), toSampleCount(CYCLE_MS.max)).filter((cycle) =>
    areRegular(intervals) ? dividesIntervals(cycle, intervals) : 2 * cycle <= getMean(intervals),
  );
}

function comesInBursts(steepnesses: readonly number[]): boolean {
  const length = steepnesses.length / BURST.partCount;
  const means = listIndices(0, BURST.partCount - 1).map((part) =>
    getMean(steepnesses.slice(part * length, (part + 1) * length)),
  );
  return getMax(means) > BURST.minRatio * getMin(means);
}

/** Whether an upright wave peaks where a sinus P wave would. */
function hasUprightP(trace: Signal, tips: readonly number[]): boolean {
  const { usual, tolerance } = P_PEAK_TO_TIP_MS;
  const radiusMs = usual - QRS_MS.beforeTip;
  const duePeaks = tips.map((tip) => tip - toSampleCount(usual));
  const heights = getWaveHeights(averageWindows(trace, duePeaks, radiusMs), radiusMs - tolerance);
  return getMax(getWindow(heights, toSampleCount(radiusMs), tolerance)) >= MIN_P_MV;
}

function getBaseline(trace: Signal, tips: readonly number[]): Baseline {
  const [before, after] = [toSampleCount(QRS_MS.beforeTip), toSampleCount(QRS_MS.afterTip)];
  const isVisible = maskSpans(
    trace,
    tips.map((tip) => [tip - before, tip + after]),
  );
  return {
    slope: differentiateSignal(smoothSignal(trace, 8), 12),
    isVisible,
    indices: listIndices(0, trace.length - 1).filter(
      (index) => isVisible[index] && index % 2 === 0,
    ),
  };
}

function measureRepetition({ slope, isVisible, indices }: Baseline, cycle: number): number {
  const pairedIndices = indices.filter((index) => isVisible[index + cycle]);
  return getConcordance(
    pairedIndices.map((index) => getSample(slope, index)),
    pairedIndices.map((index) => getSample(slope, index + cycle)),
  );
}

/** The length in samples of an unbroken wave that repeats 250 to 350 times a minute, or null. */
export function findFlutterCycle(trace: Signal, tips: readonly number[]): number | null {
  if (getMax(getDifferences([0, ...tips, trace.length])) > toSampleCount(MAX_RR_MS)) return null;
  const baseline = getBaseline(trace, tips);
  const steepnesses = baseline.indices.map((index) => Math.abs(getSample(baseline.slope, index)));
  const lowSteepness = getQuantile(steepnesses, MAX_LEVEL_FRACTION);
  if (lowSteepness < SLOPE_MV_PER_S.level || comesInBursts(steepnesses)) return null;

  const intervals = getDifferences(tips);
  const cycles = listPossibleCycles(intervals);
  const repetitions = cycles.map((cycle) => measureRepetition(baseline, cycle));
  const cycle = cycles[repetitions.indexOf(getMax(repetitions))];
  if (cycle === undefined) return null;

  const isSteepOrVariable = lowSteepness >= SLOPE_MV_PER_S.gentle || !areRegular(intervals);
  const support = isSteepOrVariable && dividesIntervals(cycle, intervals) ? 'withSupport' : 'alone';
  const minRepetition = MIN_REPEAT_CONCORDANCE[hasUprightP(trace, tips) ? 'withUprightP' : support];
  return getMax(repetitions) >= minRepetition ? cycle : null;
}

/** Subtracts the neighboring flutter cycle, which leaves each QRS on a level baseline. */
export function cancelFlutter(trace: Signal, cycle: number): Signal {
  return trace.map(
    (value, index) => value - getSample(trace, index < cycle ? index + cycle : index - cycle),
  );
}
