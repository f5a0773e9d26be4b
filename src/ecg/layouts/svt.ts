import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { createRetrogradePWave, RETROGRADE_P_MS } from '@/ecg/timing/retrogradePWave';

const RATE_BPM: Range = [170, 220];
const CYCLE_SPREAD_MS = 4;
/** A low, brief T wave followed by a flat segment would pass for a sinus P wave. */
const MAX_QT_FRACTION_OF_CYCLE = 0.94;
const T_WAVE_GAIN = 1.2;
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
    maxQtMs: MAX_QT_FRACTION_OF_CYCLE * cycleMs,
  });
  const onsetsMs = sampleImpulseTimes(context, { cycleMs, spreadMs: CYCLE_SPREAD_MS });
  const complexes = onsetsMs.map((onsetMs) => createComplex(timing, onsetMs));
  const pDelayMs = timing.qrsMs + PSEUDO_S_OVERHANG_MS - RETROGRADE_P_MS;
  const pWaves =
    random() < PSEUDO_S_PROBABILITY
      ? onsetsMs.map((onsetMs) => createRetrogradePWave(onsetMs + pDelayMs))
      : [];
  return { complexes, pWaves, tWaveGain: T_WAVE_GAIN };
}
