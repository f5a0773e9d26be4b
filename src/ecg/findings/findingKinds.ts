import type { IntervalUnit } from '@/ecg/formatInterval';
import type { Strip } from '@/ecg/strip';

/** The five steps of reading a strip, in order. */
export const STEP_KINDS = ['rate', 'regularity', 'pWaves', 'pr', 'qrs'] as const;

export type StepKind = (typeof STEP_KINDS)[number];

export const FINDING_KINDS = [...STEP_KINDS, 'pacing'] as const;

export type FindingKind = (typeof FINDING_KINDS)[number];

export const FINDING_NAMES: Readonly<Record<FindingKind, string>> = {
  rate: 'Rate',
  regularity: 'Rhythm',
  pWaves: 'P waves',
  pr: 'PR',
  qrs: 'QRS',
  pacing: 'Pacing',
};

/** Pacing is shown only where there are spikes. */
export function listShownKinds(isPaced: boolean): readonly FindingKind[] {
  return isPaced ? FINDING_KINDS : STEP_KINDS;
}

/** What a reader concludes from a strip. Textbook criteria list the values that they allow. */
export interface Findings {
  /** Ventricular, in bpm; 0 without complexes. */
  readonly rate: number;
  readonly regularity:
    | 'regular'
    /** Speeds up and slows down smoothly. */
    | 'cyclic'
    /** Changes in small steps as the atrial focus moves. */
    | 'slightlyIrregular'
    /** Every R-R is a whole number of flutter cycles, and the number changes. */
    | 'stepped'
    | 'irregular'
    | 'earlyBeats'
    /** Three or more early beats in a row. */
    | 'run'
    | 'pauses'
    | 'chaotic'
    /** No complexes, and regular P waves. */
    | 'atrialOnly'
    | 'flat';
  readonly pWaves:
    | 'upright'
    /** Upright, except where artifact hides them. */
    | 'obscured'
    | 'sinusBeatsOnly'
    /** An early beat has a P wave of another shape, with a PR that is not short. */
    | 'earlyEctopic'
    /** An early beat has a retrograde P wave. */
    | 'earlyInverted'
    | 'multiform'
    | 'someBlocked'
    | 'alternateBlocked'
    | 'allBlocked'
    | 'dissociated'
    | 'inverted'
    | 'flutter'
    | 'fibrillatory'
    | 'absent';
  /** Of the underlying beats, without the early ones. */
  readonly pr: 'short' | 'normal' | 'long' | 'lengthening' | 'varying' | 'unrelated' | 'none';
  readonly qrs: 'narrow' | 'wide' | 'slurred' | 'mixed' | 'wideRun' | 'twisting' | 'none';
  readonly pacing: 'none' | 'atrial' | 'ventricular' | 'dual' | 'lostCapture' | 'undersensed';
}

/** The kinds whose values are names. */
export type NamedKind = Exclude<FindingKind, 'rate'>;

export interface FindingWording {
  /** A cell of the findings table. */
  readonly summary: string;
  /** Sentences in the strip's own numbers. They name no rhythm, and avoid later steps' findings. */
  readonly evidence: string;
}

export interface Finding<Kind extends FindingKind> extends FindingWording {
  readonly value: Findings[Kind];
}

export type WordingTable<Kind extends NamedKind> = Readonly<
  Record<Findings[Kind], (strip: Strip, unit: IntervalUnit) => FindingWording>
>;
