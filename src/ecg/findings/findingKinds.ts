import type { Strip } from '@/ecg/strip';

/** The five steps of reading a strip, in order. */
export const FINDING_KINDS = ['rate', 'regularity', 'pWaves', 'pr', 'qrs'] as const;

export type FindingKind = (typeof FINDING_KINDS)[number];

export const FINDING_NAMES: Readonly<Record<FindingKind, string>> = {
  rate: 'Rate',
  regularity: 'Rhythm',
  pWaves: 'P waves',
  pr: 'PR',
  qrs: 'QRS',
};

/** What a reader concludes at each step. Textbook criteria list the values that they allow. */
export interface Findings {
  readonly rate: 'slow' | 'normal' | 'fast' | 'none';
  readonly regularity: 'regular' | 'irregular' | 'earlyBeats' | 'pauses' | 'chaotic' | 'flat';
  readonly pWaves:
    | 'upright'
    | 'sinusBeatsOnly'
    | 'someBlocked'
    | 'dissociated'
    | 'inverted'
    | 'flutter'
    | 'fibrillatory'
    | 'absent';
  readonly pr: 'short' | 'normal' | 'long' | 'lengthening' | 'unrelated' | 'none';
  readonly qrs: 'narrow' | 'wide' | 'mixed' | 'none';
}

export interface FindingWording {
  /** A cell of the findings table. */
  readonly summary: string;
  /** Sentences in the strip's own numbers. They name no rhythm, and avoid later steps' findings. */
  readonly evidence: string;
}

export interface Finding<Kind extends FindingKind> extends FindingWording {
  readonly value: Findings[Kind];
}

export type WordingTable<Kind extends FindingKind> = Readonly<
  Record<Findings[Kind], (strip: Strip) => FindingWording>
>;
