import type { Beat } from '@/ecg/strip';
import {
  createComplex,
  getBeatsUntil,
  getCountedBeats,
  sampleComplexTiming,
} from '@/ecg/timing/complexes';
import { sampleFibrillation, type FibrillationRanges } from '@/ecg/timing/fibrillation';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import {
  getDifferences,
  getMeanRateBpm,
  getRrIntervalsMs,
  getSpread,
} from '@/ecg/timing/intervals';
import type {
  LayoutContext,
  LayoutsByLevel,
  RhythmLayout,
  VentricularEvent,
} from '@/ecg/timing/layout';
import { sampleQuantiles, type Quantiles, type Range } from '@/ecg/timing/range';

const MEAN_RATE_BPM: Range = [70, 140];
/** Skewed, because the AV node limits how short an interval can be but not how long. */
const RR_FRACTION_OF_MEAN: Quantiles = [0.68, 0.8, 0.96, 1.16, 1.48];
const MIN_RR_MS = 305;
const MIN_RR_SPREAD_MS = 240;
const VISIBLE_RR_CHANGE_MS = 80;
/** T waves are flatter in real AF, which also leaves the fibrillatory waves in view. */
const T_WAVE_GAIN = 0.7;
const WAVE_RANGES: FibrillationRanges = {
  frequencyHz: [5.2, 7.4],
  fineProbability: 0.6,
  peakToPeakMv: { fine: [0.05, 0.08], coarse: [0.11, 0.17] },
  minPeakToPeakMv: 0.04,
};

function isPlainlyIrregular(beats: readonly Beat[]): boolean {
  const rrMs = getRrIntervalsMs(beats);
  const changesMs = getDifferences(rrMs);
  const visibleChanges = changesMs.filter((changeMs) => Math.abs(changeMs) >= VISIBLE_RR_CHANGE_MS);
  return getSpread(rrMs) >= MIN_RR_SPREAD_MS && visibleChanges.length * 2 >= changesMs.length;
}

function layOutTextbook({ random, durationMs }: LayoutContext): RhythmLayout | null {
  const cycleMs = sampleCycleMs(random, MEAN_RATE_BPM);
  const getRrMs = (fraction: number): number => Math.max(MIN_RR_MS, fraction * cycleMs);
  const timing = sampleComplexTiming(random, {
    origin: 'supraventricular',
    morphology: 'narrow',
    cycleMs,
    maxQtMs: getRrMs(RR_FRACTION_OF_MEAN[0]),
  });
  const complexes: VentricularEvent[] = [];
  let onsetMs = -cycleMs * (1 + random());
  while (onsetMs < durationMs + cycleMs) {
    complexes.push(createComplex(timing, onsetMs));
    onsetMs += getRrMs(sampleQuantiles(random, RR_FRACTION_OF_MEAN));
  }
  const rateBpm = getMeanRateBpm(getRrIntervalsMs(getBeatsUntil(complexes, durationMs)));
  if (rateBpm < MEAN_RATE_BPM[0] || rateBpm > MEAN_RATE_BPM[1]) return null;
  if (!isPlainlyIrregular(getCountedBeats(complexes))) return null;
  const fibrillation = sampleFibrillation(random, WAVE_RANGES);
  return { complexes, pWaves: [], fibrillation, tWaveGain: T_WAVE_GAIN };
}

export const atrialFibrillationLayouts: LayoutsByLevel = {
  textbook: layOutTextbook,
  ward: layOutTextbook,
};
