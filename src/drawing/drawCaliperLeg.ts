import { STRIP_SIZE } from '@/design/stripMetrics';

import type { DrawingContext } from './drawingContext';

/** Draws a vertical line at x = 0, with a serif across its top. */
export function drawCaliperLeg(context: DrawingContext, length: number, color: string): void {
  const { caliperTip, markLine } = STRIP_SIZE;
  context.strokePath({ color, width: markLine }, (builder) => {
    builder.moveTo(-caliperTip, markLine / 2);
    builder.lineTo(caliperTip, markLine / 2);
    builder.moveTo(0, 0);
    builder.lineTo(0, length);
  });
}
