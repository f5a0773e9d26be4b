import type { ReactElement } from 'react';

import { Glyph } from './Glyph';

export interface VerdictGlyphProps {
  readonly isCorrect: boolean;
  /** True but not the best answer. */
  readonly isClose?: boolean;
}

export function VerdictGlyph({ isCorrect, isClose }: VerdictGlyphProps): ReactElement {
  if (isClose) return <Glyph name="contrast" color="muted" />;
  return isCorrect ? (
    <Glyph name="checkmark-circle" color="correct" />
  ) : (
    <Glyph name="close-circle" color="incorrect" />
  );
}
