import type { Beat, PWave, StripLevel, WaveSpan } from '@/ecg/strip';
import type { Random } from '@/random/mulberry32';

import type { Breathing } from './breathing';

/** Selects a QRS-T shape. Complexes of one morphology look alike throughout a strip. */
export type Morphology =
  'narrow' | 'tallNarrow' | 'bundleBranchBlock' | 'ectopic' | 'secondEctopic' | 'sustained';

export interface VentricularEvent {
  readonly beat: Beat;
  readonly morphology: Morphology;
}

export interface Fibrillation {
  readonly size: 'fine' | 'coarse';
  readonly frequencyHz: number;
  /** Over a typical second. */
  readonly peakToPeakMv: number;
  /** Over the quietest second. */
  readonly minPeakToPeakMv: number;
}

/** The events of one strip in time order. They overrun both edges, as a real recording does. */
export interface RhythmLayout {
  readonly complexes: readonly VentricularEvent[];
  readonly pWaves: readonly PWave[];
  readonly flutterWaves?: readonly WaveSpan[];
  readonly fibrillation?: Fibrillation;
  /** Scales every T wave; defaults to 1. */
  readonly tWaveGain?: number;
}

export interface LayoutContext {
  readonly random: Random;
  readonly durationMs: number;
  readonly breathing: Breathing;
}

/** Returns null to reject a draw that lacks a required feature; the caller then draws again. */
export type LayOutRhythm = (context: LayoutContext) => RhythmLayout | null;

export type LayoutsByLevel = Readonly<Record<StripLevel, LayOutRhythm>>;
