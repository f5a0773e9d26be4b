import type { DrawingContext, PathBuilder, VisibleRange } from './drawingContext';
import { roundToPixel } from './paperGeometry';

function createPathBuilder(canvas: CanvasRenderingContext2D): PathBuilder {
  return {
    moveTo: (x, y) => canvas.moveTo(x, y),
    lineTo: (x, y) => canvas.lineTo(x, y),
    addOval: ({ x, y, width, height }) => {
      canvas.moveTo(x + width, y + height / 2);
      canvas.ellipse(x + width / 2, y + height / 2, width / 2, height / 2, 0, 0, 2 * Math.PI);
    },
  };
}

/** Clears `element` and returns a context whose range starts at the element's left edge. */
export function createBrowserContext(
  element: HTMLCanvasElement,
  pixelRatio: number,
  range: VisibleRange,
): DrawingContext {
  const canvas = element.getContext('2d');
  if (!canvas) throw new Error(`No 2D context for ${element.width} x ${element.height} pixels`);
  canvas.resetTransform();
  canvas.clearRect(0, 0, element.width, element.height);
  canvas.scale(pixelRatio, pixelRatio);
  canvas.translate(-range.fromX, 0);
  const snapEdge = (position: number): number => roundToPixel(position, pixelRatio);
  return {
    ...range,
    fillRects: ({ color, opacity = 1 }, rects) => {
      canvas.fillStyle = color;
      canvas.globalAlpha = opacity;
      for (const { x, y, width, height } of rects) {
        const [left, top] = [snapEdge(x), snapEdge(y)];
        canvas.fillRect(left, top, snapEdge(x + width) - left, snapEdge(y + height) - top);
      }
      canvas.globalAlpha = 1;
    },
    fillPath: ({ color, opacity = 1 }, buildPath) => {
      canvas.fillStyle = color;
      canvas.globalAlpha = opacity;
      canvas.beginPath();
      buildPath(createPathBuilder(canvas));
      canvas.fill();
      canvas.globalAlpha = 1;
    },
    strokePath: ({ color, width, dashLength }, buildPath) => {
      canvas.strokeStyle = color;
      canvas.lineWidth = width;
      canvas.lineJoin = 'bevel';
      canvas.setLineDash(dashLength ? [dashLength, dashLength] : []);
      canvas.beginPath();
      buildPath(createPathBuilder(canvas));
      canvas.stroke();
    },
  };
}
