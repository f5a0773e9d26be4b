/** An annotation in strip time. The drawing layer positions it and keeps labels apart. */
export type StripMark =
  /** A short caption just above the trace, such as "P". A count also appears on the overview. */
  | {
      readonly kind: 'caption';
      readonly atMs: number;
      readonly text: string;
      readonly isCount?: boolean;
      /** Points out the beat that a question is about. It is filled, and on the overview too. */
      readonly isMarker?: boolean;
    }
  /** A dashed circle around a wave, with a label below the trace. */
  | { readonly kind: 'circle'; readonly atMs: number; readonly text: string }
  /** A measured interval: a bracket below the trace, with a label. */
  | {
      readonly kind: 'bracket';
      readonly fromMs: number;
      readonly toMs: number;
      readonly text: string;
      /** Extends its ends across the trace, to show where calipers stood. */
      readonly hasLegs?: boolean;
    }
  /** A tinted range of the paper, with a label above the trace. */
  | {
      readonly kind: 'band';
      readonly fromMs: number;
      readonly toMs: number;
      readonly text: string;
      /** Gives it the color of a correct answer. */
      readonly isAnswer?: boolean;
    };

export interface StripMarkup {
  readonly marks: readonly StripMark[];
  /** The strip time to scroll to the centre of the view. */
  readonly focusMs: number;
}

export function isOverviewMark(mark: StripMark): boolean {
  return mark.kind === 'caption' && Boolean(mark.isCount ?? mark.isMarker);
}

export function hasFilledLabel(mark: StripMark): boolean {
  return mark.kind !== 'caption' || mark.isMarker === true;
}
