import { createComplex, sampleComplexTiming, type ComplexTiming } from './complexes';
import { requireBeatCount } from './countedBeats';
import { sampleCycleMs, sampleImpulseTimes } from './impulseTrain';
import type { LayoutContext, RhythmLayout, VentricularEvent } from './layout';
import type { Range } from './range';

/** Any wider and the trace is a sine wave, on which the QRS cannot be measured. */
const MAX_QRS_FRACTION_OF_CYCLE = 0.54;
/** However fast the run, its complexes are plainly wide. */
const MIN_RUN_QRS_MS = 142;

interface VentricularRanges {
  readonly rateBpm: Range;
  readonly spreadMs: number;
  readonly qrsRangeMs: Range;
  readonly beatCount: Range;
}

/** A ventricular focus alone. Dissociated P waves would also fit complete heart block. */
export function layOutVentricularRhythm(
  context: LayoutContext,
  { rateBpm, spreadMs, qrsRangeMs, beatCount }: VentricularRanges,
): RhythmLayout | null {
  const cycleMs = sampleCycleMs(context.random, rateBpm);
  const timing = sampleComplexTiming(context, {
    origin: 'ventricular',
    morphology: 'ectopic',
    cycleMs,
    qrsRangeMs,
  });
  const complexes = sampleImpulseTimes(context, { cycleMs, spreadMs }).map((onsetMs) =>
    createComplex(timing, onsetMs),
  );
  return requireBeatCount({ complexes, pWaves: [] }, beatCount);
}

/** The beats of a run. Each T wave fills its cycle, so the trace never rests on the baseline. */
export function sampleRunTiming(
  context: LayoutContext,
  morphology: 'sustained' | 'polymorphic',
  cycleMs: number,
): ComplexTiming {
  const maxQrsMs = Math.max(MIN_RUN_QRS_MS, MAX_QRS_FRACTION_OF_CYCLE * cycleMs);
  const source = {
    origin: 'ventricular',
    isPremature: true,
    morphology,
    cycleMs,
    maxQrsMs,
  } as const;
  return { ...sampleComplexTiming(context, source), qtMs: cycleMs };
}

export function getLastTEndMs(complexes: readonly VentricularEvent[]): number {
  return Math.max(...complexes.map(({ beat }) => beat.tWave.endMs));
}
