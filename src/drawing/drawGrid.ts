import { PAPER_GAIN_MM_PER_MV } from '@/ecg/paperScale';

import type { DrawingContext, LineStyle } from './drawingContext';
import type { PaperGeometry } from './paperGeometry';

function listMultiples(step: number, from: number, to: number): number[] {
  const firstIndex = Math.floor(from / step);
  const count = Math.ceil(to / step) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * step);
}

/** Lines are rectangles of whole pixels, which are sharper and faster than a stroked path. */
export function drawGrid(
  context: DrawingContext,
  { height, pixelRatio, ptPerMm, ptPerMv }: PaperGeometry,
  boxMm: number,
  style: LineStyle,
): void {
  const { fromX, toX } = context;
  const pixelCount = Math.max(Math.round(style.width * pixelRatio), 1);
  const thickness = pixelCount / pixelRatio;
  const offset = Math.floor(pixelCount / 2) / pixelRatio;
  const columnXs = listMultiples(boxMm * ptPerMm, fromX, toX);
  const rowYs = listMultiples((boxMm * ptPerMv) / PAPER_GAIN_MM_PER_MV, 0, height);
  context.fillRects({ color: style.color }, [
    ...columnXs.map((x) => ({ x: x - offset, y: 0, width: thickness, height })),
    ...rowYs.map((y) => ({ x: fromX, y: y - offset, width: toX - fromX, height: thickness })),
  ]);
}
