import {
  getDifferences,
  getMax,
  getMean,
  getMedian,
  getMin,
  getRange,
} from '@test/strips/statistics';

import type { SinglePWave } from './atria/pWaveShapes';
import type { AtrialReading } from './atria/readAtria';
import { classifyPr, type Findings } from './findings';
import { SAMPLE_MS, getWindow, listIndices, toRateBpm, type Signal } from './signal/signal';
import { getQtMs } from './ventricles/beatShape';
import type { Ventricles } from './ventricles/readVentricles';

const MIN_RUN_BEAT_COUNT = 3;
const MAX_WAIST_FRACTION = 0.5;
const LONG_QTC_MS = 460;
const MIN_MEASURABLE_T_MV = 0.1;
const MIN_PAUSE_RATIO = 1.7;
const MIN_EARLY_P_MV = 0.125;

type Interruption = Findings['interruption'];

/** Whether the complexes of a run shrink to a waist. A run without a beat after it fills the strip. */
function hasWaist(
  trace: Signal,
  run: readonly number[],
  underlyingTips: readonly number[],
): boolean {
  const cycle = getMin(getDifferences(run));
  const firstTip = getMin(run);
  const lastTip = getMax(underlyingTips) > firstTip ? getMax(run) : trace.length - cycle;
  const sizesMv = listIndices(0, Math.round((lastTip - firstTip) / cycle)).map((step) =>
    getRange(getWindow(trace, firstTip + step * cycle, (cycle * SAMPLE_MS) / 2)),
  );
  return getMin(sizesMv) <= MAX_WAIST_FRACTION * getMax(sizesMv);
}

function readEctopy(
  trace: Signal,
  { ectopicRuns, tips, intervals, shape }: Ventricles,
): Interruption {
  const run = ectopicRuns.find(({ length }) => length >= MIN_RUN_BEAT_COUNT);
  if (!run) return 'ventricularBeat';
  if (!hasWaist(trace, run, tips)) return 'uniformRun';
  const qtcMs = getQtMs(shape) / Math.sqrt(60 / toRateBpm(getMean(intervals)));
  return shape.tWave.sizeMv >= MIN_MEASURABLE_T_MV && qtcMs > LONG_QTC_MS
    ? 'twistingRun'
    : 'polymorphicRun';
}

/** An early P wave is from the junction only if it is inverted and close to its QRS. */
function isFromAtrium(pWave: SinglePWave | null): boolean {
  if (pWave === null || pWave.sizeMv < MIN_EARLY_P_MV) return false;
  return pWave.outline !== 'inverted' || classifyPr(pWave.prMs) !== 'short';
}

/** The event, if any, that breaks into the underlying rhythm. */
export function readInterruption(
  trace: Signal,
  ventricles: Ventricles,
  atria: AtrialReading,
): Interruption {
  const { tips, cleanTips, ectopicRuns, intervals, earlyTips } = ventricles;
  if (cleanTips.length < tips.length) return 'artifact';
  if (ectopicRuns.length > 0) return readEctopy(trace, ventricles);
  // Only a sinus rhythm sets a time at which the next beat is due.
  if (atria.pWaves !== 'upright') return 'none';
  if (getMax(intervals) >= MIN_PAUSE_RATIO * getMedian(intervals)) return 'pause';
  if (earlyTips.length === 0) return 'none';
  const atrialCount = (atria.earlyPWaves ?? []).filter(isFromAtrium).length;
  return 2 * atrialCount > earlyTips.length ? 'atrialBeat' : 'junctionalBeat';
}
