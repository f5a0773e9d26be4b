import type { SkCanvas, Skia } from '@shopify/react-native-skia';

/** Skia is an argument because the web can import it only after CanvasKit has loaded. */
export interface DrawingContext {
  readonly skia: typeof Skia;
  /** Takes coordinates in points. */
  readonly canvas: SkCanvas;
  /** The horizontal range that the canvas shows. Drawing outside it may be skipped. */
  readonly fromX: number;
  readonly toX: number;
}

export type Drawing = (context: DrawingContext) => void;
