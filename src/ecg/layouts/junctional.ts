import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';
import { createRetrogradePWaves } from '@/ecg/timing/retrogradePWave';
import { sampleItem } from '@/random/sampling';

const RATE_BPM: Range = [42, 56];
const CYCLE_SPREAD_MS = 24;
const P_POSITIONS = ['before', 'after', 'hidden'] as const;
/** Shorter than a sinus P wave, because both atria depolarize at once from the septum. */
const P_DURATION_MS = 66;
/** Leaves a flat PR segment, without which the P wave reads as a wide Q wave. */
const PR_MS: Range = [88, 98];
const QRS_END_TO_P_MS: Range = [28, 48];

function layOutTextbook(context: LayoutContext): RhythmLayout {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, RATE_BPM);
  const timing = sampleComplexTiming(random, {
    origin: 'junctional',
    morphology: 'narrow',
    cycleMs,
  });
  const pPosition = sampleItem(random, P_POSITIONS);
  const prMs = pPosition === 'before' ? Math.round(sampleRange(random, PR_MS)) : null;
  const onsetsMs = sampleImpulseTimes(context, { cycleMs, spreadMs: CYCLE_SPREAD_MS });
  const complexes = onsetsMs.map((onsetMs) => createComplex(timing, onsetMs, prMs));
  if (pPosition === 'hidden') return { complexes, pWaves: [] };
  const pDelayMs = prMs === null ? timing.qrsMs + sampleRange(random, QRS_END_TO_P_MS) : -prMs;
  return { complexes, pWaves: createRetrogradePWaves(onsetsMs, pDelayMs, P_DURATION_MS) };
}

export const junctionalLayouts: LayoutsByLevel = { textbook: layOutTextbook, ward: layOutTextbook };
