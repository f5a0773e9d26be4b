import { createComplex, getCountedBeats, sampleComplexTiming } from '@/ecg/timing/complexes';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import { getDifferences, getSpread } from '@/ecg/timing/intervals';
import type { LayoutContext, RhythmLayout, VentricularEvent } from '@/ecg/timing/layout';
import { sampleFibrillation, type FibrillationRanges } from '@/ecg/timing/fibrillation';
import { sampleRange, type Range } from '@/ecg/timing/range';

const MEAN_RATE_BPM: Range = [70, 140];
const RR_DEVIATION_FRACTION: Range = [0.26, 0.42];
const MIN_RR_MS = 300;
const MIN_RR_SPREAD_MS = 160;
const VISIBLE_RR_CHANGE_MS = 60;
/** T waves are flatter in real AF, which also leaves the fibrillatory waves in view. */
const T_WAVE_GAIN = 0.6;
const WAVE_RANGES: FibrillationRanges = {
  frequencyHz: [5.2, 7.6],
  fineProbability: 0.6,
  peakToPeakMv: { fine: [0.05, 0.07], coarse: [0.1, 0.15] },
  minPeakToPeakMv: 0.04,
};

function isPlainlyIrregular(complexes: readonly VentricularEvent[]): boolean {
  const rrMs = getDifferences(getCountedBeats(complexes).map(({ peakMs }) => peakMs));
  const changesMs = getDifferences(rrMs);
  const visibleChanges = changesMs.filter((changeMs) => Math.abs(changeMs) >= VISIBLE_RR_CHANGE_MS);
  return getSpread(rrMs) >= MIN_RR_SPREAD_MS && visibleChanges.length * 2 >= changesMs.length;
}

export function layOutAtrialFibrillation({
  random,
  durationMs,
}: LayoutContext): RhythmLayout | null {
  const cycleMs = sampleCycleMs(random, MEAN_RATE_BPM);
  const deviationMs = cycleMs * sampleRange(random, RR_DEVIATION_FRACTION);
  const shortestRrMs = Math.max(MIN_RR_MS, cycleMs - deviationMs);
  const timing = sampleComplexTiming(random, {
    origin: 'supraventricular',
    morphology: 'narrow',
    cycleMs,
    maxQtMs: shortestRrMs,
  });
  const complexes: VentricularEvent[] = [];
  let onsetMs = -cycleMs * (1 + random());
  while (onsetMs < durationMs) {
    complexes.push(createComplex(timing, onsetMs));
    onsetMs += sampleRange(random, [shortestRrMs, cycleMs + deviationMs]);
  }
  if (!isPlainlyIrregular(complexes)) return null;
  const fibrillation = sampleFibrillation(random, WAVE_RANGES);
  return { complexes, pWaves: [], fibrillation, tWaveGain: T_WAVE_GAIN };
}
