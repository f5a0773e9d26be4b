import type { Colors } from '@/design/colors';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { SMALL_BOXES_PER_LARGE_BOX } from '@/ecg/paperScale';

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
  { paper, smallBox, largeBox, muted, text }: Colors,
): void {
  const lineScale = Math.max(geometry.ptPerMm / STRIP_SIZE.thinGridMillimeter, 1);
  const { width, height } = geometry;
  const { smallBoxLine, largeBoxLine, timeTickHeight, traceLine } = STRIP_SIZE;
  context.fillRects({ color: paper }, [{ x: 0, y: 0, width, height }]);
  drawGrid(context, geometry, 1, { color: smallBox, width: smallBoxLine * lineScale });
  drawGrid(context, geometry, SMALL_BOXES_PER_LARGE_BOX, {
    color: largeBox,
    width: largeBoxLine * lineScale,
  });
  drawTimeTicks(context, signal, geometry, { color: muted, height: timeTickHeight });
  drawTrace(context, signal, geometry, { color: text, width: traceLine });
}

/** Draws a strip that is too small for small boxes: large boxes, ticks and trace. */
export function drawOverview(
  context: DrawingContext,
  signal: Signal,
  geometry: PaperGeometry,
  { paper, smallBox, muted, text }: Colors,
): void {
  const { width, height } = geometry;
  const { largeBoxLine, overviewTickHeight, overviewLine } = STRIP_SIZE;
  context.fillRects({ color: paper }, [{ x: 0, y: 0, width, height }]);
  drawGrid(context, geometry, SMALL_BOXES_PER_LARGE_BOX, { color: smallBox, width: largeBoxLine });
  drawTimeTicks(context, signal, geometry, { color: muted, height: overviewTickHeight });
  drawTrace(context, signal, geometry, { color: text, width: overviewLine });
}
