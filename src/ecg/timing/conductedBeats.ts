import type { AtrialFocus, Morphology, PWave } from '@/ecg/strip';

import { createComplex, sampleComplexTiming, type ComplexTiming } from './complexes';
import type { LayoutContext, RhythmLayout, VentricularEvent } from './layout';
import { sampleQuantiles, sampleRange, type Range } from './range';
import { MIN_TP_SEGMENT_MS, NORMAL_PR_MS, WARD_NORMAL_PR_MS } from './sinusRhythm';

const PR_MS = { textbook: NORMAL_PR_MS, ward: WARD_NORMAL_PR_MS };
const P_WAVES_BY_FOCUS: Record<AtrialFocus, { polarity: PWave['polarity']; durationMs: Range }> = {
  sinus: { polarity: 'upright', durationMs: [86, 108] },
  highAtrial: { polarity: 'upright', durationMs: [72, 84] },
  leftAtrial: { polarity: 'upright', durationMs: [110, 122] },
  midAtrial: { polarity: 'biphasic', durationMs: [92, 104] },
  lowAtrial: { polarity: 'inverted', durationMs: [78, 88] },
  junctional: { polarity: 'inverted', durationMs: [62, 68] },
  paced: { polarity: 'upright', durationMs: [100, 118] },
};

/** What all beats that are conducted from one atrial focus have in common. */
export interface Conduction {
  readonly focus: AtrialFocus;
  readonly pDurationMs: number;
  readonly prMs: number;
  readonly timing: ComplexTiming;
}

interface SinusSource {
  /** The mean R-R interval, which sets the QT. */
  readonly cycleMs: number;
  /** The T wave ends before the next P wave even at this P-P interval. */
  readonly shortestCycleMs?: number;
  readonly prRangeMs?: Range;
  readonly morphology?: Morphology;
  readonly qrsRangeMs?: Range;
}

export function sampleSinusConduction(context: LayoutContext, source: SinusSource): Conduction {
  const { random, level } = context;
  const { cycleMs, shortestCycleMs = cycleMs, morphology = 'narrow', qrsRangeMs } = source;
  const prMs = Math.round(sampleQuantiles(random, source.prRangeMs ?? PR_MS[level]));
  const maxQtMs = shortestCycleMs - prMs - MIN_TP_SEGMENT_MS;
  return {
    focus: 'sinus',
    pDurationMs: sampleRange(random, P_WAVES_BY_FOCUS.sinus.durationMs),
    prMs,
    timing: sampleComplexTiming(context, {
      origin: 'sinus',
      morphology,
      cycleMs,
      qrsRangeMs,
      maxQtMs,
    }),
  };
}

/** Another focus in the same heart: its own P wave and PR, and the QRS of `sinus`. */
export function sampleEctopicConduction(
  { random }: LayoutContext,
  sinus: Conduction,
  focus: AtrialFocus,
  prRangeMs: Range,
): Conduction {
  return {
    focus,
    pDurationMs: sampleRange(random, P_WAVES_BY_FOCUS[focus].durationMs),
    prMs: Math.round(sampleRange(random, prRangeMs)),
    timing: { ...sinus.timing, origin: focus === 'sinus' ? 'sinus' : 'atrial' },
  };
}

export function createPWave({ focus, pDurationMs, timing }: Conduction, onsetMs: number): PWave {
  return {
    onsetMs,
    endMs: onsetMs + pDurationMs,
    polarity: P_WAVES_BY_FOCUS[focus].polarity,
    conduction: 'conducted',
    focus,
    isPremature: timing.isPremature,
  };
}

export function layOutConductedBeats(
  conduction: Conduction,
  pOnsetsMs: readonly number[],
): RhythmLayout {
  const { prMs, timing } = conduction;
  return {
    pWaves: pOnsetsMs.map((onsetMs) => createPWave(conduction, onsetMs)),
    complexes: pOnsetsMs.map((onsetMs) => createComplex(timing, onsetMs + prMs, prMs)),
  };
}

/** Joins the P waves and complexes of consecutive layouts. Other fields come from the last. */
export function concatLayouts(layouts: readonly RhythmLayout[]): RhythmLayout {
  const pWaves: PWave[] = [];
  const complexes: VentricularEvent[] = [];
  for (const layout of layouts) {
    pWaves.push(...layout.pWaves);
    complexes.push(...layout.complexes);
  }
  return { ...layouts.at(-1), pWaves, complexes };
}
