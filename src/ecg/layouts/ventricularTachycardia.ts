import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';

const RATE_BPM: Range = [140, 200];
const CYCLE_SPREAD_FRACTION: Range = [0.04, 0.06];

export function layOutVentricularTachycardia(context: LayoutContext): RhythmLayout {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, RATE_BPM);
  const spreadMs = cycleMs * sampleRange(random, CYCLE_SPREAD_FRACTION);
  const timing = {
    ...sampleComplexTiming(random, { origin: 'ventricular', morphology: 'sustained', cycleMs }),
    // The T wave fills the cycle, so the trace never rests on the baseline.
    qtMs: cycleMs,
  };
  const onsetsMs = sampleImpulseTimes(context, { cycleMs, spreadMs });
  return { complexes: onsetsMs.map((onsetMs) => createComplex(timing, onsetMs)), pWaves: [] };
}
