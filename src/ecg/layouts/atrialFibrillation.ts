import { MS_PER_MINUTE } from '@/ecg/paperScale';
import { createComplex, sampleComplexTiming } from '@/ecg/timing/complexes';
import { getCountedBeats, getStripRateBpm } from '@/ecg/timing/countedBeats';
import { sampleFibrillation, type FibrillationRanges } from '@/ecg/timing/fibrillation';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import { getDifferences, getRrIntervalsMs, getSpread } from '@/ecg/timing/intervals';
import type {
  LayoutContext,
  LayoutsByLevel,
  RhythmLayout,
  VentricularEvent,
} from '@/ecg/timing/layout';
import {
  isWithinRange,
  sampleQuantiles,
  sampleRange,
  type Quantiles,
  type Range,
} from '@/ecg/timing/range';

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

function isVisiblyIrregular(
  complexes: readonly VentricularEvent[],
  minSpreadMs: number,
  visibleChangeMs: number,
): boolean {
  const rrMs = getRrIntervalsMs(getCountedBeats(complexes));
  const changesMs = getDifferences(rrMs);
  const visibleChanges = changesMs.filter((changeMs) => Math.abs(changeMs) >= visibleChangeMs);
  return getSpread(rrMs) >= minSpreadMs && visibleChanges.length * 2 >= changesMs.length;
}

function layOutTextbook(context: LayoutContext): RhythmLayout | null {
  const { random, durationMs } = context;
  const cycleMs = sampleCycleMs(random, MEAN_RATE_BPM);
  const getRrMs = (fraction: number): number => Math.max(MIN_RR_MS, fraction * cycleMs);
  const timing = sampleComplexTiming(context, {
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
  if (!isWithinRange(getStripRateBpm(complexes, durationMs), MEAN_RATE_BPM)) return null;
  if (!isVisiblyIrregular(complexes, MIN_RR_SPREAD_MS, VISIBLE_RR_CHANGE_MS)) return null;
  const fibrillation = sampleFibrillation(random, WAVE_RANGES);
  return { complexes, pWaves: [], fibrillation, tWaveGain: T_WAVE_GAIN };
}

const WARD_RATE_BPM: Quantiles = [42, 66, 76, 85, 94, 106, 122, 142, 175];
const WARD_RATE_LIMITS_BPM: Range = [42, 175];
/** Scales each interval's distance from the mean. */
const WARD_IRREGULARITY: Range = [0.55, 1.25];
const WARD_MIN_RR_MS = 270;
/** The faster AF runs, the less its intervals can differ. */
const WARD_MIN_RR_SPREAD = { ms: 140, fractionOfCycle: 0.3 };
const WARD_VISIBLE_CHANGE_FRACTION = 0.1;
/** Any faster, and a wide QRS would suggest VT. */
const WIDE_QRS = { probability: 0.1, minCycleMs: 520 };
/** After a longer interval, a complex is taller and its QT longer. */
const QRS_GAIN_PER_CYCLE: Range = [0, 0.3];
const QT_GAIN_PER_CYCLE = 0.12;
const WARD_T_WAVE_GAIN: Range = [0.5, 1];
const WARD_WAVE_RANGES: FibrillationRanges = {
  frequencyHz: [4.9, 7.4],
  fineProbability: 0.7,
  peakToPeakMv: { fine: [0.04, 0.08], coarse: [0.105, 0.16] },
  minPeakToPeakMv: 0.03,
};

function layOutWardComplexes(context: LayoutContext, cycleMs: number): VentricularEvent[] {
  const { random, durationMs } = context;
  const isWide = random() < WIDE_QRS.probability && cycleMs >= WIDE_QRS.minCycleMs;
  const morphology = isWide ? 'bundleBranchBlock' : 'narrow';
  const timing = sampleComplexTiming(context, { origin: 'supraventricular', morphology, cycleMs });
  const irregularity = sampleRange(random, WARD_IRREGULARITY);
  const qrsGainPerCycle = sampleRange(random, QRS_GAIN_PER_CYCLE);
  const minRrMs = Math.max(WARD_MIN_RR_MS, 0.95 * timing.qtMs);
  const complexes: VentricularEvent[] = [];
  let onsetMs = -cycleMs * (1 + random());
  let excess = 0;
  while (onsetMs < durationMs + cycleMs) {
    const nextExcess = irregularity * (sampleQuantiles(random, RR_FRACTION_OF_MEAN) - 1);
    const rrMs = Math.max(minRrMs, cycleMs * (1 + nextExcess));
    const qtMs = Math.min(rrMs, timing.qtMs * (1 + QT_GAIN_PER_CYCLE * excess));
    const { beat } = createComplex({ ...timing, qtMs }, onsetMs);
    complexes.push({ beat, axisGain: 1 + qrsGainPerCycle * excess });
    onsetMs += rrMs;
    excess = nextExcess;
  }
  return complexes;
}

function layOutWard(context: LayoutContext): RhythmLayout | null {
  const { random, durationMs } = context;
  const complexes = layOutWardComplexes(
    context,
    MS_PER_MINUTE / sampleQuantiles(random, WARD_RATE_BPM),
  );
  const rateBpm = getStripRateBpm(complexes, durationMs);
  const cycleMs = MS_PER_MINUTE / rateBpm;
  const isIrregular = isVisiblyIrregular(
    complexes,
    Math.max(WARD_MIN_RR_SPREAD.ms, WARD_MIN_RR_SPREAD.fractionOfCycle * cycleMs),
    WARD_VISIBLE_CHANGE_FRACTION * cycleMs,
  );
  if (!isIrregular || !isWithinRange(rateBpm, WARD_RATE_LIMITS_BPM)) return null;
  const fibrillation = sampleFibrillation(random, WARD_WAVE_RANGES);
  return { complexes, pWaves: [], fibrillation, tWaveGain: sampleRange(random, WARD_T_WAVE_GAIN) };
}

export const atrialFibrillationLayouts: LayoutsByLevel = {
  textbook: layOutTextbook,
  ward: layOutWard,
};
