import type { ReactElement } from 'react';

import { Glyph } from './Glyph';

interface VerdictGlyphProps {
  readonly isCorrect: boolean;
}

export function VerdictGlyph({ isCorrect }: VerdictGlyphProps): ReactElement {
  return isCorrect ? (
    <Glyph name="checkmark-circle" color="correct" />
  ) : (
    <Glyph name="close-circle" color="incorrect" />
  );
}
