import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';

const RATE_BPM: Range = [140, 200];
const CYCLE_SPREAD_FRACTION: Range = [0.04, 0.06];
/** Any wider and the trace is a sine wave, on which the QRS cannot be measured. */
const MAX_QRS_FRACTION_OF_CYCLE = 0.54;

function layOutTextbook(context: LayoutContext): RhythmLayout {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, RATE_BPM);
  const spreadMs = cycleMs * sampleRange(random, CYCLE_SPREAD_FRACTION);
  const maxQrsMs = MAX_QRS_FRACTION_OF_CYCLE * cycleMs;
  const source = { origin: 'ventricular', morphology: 'sustained', cycleMs, maxQrsMs } as const;
  // The T wave fills the cycle, so the trace never rests on the baseline.
  const timing = { ...sampleComplexTiming(random, source), qtMs: cycleMs };
  const onsetsMs = sampleImpulseTimes(context, { cycleMs, spreadMs });
  return { complexes: onsetsMs.map((onsetMs) => createComplex(timing, onsetMs)), pWaves: [] };
}

export const ventricularTachycardiaLayouts: LayoutsByLevel = {
  textbook: layOutTextbook,
  ward: layOutTextbook,
};
