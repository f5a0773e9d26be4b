import type { Beat, Morphology, StripLevel } from '@/ecg/strip';

import type { LayoutContext, VentricularEvent } from './layout';
import { clampToRange, sampleRange, type Range } from './range';

const TEXTBOOK_QRS_MS: Record<Morphology, Range> = {
  narrow: [70, 95],
  tallNarrow: [70, 88],
  bundleBranchBlock: [142, 165],
  preExcited: [140, 155],
  ectopic: [145, 180],
  secondEctopic: [145, 180],
  sustained: [160, 200],
  polymorphic: [145, 165],
  paced: [160, 200],
};
const QRS_MS: Record<StripLevel, Record<Morphology, Range>> = {
  textbook: TEXTBOOK_QRS_MS,
  ward: {
    ...TEXTBOOK_QRS_MS,
    narrow: [76, 100],
    ectopic: [140, 176],
    secondEctopic: [140, 176],
  },
};
const PEAK_FRACTION_OF_QRS: Record<Morphology, Range> = {
  narrow: [0.42, 0.54],
  tallNarrow: [0.42, 0.5],
  bundleBranchBlock: [0.3, 0.38],
  preExcited: [0.57, 0.63],
  ectopic: [0.38, 0.52],
  secondEctopic: [0.38, 0.52],
  sustained: [0.4, 0.56],
  polymorphic: [0.42, 0.56],
  paced: [0.36, 0.5],
};
const QT_AT_60_BPM_MS: Range = [372, 448];
const TYPICAL_QRS_MS = 90;
/** The share of the time from QRS end to T end that is ST segment. */
const ST_FRACTION = 0.3;

/** What all complexes from one source on a strip have in common. */
export interface ComplexTiming extends Pick<Beat, 'origin' | 'isPremature' | 'morphology'> {
  readonly qrsMs: number;
  readonly onsetToPeakMs: number;
  readonly qtMs: number;
  readonly deltaWaveMs?: number;
}

interface ComplexSource {
  readonly origin: Beat['origin'];
  readonly isPremature?: boolean;
  readonly morphology: Morphology;
  readonly cycleMs: number;
  /** Replaces the morphology's usual range of widths. */
  readonly qrsRangeMs?: Range;
  readonly maxQrsMs?: number;
  /** Ends the T wave before the next wave starts. */
  readonly maxQtMs?: number;
}

/** QT scales with the cycle to the power 3/8, which square roots give alike on every engine. */
function getQtScale(cycleMs: number): number {
  const fourthRoot = Math.sqrt(Math.sqrt(cycleMs / 1000));
  return fourthRoot * Math.sqrt(fourthRoot);
}

/** The QT that the same heart has at another cycle length, kept within the normal range. */
export function rescaleQtMs(qtMs: number, fromCycleMs: number, toCycleMs: number): number {
  return clampToRange(qtMs / getQtScale(fromCycleMs), QT_AT_60_BPM_MS) * getQtScale(toCycleMs);
}

export function sampleComplexTiming(
  { random, level }: LayoutContext,
  source: ComplexSource,
): ComplexTiming {
  const {
    origin,
    isPremature = false,
    morphology,
    cycleMs,
    maxQrsMs = cycleMs,
    maxQtMs = cycleMs,
  } = source;
  const qrsMs = Math.round(
    Math.min(sampleRange(random, source.qrsRangeMs ?? QRS_MS[level][morphology]), maxQrsMs),
  );
  const onsetToPeakMs = qrsMs * sampleRange(random, PEAK_FRACTION_OF_QRS[morphology]);
  const narrowQtMs = sampleRange(random, QT_AT_60_BPM_MS) * getQtScale(cycleMs);
  const qtMs = Math.min(narrowQtMs + Math.max(0, qrsMs - TYPICAL_QRS_MS), maxQtMs);
  return { origin, isPremature, morphology, qrsMs, onsetToPeakMs, qtMs };
}

export function createComplex(
  timing: ComplexTiming,
  onsetMs: number,
  prMs: number | null = null,
): VentricularEvent {
  const { origin, isPremature, morphology, qrsMs, qtMs, deltaWaveMs } = timing;
  const qrs = { onsetMs, endMs: onsetMs + qrsMs };
  const tWave = { onsetMs: qrs.endMs + ST_FRACTION * (qtMs - qrsMs), endMs: onsetMs + qtMs };
  const deltaWave = deltaWaveMs ? { onsetMs, endMs: onsetMs + deltaWaveMs } : null;
  const peakMs = onsetMs + timing.onsetToPeakMs;
  return { beat: { origin, isPremature, morphology, qrs, deltaWave, peakMs, tWave, prMs } };
}

export function isNarrow({ morphology }: Beat): boolean {
  return morphology === 'narrow' || morphology === 'tallNarrow';
}

export function getLastTEndMs(complexes: readonly VentricularEvent[]): number {
  return Math.max(...complexes.map(({ beat }) => beat.tWave.endMs));
}
