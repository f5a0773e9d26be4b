import { STRIP_OPACITY, STRIP_SIZE } from '@/design/stripMetrics';

import type { DrawingContext } from './drawingContext';
import type { MarkShape } from './markShapes';
import { fillRects, strokePath } from './primitives';

/** Draws a mark's shape. Its label is text in a view above the canvas. */
export function drawMark(context: DrawingContext, { mark, rect }: MarkShape, color: string): void {
  const line = { color, width: STRIP_SIZE.markLine };
  const right = rect.x + rect.width;
  const bottom = rect.y + rect.height;
  switch (mark.kind) {
    case 'band':
      return fillRects(context, { color, opacity: STRIP_OPACITY.band }, [rect]);
    case 'circle':
      return strokePath(context, { ...line, dashLength: STRIP_SIZE.markDash }, (builder) =>
        builder.addOval(rect),
      );
    case 'bracket':
      return strokePath(context, line, (builder) =>
        builder
          .moveTo(rect.x, rect.y)
          .lineTo(rect.x, bottom)
          .lineTo(right, bottom)
          .lineTo(right, rect.y),
      );
    case 'caption':
      return;
  }
}
