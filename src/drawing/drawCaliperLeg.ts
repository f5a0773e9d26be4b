import { STRIP_SIZE } from '@/design/stripMetrics';

import type { DrawingContext } from './drawingContext';
import { strokePath } from './primitives';

/** Draws a vertical line at x = 0, with a serif across its top. */
export function drawCaliperLeg(context: DrawingContext, length: number, color: string): void {
  const { caliperTip, markLine } = STRIP_SIZE;
  strokePath(context, { color, width: markLine }, (builder) =>
    builder
      .moveTo(-caliperTip, markLine / 2)
      .lineTo(caliperTip, markLine / 2)
      .moveTo(0, 0)
      .lineTo(0, length),
  );
}
