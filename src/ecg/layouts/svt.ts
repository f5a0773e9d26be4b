import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { createRetrogradePWave, RETROGRADE_P_MS } from '@/ecg/timing/retrogradePWave';

const RATE_BPM: Range = [170, 220];
const CYCLE_SPREAD_MS = 4;
const PSEUDO_S_PROBABILITY = 0.4;
/** How far a pseudo-S outlasts the QRS. Any further, and the complex would measure as wide. */
const PSEUDO_S_OVERHANG_MS = 12;

export function layOutSvt(context: LayoutContext): RhythmLayout {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, RATE_BPM);
  const timing = sampleComplexTiming(random, {
    origin: 'supraventricular',
    morphology: 'narrow',
    cycleMs,
    maxQtMs: 0.85 * cycleMs,
  });
  const onsetsMs = sampleImpulseTimes(context, { cycleMs, spreadMs: CYCLE_SPREAD_MS });
  const complexes = onsetsMs.map((onsetMs) => createComplex(timing, onsetMs));
  if (random() >= PSEUDO_S_PROBABILITY) return { complexes, pWaves: [] };
  const pDelayMs = timing.qrsMs + PSEUDO_S_OVERHANG_MS - RETROGRADE_P_MS;
  return {
    complexes,
    pWaves: onsetsMs.map((onsetMs) => createRetrogradePWave(onsetMs + pDelayMs)),
  };
}
