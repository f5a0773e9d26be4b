import type { ColorRole } from '@/design/colors';
import { STRIP_OPACITY, STRIP_SIZE } from '@/design/stripMetrics';
import type { StripMark } from '@/ecg/stripMark';

import type { DrawingContext } from './drawingContext';
import type { MarkShape } from './markShapes';

export function getMarkColorRole(mark: StripMark): ColorRole {
  if (mark.kind === 'caption' && mark.isMarker) return 'text';
  return mark.kind === 'band' && mark.isAnswer ? 'correct' : 'measurement';
}

/** Draws a mark's shape. Its label is text in a view above the canvas. */
export function drawMark(context: DrawingContext, { mark, rect }: MarkShape, color: string): void {
  const line = { color, width: STRIP_SIZE.markLine };
  const right = rect.x + rect.width;
  const bottom = rect.y + rect.height;
  switch (mark.kind) {
    case 'band':
      return context.fillRects({ color, opacity: STRIP_OPACITY.band }, [rect]);
    case 'circle':
      return context.strokePath({ ...line, dashLength: STRIP_SIZE.markDash }, (builder) =>
        builder.addOval(rect),
      );
    case 'bracket':
      return context.strokePath(line, (builder) => {
        builder.moveTo(rect.x, rect.y);
        builder.lineTo(rect.x, bottom);
        builder.lineTo(right, bottom);
        builder.lineTo(right, rect.y);
      });
    case 'caption':
      return;
  }
}
