import type { SkRect } from '@shopify/react-native-skia';

import type { Colors } from '@/design/colors';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { SMALL_BOXES_PER_LARGE_BOX } from '@/ecg/paperScale';

import type { DrawingContext } from './drawingContext';
import type { PaperGeometry } from './paperGeometry';

function listMultiples(step: number, from: number, to: number): number[] {
  const firstIndex = Math.floor(from / step);
  const count = Math.ceil(to / step) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * step);
}

/** Lines are rectangles of whole pixels, which are sharper and faster than a stroked path. */
function createGridLines(
  { fromX, toX }: DrawingContext,
  { height, pixelRatio }: PaperGeometry,
  spacing: number,
  nominalThickness: number,
): SkRect[] {
  const pixelCount = Math.max(Math.round(nominalThickness * pixelRatio), 1);
  const thickness = pixelCount / pixelRatio;
  const offset = Math.floor(pixelCount / 2) / pixelRatio;
  const width = toX - fromX;
  const columnXs = listMultiples(spacing, fromX, toX);
  const rowYs = listMultiples(spacing, 0, height);
  return [
    ...columnXs.map((x) => ({ x: x - offset, y: 0, width: thickness, height })),
    ...rowYs.map((y) => ({ x: fromX, y: y - offset, width, height: thickness })),
  ];
}

export function drawGrid(context: DrawingContext, geometry: PaperGeometry, colors: Colors): void {
  const smallBox = geometry.ptPerMm;
  const largeBox = smallBox * SMALL_BOXES_PER_LARGE_BOX;
  const smallBoxLines = createGridLines(context, geometry, smallBox, STRIP_SIZE.smallBoxLine);
  const largeBoxLines = createGridLines(context, geometry, largeBox, STRIP_SIZE.largeBoxLine);
  context.fillRects({ color: colors.smallBox }, smallBoxLines);
  context.fillRects({ color: colors.largeBox }, largeBoxLines);
}
