import {
  getDifferences,
  getMax,
  getMedian,
  getMin,
  getQuantile,
  getRange,
} from '@test/strips/statistics';

import { detrendSignal, rectifySignal, subtractSignal } from '../signal/filters';
import { findBestIndex, findMatch } from '../signal/search';
import {
  SAMPLE_MS,
  decimateSignal,
  getWindow,
  isInSignal,
  listIndices,
  toSampleCount,
  type Signal,
} from '../signal/signal';

import { getBriefWaves } from './findSharpComplexes';
import { areRegular } from './readRegularity';

const QRS_RADIUS_MS = 48;
const MAX_TIMING_ERROR_MS = 48;
const MIN_BURIED_CONCORDANCE = 0.7;
const MIN_BEAT_COUNT = 5;
/** A faster rhythm has no baseline for interference to disturb. */
const MIN_CYCLE_MS = 500;
const TIP_TO_MID_BEAT_MS = 80;
const MIN_DISTURBANCE_MV = 0.038;
const MIN_PEAK_DISTURBANCE_MV = 0.053;
const MIN_RATIO_TO_CLEAN = 2;
/** Waves much larger than the QRS are complexes themselves. */
const MAX_FRACTION_OF_QRS = 0.3;

interface Artifact {
  /** Every complex, those inside the interference included. */
  readonly tips: readonly number[];
  readonly cleanTips: readonly number[];
}

/** Steps the calipers across each gap, and keeps the steps that land on the underlying QRS. */
function addBuriedComplexes(trace: Signal, tips: readonly number[]): number[] {
  const briefWaves = getBriefWaves(trace);
  const cycle = getQuantile(getDifferences(tips), 0.25);
  return tips.flatMap((tip, index) => {
    const gap = (tips[index + 1] ?? tip) - tip;
    const stepCount = Math.round(gap / cycle);
    const buriedTips = listIndices(1, stepCount - 1)
      .map((step) => tip + Math.round((step * gap) / stepCount))
      .map((due) => findMatch(briefWaves, tips[0] ?? 0, due, QRS_RADIUS_MS, MAX_TIMING_ERROR_MS))
      .filter(({ concordance }) => concordance >= MIN_BURIED_CONCORDANCE)
      .map((match) => match.index);
    return [tip, ...buriedTips];
  });
}

/** The median, which unbroken interference raises and a stray P wave does not. */
function getDepartureMv(beat: Signal, other: Signal): number {
  return getMedian(rectifySignal(subtractSignal(beat, other)));
}

/** How far each beat departs from a clean one, which is the beat most like its neighbor. */
function measureDisturbancesMv(trace: Signal, tips: readonly number[], cycleMs: number): number[] {
  const waves = detrendSignal(trace, 160);
  const centers = tips.map((tip) => tip + toSampleCount(TIP_TO_MID_BEAT_MS));
  const beats = centers.map((center) => decimateSignal(getWindow(waves, center, cycleMs / 2)));
  const getBeat = (index: number): Signal => beats[index] as Signal;
  const clean = findBestIndex(
    1,
    beats.length - 2,
    (index) => -getDepartureMv(getBeat(index), getBeat(index - 1)),
  );
  return centers.map((center, index) =>
    isInSignal(trace, center, cycleMs / 3)
      ? getDepartureMv(getBeat(index), getBeat(index === clean ? clean - 1 : clean))
      : NaN,
  );
}

/** Finds a burst of waves through which the underlying complexes keep time; or null. */
export function findArtifact(trace: Signal, underlyingTips: readonly number[]): Artifact | null {
  const tips = addBuriedComplexes(trace, underlyingTips);
  const intervals = getDifferences(tips);
  const cycleMs = getMin(intervals) * SAMPLE_MS;
  if (tips.length < MIN_BEAT_COUNT || cycleMs < MIN_CYCLE_MS || !areRegular(intervals)) return null;

  const disturbancesMv = measureDisturbancesMv(trace, tips, cycleMs);
  const measuredMv = disturbancesMv.filter(Number.isFinite);
  const qrsMv = getRange(getWindow(trace, tips[0] ?? 0, QRS_RADIUS_MS));
  const peakMv = getMax(measuredMv);
  if (peakMv < MIN_PEAK_DISTURBANCE_MV || peakMv > MAX_FRACTION_OF_QRS * qrsMv) return null;

  const minMv = Math.max(MIN_DISTURBANCE_MV, MIN_RATIO_TO_CLEAN * getMin(measuredMv));
  const isDisturbed = disturbancesMv.map((mv) => mv >= minMv);
  const hasBurst = isDisturbed.some((flag, index) => flag && isDisturbed[index + 1]);
  return hasBurst
    ? { tips, cleanTips: tips.filter((_, index) => !isDisturbed[index] && !isDisturbed[index - 1]) }
    : null;
}
