import type { RhythmId } from './rhythmIds';

export const STRIP_DURATIONS_S = [6, 10] as const;

export type StripDurationS = (typeof STRIP_DURATIONS_S)[number];

/** Textbook strips are tidy and well inside each limit. Ward strips look like real patients. */
export const STRIP_LEVELS = ['textbook', 'ward'] as const;

export type StripLevel = (typeof STRIP_LEVELS)[number];

/** The values that determine a strip. */
export interface StripKey {
  readonly rhythmId: RhythmId;
  readonly seed: number;
  readonly durationS: StripDurationS;
  readonly level: StripLevel;
}

/** Equal for two keys exactly when they give the same strip. */
export function getStripId({ rhythmId, seed, durationS, level }: StripKey): string {
  return `${rhythmId}/${seed}/${durationS}/${level}`;
}

/** Times count from the strip's left edge. A wave cut by an edge extends beyond the strip. */
export interface WaveSpan {
  readonly onsetMs: number;
  readonly endMs: number;
}

export interface PWave extends WaveSpan {
  readonly polarity: 'upright' | 'inverted';
  readonly conduction: 'conducted' | 'blocked' | 'dissociated' | 'retrograde';
}

export interface Beat {
  readonly origin: 'sinus' | 'supraventricular' | 'junctional' | 'premature' | 'ventricular';
  readonly qrs: WaveSpan;
  /** The tip of the complex's largest deflection, where R-R intervals are measured. */
  readonly peakMs: number;
  readonly tWave: WaveSpan;
  /** Null unless a related, visible P wave precedes this QRS. */
  readonly prMs: number | null;
}

export interface Strip extends StripKey {
  /** 60,000 divided by the mean of rrMs, rounded; 0 without complexes. */
  readonly rateBpm: number;
  /** Set for flutter and for second- and third-degree block. */
  readonly atrialRateBpm: number | null;
  readonly rrMs: readonly number[];
  /** The PR of conducted beats (the shortest, where it varies); null without one. */
  readonly prMs: number | null;
  /** The QRS width of the underlying beats, PVCs excluded; 0 without complexes. */
  readonly qrsMs: number;
  /** Every beat whose peak is on the strip, in time order. */
  readonly beats: readonly Beat[];
  /** Every drawn P wave whose midpoint is on the strip, in time order. */
  readonly pWaves: readonly PWave[];
  /** One span for each flutter cycle, centred on its negative tip. */
  readonly flutterWaves: readonly WaveSpan[];
  /** The size of the fibrillatory waves in AF and VF; null in other rhythms. */
  readonly fibrillation: 'fine' | 'coarse' | null;
  readonly sampleRateHz: number;
  /** Millivolts; durationS * sampleRateHz values. */
  readonly samples: Float32Array;
}
