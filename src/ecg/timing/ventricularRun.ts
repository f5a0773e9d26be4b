import { createComplex, sampleComplexTiming, type ComplexTiming } from './complexes';
import { sampleCycleMs, sampleImpulseTimes } from './impulseTrain';
import type { LayoutContext, VentricularEvent } from './layout';
import type { Range } from './range';

/** Any wider and the trace is a sine wave, on which the QRS cannot be measured. */
const MAX_QRS_FRACTION_OF_CYCLE = 0.54;
/** However fast the run, its complexes are plainly wide. */
const MIN_RUN_QRS_MS = 142;

type RunMorphology = 'sustained' | 'polymorphic';

export interface RunRanges {
  readonly runRateBpm: Range;
  readonly runSpreadFraction: number;
}

/** The beats of a run. Each T wave fills its cycle, so the trace never rests on the baseline. */
export function sampleRunTiming(
  context: LayoutContext,
  morphology: RunMorphology,
  cycleMs: number,
): ComplexTiming {
  const maxQrsMs = Math.max(MIN_RUN_QRS_MS, MAX_QRS_FRACTION_OF_CYCLE * cycleMs);
  const timing = sampleComplexTiming(context, {
    origin: 'ventricular',
    morphology,
    cycleMs,
    maxQrsMs,
  });
  return { ...timing, qtMs: cycleMs };
}

/** A run that interrupts another rhythm at `startMs`, and lasts past the right edge. */
export function layOutRun(
  context: LayoutContext,
  morphology: RunMorphology,
  { runRateBpm, runSpreadFraction }: RunRanges,
  startMs: number,
): VentricularEvent[] {
  const cycleMs = sampleCycleMs(context.random, runRateBpm);
  const timing = { ...sampleRunTiming(context, morphology, cycleMs), isPremature: true };
  const focus = { cycleMs, spreadMs: runSpreadFraction * cycleMs, startMs };
  return sampleImpulseTimes(context, focus).map((onsetMs) => createComplex(timing, onsetMs));
}
