import type { Drawing } from '@/drawing/drawingContext';

export interface DrawingCanvasProps {
  /** Runs again whenever its identity changes. */
  readonly draw: Drawing;
  readonly width: number;
  readonly height: number;
  /** The x of the drawing that appears at the canvas's left edge. */
  readonly originX?: number;
}
