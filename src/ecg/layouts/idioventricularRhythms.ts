import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { requireBeatCount } from '@/ecg/timing/countedBeats';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';

interface Ranges {
  readonly rateBpm: Range;
  readonly spreadMs: number;
  readonly qrsRangeMs: Range;
  readonly beatCount: Range;
}

/** A ventricular focus alone. Dissociated P waves would also fit complete heart block. */
function layOut(
  context: LayoutContext,
  { rateBpm, spreadMs, qrsRangeMs, beatCount }: Ranges,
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

/** Four complexes in six seconds would count as 40, and two cannot show a regular rhythm. */
export const idioventricularLayouts = bindRanges(layOut, {
  textbook: { rateBpm: [30, 36], spreadMs: 24, qrsRangeMs: [160, 200], beatCount: [3, 3] },
  ward: { rateBpm: [23, 38], spreadMs: 56, qrsRangeMs: [145, 210], beatCount: [3, 3] },
});

/** Some courses put its lower limit at 50, and ten complexes in six seconds would count as 100. */
export const acceleratedIdioventricularLayouts = bindRanges(layOut, {
  textbook: { rateBpm: [56, 90], spreadMs: 20, qrsRangeMs: [160, 200], beatCount: [6, 9] },
  ward: { rateBpm: [53, 96], spreadMs: 36, qrsRangeMs: [140, 200], beatCount: [6, 9] },
});
