import { differentiateSignal, smoothSignal } from '../signal/filters';
import {
  decimateSignal,
  getSample,
  listIndices,
  toSampleCount,
  type Signal,
} from '../signal/signal';
import { getConcordance, getDifferences, getMean, getQuantile } from '../signal/statistics';
import { areRegular } from '../ventricles/readRegularity';

const MIN_CYCLE_MS = 60_000 / 350;
const MAX_CYCLE_MS = 60_000 / 250;
const CONDUCTION_RATIOS = [2, 3, 4, 5, 6];
const QRS_RADIUS_MS = 68;
const MIN_REPEAT_CONCORDANCE = 0.66;
/** Flutter is unbroken, so little of the trace between complexes is level. */
const MAX_LEVEL_FRACTION = 0.3;
const LEVEL_SLOPE_MV_PER_S = 0.6;

/** The mean R-R interval holds two or more flutter cycles, and a whole number if it is regular. */
function listPossibleCycles(tips: readonly number[]): number[] {
  const intervals = getDifferences(tips);
  const cycles = listIndices(toSampleCount(MIN_CYCLE_MS), toSampleCount(MAX_CYCLE_MS));
  const meanInterval = getMean(intervals);
  if (!areRegular(intervals)) return cycles.filter((cycle) => 2 * cycle <= meanInterval);
  return CONDUCTION_RATIOS.map((ratio) => Math.round(meanInterval / ratio)).filter((cycle) =>
    cycles.includes(cycle),
  );
}

/** The length in samples of an unbroken wave that repeats 250 to 350 times a minute, or null. */
export function findFlutterCycle(trace: Signal, tips: readonly number[]): number | null {
  const slope = differentiateSignal(smoothSignal(trace, 8), 12);
  const qrsRadius = toSampleCount(QRS_RADIUS_MS);
  const isOutsideQrs = trace.map(() => true);
  for (const tip of tips) {
    isOutsideQrs.fill(false, Math.max(0, tip - qrsRadius), tip + qrsRadius + 1);
  }
  const indices = listIndices(0, trace.length - 1).filter((index) => isOutsideQrs[index]);

  const steepness = decimateSignal(indices.map((index) => Math.abs(getSample(slope, index))));
  if (getQuantile(steepness, MAX_LEVEL_FRACTION) < LEVEL_SLOPE_MV_PER_S) return null;

  const cycles = listPossibleCycles(tips);
  const concordances = cycles.map((cycle) => {
    const pairedIndices = indices.filter((index) => isOutsideQrs[index + cycle]);
    return getConcordance(
      pairedIndices.map((index) => getSample(slope, index)),
      pairedIndices.map((index) => getSample(slope, index + cycle)),
    );
  });
  const best = Math.max(...concordances);
  return best >= MIN_REPEAT_CONCORDANCE ? (cycles[concordances.indexOf(best)] ?? null) : null;
}

/** Subtracts the neighboring flutter cycle, which leaves each QRS on a level baseline. */
export function cancelFlutter(trace: Signal, cycle: number): Signal {
  return trace.map(
    (value, index) => value - getSample(trace, index < cycle ? index + cycle : index - cycle),
  );
}
