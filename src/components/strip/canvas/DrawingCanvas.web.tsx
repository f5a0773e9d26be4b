import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { createBrowserContext } from '@/drawing/browserContext';

import type { DrawingCanvasProps } from './drawingCanvasProps';

const CANVAS_STYLE = {
  flexShrink: 0,
  objectFit: 'cover',
  objectPosition: 'top',
  pointerEvents: 'none',
} as const;

/** Draws on the browser's own canvas, because Skia on the web is a 3 MB download. */
export function DrawingCanvas(props: DrawingCanvasProps): ReactElement {
  const { draw, width, height, originX = 0 } = props;
  const elementRef = useRef<HTMLCanvasElement>(null);
  const { scale } = useWindowDimensions();
  // The bitmap never shrinks, since allocating one costs more than drawing a strip on it.
  const [bitmapHeight, setBitmapHeight] = useState(height);
  if (height > bitmapHeight) setBitmapHeight(height);

  // A change of bitmapHeight clears the canvas, so it is a dependency too.
  useLayoutEffect(() => {
    if (!elementRef.current) return;
    draw(createBrowserContext(elementRef.current, scale, { fromX: originX, toX: originX + width }));
  }, [draw, width, bitmapHeight, originX, scale]);
  return (
    <canvas
      ref={elementRef}
      width={Math.round(width * scale)}
      height={Math.ceil(bitmapHeight * scale)}
      style={{ width, height, ...CANVAS_STYLE }}
    />
  );
}
