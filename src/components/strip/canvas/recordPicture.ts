import type { Skia, SkPicture } from '@shopify/react-native-skia';

import type { Drawing } from '@/drawing/drawingContext';

export interface DrawingCanvasProps {
  /** Runs again whenever its identity changes, so memoize it. */
  readonly draw: Drawing;
  readonly width: number;
  readonly height: number;
  /** The x of the drawing that appears at the canvas's left edge. */
  readonly originX?: number;
}

/** @param scale Picture units per point. */
export function recordPicture(
  skia: typeof Skia,
  { draw, width, height, originX = 0 }: DrawingCanvasProps,
  scale: number,
): SkPicture {
  const recorder = skia.PictureRecorder();
  const canvas = recorder.beginRecording(skia.XYWHRect(0, 0, width * scale, height * scale));
  canvas.scale(scale, scale);
  canvas.translate(-originX, 0);
  draw({ skia, canvas, fromX: originX, toX: originX + width });
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
