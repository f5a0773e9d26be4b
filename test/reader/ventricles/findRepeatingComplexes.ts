import { findPeaks } from '../signal/search';
import {
  SAMPLE_MS,
  decimateSignal,
  listIndices,
  toSampleCount,
  type Signal,
} from '../signal/signal';
import { getConcordance, getMean, getRootMeanSquare } from '../signal/statistics';

const MIN_CYCLE_MS = 220;
const MAX_CYCLE_MS = 600;
const MIN_REPEAT_CONCORDANCE = 0.85;
const REFRACTORY_CYCLE_FRACTION = 0.7;

/** The tips of a continuous wave; none unless its shape repeats at a tachycardia's rate. */
export function findRepeatingComplexes(waves: Signal): number[] {
  const cycle = listIndices(toSampleCount(MIN_CYCLE_MS), toSampleCount(MAX_CYCLE_MS)).find(
    (lag) =>
      getConcordance(
        decimateSignal(waves, lag),
        decimateSignal(waves, 0, waves.length - 1 - lag),
      ) >= MIN_REPEAT_CONCORDANCE,
  );
  if (cycle === undefined) return [];

  // The QRS is taller and briefer than its T wave, so the skew has the sign of the QRS.
  const polarity = Math.sign(getMean(waves.map((value) => value * value * value)));
  return findPeaks(
    waves.map((value) => polarity * value),
    getRootMeanSquare(waves) / 2,
    REFRACTORY_CYCLE_FRACTION * cycle * SAMPLE_MS,
  );
}
