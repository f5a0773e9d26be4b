import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { createRetrogradePWaves } from '@/ecg/timing/retrogradePWave';

const RATE_BPM: Range = [170, 220];
const CYCLE_SPREAD_MS = 4;
/** A brief T wave followed by a flat segment would pass for a sinus P wave. */
const MAX_QT_FRACTION_OF_CYCLE = 0.9;
const PSEUDO_S_PROBABILITY = 0.4;
/** The visible end of a retrograde P. It ends with the QRS, which would otherwise measure wide. */
const PSEUDO_S_MS = 36;

function layOutTextbook(context: LayoutContext): RhythmLayout {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, RATE_BPM);
  const timing = sampleComplexTiming(random, {
    origin: 'supraventricular',
    // With almost no ST segment, a small QRS and its T wave read as one wide complex.
    morphology: 'tallNarrow',
    cycleMs,
    maxQtMs: MAX_QT_FRACTION_OF_CYCLE * cycleMs,
  });
  const onsetsMs = sampleImpulseTimes(context, { cycleMs, spreadMs: CYCLE_SPREAD_MS });
  const complexes = onsetsMs.map((onsetMs) => createComplex(timing, onsetMs));
  const pWaves =
    random() < PSEUDO_S_PROBABILITY
      ? createRetrogradePWaves(onsetsMs, timing.qrsMs - PSEUDO_S_MS, PSEUDO_S_MS)
      : [];
  return { complexes, pWaves };
}

export const svtLayouts: LayoutsByLevel = { textbook: layOutTextbook, ward: layOutTextbook };
