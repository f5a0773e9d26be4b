import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { createBrowserContext } from '@/drawing/browserContext';

import type { DrawingCanvasProps } from './drawingCanvasProps';

/** Draws on the browser's own canvas, because Skia on the web is a 3 MB download. */
export function DrawingCanvas(props: DrawingCanvasProps): ReactElement {
  const { draw, width, height, originX = 0 } = props;
  const elementRef = useRef<HTMLCanvasElement>(null);
  const { scale } = useWindowDimensions();
  // A change of height clears the canvas, so it is a dependency too.
  useLayoutEffect(() => {
    if (!elementRef.current) return;
    draw(createBrowserContext(elementRef.current, scale, { fromX: originX, toX: originX + width }));
  }, [draw, width, height, originX, scale]);
  return (
    <canvas
      ref={elementRef}
      width={Math.round(width * scale)}
      height={Math.round(height * scale)}
      style={{ width, height, flexShrink: 0, pointerEvents: 'none' }}
    />
  );
}
