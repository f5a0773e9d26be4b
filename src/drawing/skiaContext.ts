import type { PaintStyle, SkCanvas, Skia, SkPaint, StrokeJoin } from '@shopify/react-native-skia';

import type { BuildPath, DrawingContext, FillStyle, VisibleRange } from './drawingContext';

// Importing the enums as values would load React Native; the annotations check the numbers.
const PAINT_STYLE_STROKE: PaintStyle.Stroke = 1;
const STROKE_JOIN_BEVEL: StrokeJoin.Bevel = 2;

function createPaint(skia: typeof Skia, { color, opacity = 1 }: FillStyle): SkPaint {
  const paint = skia.Paint();
  paint.setColor(skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

/** `skia` is an argument because scripts in Node use the headless build. */
export function createSkiaContext(
  skia: typeof Skia,
  canvas: SkCanvas,
  range: VisibleRange,
): DrawingContext {
  /** Disposes of `paint`. */
  function drawPath(paint: SkPaint, buildPath: BuildPath): void {
    const builder = skia.PathBuilder.Make();
    buildPath(builder);
    const path = builder.build();
    canvas.drawPath(path, paint);
    for (const resource of [paint, path, builder]) resource.dispose();
  }

  return {
    ...range,
    fillRects: (style, rects) => {
      const paint = createPaint(skia, style);
      paint.setAntiAlias(false);
      for (const rect of rects) canvas.drawRect(rect, paint);
      paint.dispose();
    },
    fillPath: (style, buildPath) => drawPath(createPaint(skia, style), buildPath),
    strokePath: ({ color, width, dashLength }, buildPath) => {
      const dash = dashLength ? skia.PathEffect.MakeDash([dashLength, dashLength]) : null;
      const paint = createPaint(skia, { color });
      paint.setStyle(PAINT_STYLE_STROKE);
      paint.setStrokeJoin(STROKE_JOIN_BEVEL);
      paint.setStrokeWidth(width);
      if (dash) paint.setPathEffect(dash);
      drawPath(paint, buildPath);
      dash?.dispose();
    },
  };
}
