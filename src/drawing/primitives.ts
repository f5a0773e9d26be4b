import type { PaintStyle, SkPathBuilder, SkRect, StrokeJoin } from '@shopify/react-native-skia';

import type { DrawingContext } from './drawingContext';

// Importing the enums as values would load Skia; the annotations check the numbers.
const PAINT_STYLE_STROKE: PaintStyle.Stroke = 1;
// A trace has a join at every sample, and bevels rasterize in two thirds of the time of arcs.
const STROKE_JOIN_BEVEL: StrokeJoin.Bevel = 2;

export interface LineStyle {
  readonly color: string;
  readonly width: number;
  readonly dashLength?: number;
}

interface FillStyle {
  readonly color: string;
  readonly opacity?: number;
}

// Every paint and path is created and disposed in this file: the web never collects them.

export function fillRects(
  { skia, canvas }: DrawingContext,
  { color, opacity = 1 }: FillStyle,
  rects: readonly SkRect[],
): void {
  const paint = skia.Paint();
  paint.setAntiAlias(false);
  paint.setColor(skia.Color(color));
  paint.setAlphaf(opacity);
  for (const rect of rects) canvas.drawRect(rect, paint);
  paint.dispose();
}

export function strokePath(
  { skia, canvas }: DrawingContext,
  { color, width, dashLength }: LineStyle,
  buildPath: (builder: SkPathBuilder) => void,
): void {
  const builder = skia.PathBuilder.Make();
  buildPath(builder);
  const path = builder.build();
  const dash = dashLength ? skia.PathEffect.MakeDash([dashLength, dashLength]) : null;
  const paint = skia.Paint();
  paint.setColor(skia.Color(color));
  paint.setStyle(PAINT_STYLE_STROKE);
  paint.setStrokeJoin(STROKE_JOIN_BEVEL);
  paint.setStrokeWidth(width);
  if (dash) paint.setPathEffect(dash);
  canvas.drawPath(path, paint);
  for (const resource of [paint, dash, path, builder]) resource?.dispose();
}
