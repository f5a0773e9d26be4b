import type { Artifact, Beat, PacingSpike, PWave, StripLevel, WaveSpan } from '@/ecg/strip';
import type { Random } from '@/random/mulberry32';

import type { Breathing } from './breathing';

export interface VentricularEvent {
  readonly beat: Beat;
  /** Scales this complex, and inverts it when negative, as its axis turns; defaults to 1. */
  readonly axisGain?: number;
}

export interface Fibrillation {
  readonly size: 'fine' | 'coarse';
  readonly frequencyHz: number;
  /** Over a typical second. */
  readonly peakToPeakMv: number;
  /** Over the quietest second. */
  readonly minPeakToPeakMv: number;
  /** Set where the waves begin just before the left edge, in a trace that leads into the strip. */
  readonly onsetMs?: number;
}

/** The events of one strip in time order. They overrun both edges, as a real recording does. */
export interface RhythmLayout {
  readonly complexes: readonly VentricularEvent[];
  readonly pWaves: readonly PWave[];
  readonly flutterWaves?: readonly WaveSpan[];
  /** The circuit runs clockwise, so the waves are rounded crests and not pointed teeth. */
  readonly areFlutterWavesUpright?: boolean;
  readonly fibrillation?: Fibrillation;
  readonly pacingSpikes?: readonly PacingSpike[];
  readonly artifacts?: readonly Artifact[];
  /** Scales every T wave; defaults to 1. */
  readonly tWaveGain?: number;
  /** Scales a Ward patient's sinus P waves; defaults to 1. */
  readonly pWaveGain?: number;
}

export interface LayoutContext {
  readonly random: Random;
  readonly durationMs: number;
  readonly breathing: Breathing;
  readonly level: StripLevel;
}

/** Returns null to reject a draw that lacks a required feature; the caller then draws again. */
export type LayOutRhythm = (context: LayoutContext) => RhythmLayout | null;

export type LayoutsByLevel = Readonly<Record<StripLevel, LayOutRhythm>>;

/** The layouts of a rhythm whose levels differ only in the ranges that they sample. */
export function bindRanges<Ranges>(
  layOut: (context: LayoutContext, ranges: Ranges) => RhythmLayout | null,
  rangesByLevel: Record<StripLevel, NoInfer<Ranges>>,
): LayoutsByLevel {
  return {
    textbook: (context) => layOut(context, rangesByLevel.textbook),
    ward: (context) => layOut(context, rangesByLevel.ward),
  };
}
