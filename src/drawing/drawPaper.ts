import type { Colors } from '@/design/colors';
import { STRIP_SIZE } from '@/design/stripMetrics';

import { drawGrid } from './drawGrid';
import type { DrawingContext } from './drawingContext';
import { drawTrace } from './drawTrace';
import type { PaperGeometry } from './paperGeometry';
import type { Signal } from './projection';
import { drawTimeTicks } from './timeTicks';

/** Draws a calibrated strip: background, grid, three-second ticks and trace. */
export function drawPaper(
  context: DrawingContext,
  signal: Signal,
  geometry: PaperGeometry,
  colors: Colors,
): void {
  const { width, height } = geometry;
  context.fillRects({ color: colors.paper }, [{ x: 0, y: 0, width, height }]);
  drawGrid(context, geometry, colors);
  drawTimeTicks(context, signal, geometry, colors.muted);
  drawTrace(context, signal, geometry, { color: colors.text, width: STRIP_SIZE.traceLine });
}
