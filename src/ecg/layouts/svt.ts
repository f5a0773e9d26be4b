import { MS_PER_MINUTE } from '@/ecg/paperScale';
import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs, sampleImpulseTimes, type Pacemaker } from '@/ecg/timing/impulseTrain';
import { createRetrogradePWaves } from '@/ecg/timing/junctionalBeats';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import { sampleQuantiles, sampleRange, type Quantiles, type Range } from '@/ecg/timing/range';
import { sampleItem } from '@/random/sampling';

interface RetrogradeP {
  readonly qrsEndToOnsetMs: number;
  readonly durationMs: number;
}

const RATE_BPM: Range = [170, 220];
const CYCLE_SPREAD_MS = 4;
/** A brief T wave followed by a flat segment would pass for a sinus P wave. */
const MAX_QT_FRACTION_OF_CYCLE = 0.9;
const PSEUDO_S_PROBABILITY = 0.4;
/** The visible end of a retrograde P. It ends with the QRS, which would otherwise measure wide. */
const PSEUDO_S: RetrogradeP = { qrsEndToOnsetMs: -36, durationMs: 36 };

const WARD_RATE_BPM: Quantiles = [153, 157, 163, 172, 188, 230];
const WARD_SPREAD_MS: Range = [3, 20];
/** Null for a hidden P wave. */
const BURIED_P_WAVES = [null, null, PSEUDO_S];
/** It comes later where the circuit includes an accessory pathway. */
const LATE_P_WAVE: RetrogradeP = { qrsEndToOnsetMs: 32, durationMs: 54 };
/** Up to 180, some courses would name a strip with a plain inverted P junctional tachycardia. */
const MIN_LATE_P_RATE_BPM = 185;

function layOutCircuit(
  context: LayoutContext,
  circuit: Pacemaker,
  samplePWave: () => RetrogradeP | null,
): RhythmLayout {
  const { cycleMs } = circuit;
  const timing = sampleComplexTiming(context, {
    origin: 'supraventricular',
    // With almost no ST segment, a small QRS and its T wave read as one wide complex.
    morphology: 'tallNarrow',
    cycleMs,
    maxQtMs: MAX_QT_FRACTION_OF_CYCLE * cycleMs,
  });
  const onsetsMs = sampleImpulseTimes(context, circuit);
  const complexes = onsetsMs.map((onsetMs) => createComplex(timing, onsetMs));
  const pWave = samplePWave();
  if (!pWave) return { complexes, pWaves: [] };
  const delayMs = timing.qrsMs + pWave.qrsEndToOnsetMs;
  return { complexes, pWaves: createRetrogradePWaves(onsetsMs, delayMs, pWave.durationMs) };
}

function layOutTextbook(context: LayoutContext): RhythmLayout {
  const { random } = context;
  const circuit = { cycleMs: sampleCycleMs(random, RATE_BPM), spreadMs: CYCLE_SPREAD_MS };
  return layOutCircuit(context, circuit, () => (random() < PSEUDO_S_PROBABILITY ? PSEUDO_S : null));
}

function layOutWard(context: LayoutContext): RhythmLayout {
  const { random } = context;
  const rateBpm = sampleQuantiles(random, WARD_RATE_BPM);
  const pWaves = rateBpm < MIN_LATE_P_RATE_BPM ? BURIED_P_WAVES : [null, PSEUDO_S, LATE_P_WAVE];
  const circuit = {
    cycleMs: MS_PER_MINUTE / rateBpm,
    spreadMs: sampleRange(random, WARD_SPREAD_MS),
  };
  return layOutCircuit(context, circuit, () => sampleItem(random, pWaves));
}

export const svtLayouts: LayoutsByLevel = { textbook: layOutTextbook, ward: layOutWard };
