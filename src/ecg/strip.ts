import type { RhythmId } from './rhythmIds';

export const STRIP_DURATIONS_S = [6, 10] as const;

export type StripDurationS = (typeof STRIP_DURATIONS_S)[number];

/** Textbook strips have little noise and are well inside each limit. Ward strips look like real patients. */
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

/**
 * Where atrial depolarization starts, which sets the P wave's shape: rounded from the sinus node,
 * peaked from high in the right atrium, notched from the left atrium, biphasic from the middle of
 * the right atrium, and inverted from its floor or from the junction.
 */
export type AtrialFocus =
  'sinus' | 'highAtrial' | 'leftAtrial' | 'midAtrial' | 'lowAtrial' | 'junctional' | 'paced';

export interface PWave extends WaveSpan {
  readonly polarity: 'upright' | 'inverted' | 'biphasic';
  readonly conduction: 'conducted' | 'blocked' | 'dissociated' | 'retrograde';
  readonly focus: AtrialFocus;
  /** True for the P wave of a PAC or PJC. */
  readonly isPremature: boolean;
}

export function isUnconducted({ conduction }: PWave): boolean {
  return conduction === 'blocked' || conduction === 'dissociated';
}

/**
 * Selects a QRS-T shape. Complexes of one morphology look alike throughout a strip, except
 * polymorphic ones, whose height and polarity change from beat to beat.
 */
export type Morphology =
  | 'narrow'
  | 'tallNarrow'
  | 'bundleBranchBlock'
  | 'preExcited'
  | 'ectopic'
  | 'secondEctopic'
  | 'sustained'
  | 'polymorphic'
  | 'paced';

export interface Beat {
  /**
   * An atrial beat follows an ectopic or paced P wave. A supraventricular one is conducted from
   * AF, flutter or SVT. A paced one starts at a ventricular pacing spike.
   */
  readonly origin: 'sinus' | 'atrial' | 'supraventricular' | 'junctional' | 'ventricular' | 'paced';
  /** True where it interrupts the underlying rhythm early, as does every beat of a run. */
  readonly isPremature: boolean;
  readonly morphology: Morphology;
  readonly qrs: WaveSpan;
  /** The slurred start of a pre-excited QRS; null in other beats. */
  readonly deltaWave: WaveSpan | null;
  /** The tip of the complex's largest deflection, where R-R intervals are measured. */
  readonly peakMs: number;
  readonly tWave: WaveSpan;
  /** Null unless a related, visible P wave precedes this QRS. */
  readonly prMs: number | null;
}

/** A spike is briefer than one sample, so it is not in `samples` and is drawn as its own line. */
export interface PacingSpike {
  /** A captured wave has this onset. */
  readonly timeMs: number;
  readonly chamber: 'atrial' | 'ventricular';
  /** A failed spike meets muscle that has recovered. A refractory one could not have captured. */
  readonly capture: 'captured' | 'failed' | 'refractory';
  /** True where the heart's own beat should have inhibited it. */
  readonly isUndersensed: boolean;
  /** The line's signed length, from the trace's level at `timeMs`. */
  readonly heightMv: number;
}

/** Interference that is added to an unbroken rhythm. */
export interface Artifact extends WaveSpan {
  readonly mimics: 'ventricularTachycardia' | 'ventricularFibrillation';
}

export interface Strip extends StripKey {
  /** 60,000 divided by the mean R-R, over whole groups where they repeat; 0 without complexes. */
  readonly rateBpm: number;
  /** Set for flutter and for second- and third-degree block. */
  readonly atrialRateBpm: number | null;
  readonly rrMs: readonly number[];
  /** The PR of the underlying beats (the shortest, where it varies); null without one. */
  readonly prMs: number | null;
  /** The QRS width of the underlying beats, premature ones excluded; 0 without complexes. */
  readonly qrsMs: number;
  /** Every beat whose peak is on the strip, in time order. */
  readonly beats: readonly Beat[];
  /** Every drawn P wave whose midpoint is on the strip, in time order. */
  readonly pWaves: readonly PWave[];
  /** One span for each flutter cycle, centred on its negative tip. */
  readonly flutterWaves: readonly WaveSpan[];
  /**
   * The size of the fibrillatory waves in AF and VF; null in other rhythms. Borderline VF is small,
   * but has a swing over the 3 mm limit of fine VF.
   */
  readonly fibrillation: 'fine' | 'borderline' | 'coarse' | null;
  /** Every spike on the strip, in time order. */
  readonly pacingSpikes: readonly PacingSpike[];
  readonly artifacts: readonly Artifact[];
  readonly sampleRateHz: number;
  /** Millivolts; durationS * sampleRateHz values. */
  readonly samples: Float32Array;
}
