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
import { getConcordance, getDifferences, getMax, getMean, getQuantile } from '../signal/statistics';
import { areRegular } from './readRegularity';

const CYCLE_MS = { min: 60_000 / 350, max: 60_000 / 245 };
const QRS_MS = { beforeTip: 56, afterTip: 68 };
const MAX_RR_MS = 1600;
const MAX_CONDUCTION_JITTER_MS = 16;
/** Flutter is unbroken, so little of the trace between complexes is level. */
const MAX_LEVEL_FRACTION = 0.3;
const SLOPE_MV_PER_S = { level: 0.5, gentle: 0.8 };
/**
 * Steep waves that time the complexes support flutter. An upright P wave opposes it, because in
 * sinus tachycardia the T and P waves can lie one flutter cycle apart and look somewhat alike.
 */
const MIN_REPEAT_CONCORDANCE = { withSupport: 0.46, alone: 0.64, withUprightP: 0.88 };
const P_PEAK_TO_TIP_MS = { usual: 136, tolerance: 32 };
const MIN_P_MV = 0.04;

/** Whether each R-R interval holds a whole number of cycles, as it does at a fixed conduction time. */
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

/** Whether an upright wave peaks where a sinus P wave would. */
function hasUprightP(trace: Signal, tips: readonly number[]): boolean {
  const { usual, tolerance } = P_PEAK_TO_TIP_MS;
  const radiusMs = usual - QRS_MS.beforeTip;
  const wave = averageWindows(
    trace,
    tips.map((tip) => tip - toSampleCount(usual)),
    radiusMs,
  );
  return (
    getMax(
      getWindow(getWaveHeights(wave, radiusMs - tolerance), toSampleCount(radiusMs), tolerance),
    ) >= MIN_P_MV
  );
}

/** The length in samples of an unbroken wave that repeats 250 to 350 times a minute, or null. */
export function findFlutterCycle(trace: Signal, tips: readonly number[]): number | null {
  const intervals = getDifferences(tips);
  if (getMax(getDifferences([0, ...tips, trace.length])) > toSampleCount(MAX_RR_MS)) return null;
  const isVisible = maskSpans(
    trace,
    tips.map((tip) => [
      tip - toSampleCount(QRS_MS.beforeTip),
      tip + toSampleCount(QRS_MS.afterTip),
    ]),
  );
  const indices = listIndices(0, trace.length - 1).filter(
    (index) => isVisible[index] && index % 2 === 0,
  );
  const slope = differentiateSignal(smoothSignal(trace, 8), 12);
  const steepnesses = indices.map((index) => Math.abs(getSample(slope, index)));
  const lowSteepness = getQuantile(steepnesses, MAX_LEVEL_FRACTION);
  if (lowSteepness < SLOPE_MV_PER_S.level) return null;

  const cycles = listPossibleCycles(intervals);
  const concordances = cycles.map((cycle) => {
    const pairedIndices = indices.filter((index) => isVisible[index + cycle]);
    return getConcordance(
      pairedIndices.map((index) => getSample(slope, index)),
      pairedIndices.map((index) => getSample(slope, index + cycle)),
    );
  });
  const repetition = getMax(concordances);
  const cycle = cycles[concordances.indexOf(repetition)];
  if (cycle === undefined) return null;
  const isSupported =
    dividesIntervals(cycle, intervals) &&
    (lowSteepness >= SLOPE_MV_PER_S.gentle || !areRegular(intervals));
  const evidence = isSupported ? 'withSupport' : 'alone';
  return repetition >= MIN_REPEAT_CONCORDANCE[hasUprightP(trace, tips) ? 'withUprightP' : evidence]
    ? cycle
    : null;
}

/** Subtracts the neighboring flutter cycle, which leaves each QRS on a level baseline. */
export function cancelFlutter(trace: Signal, cycle: number): Signal {
  return trace.map(
    (value, index) => value - getSample(trace, index < cycle ? index + cycle : index - cycle),
  );
}
