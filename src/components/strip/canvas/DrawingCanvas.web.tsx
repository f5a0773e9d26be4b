import type { SkPicture } from '@shopify/react-native-skia';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { recordPicture, type DrawingCanvasProps } from './recordPicture';
import { useWebSkia } from './webSkia';

/**
 * Uses CanvasKit's software surface. Skia's own <Canvas> is blank without WebGL, and browsers allow
 * only 16 WebGL contexts. Serialization is the public route from a Skia picture to a CanvasKit one.
 */
function rasterizePicture(picture: SkPicture, element: HTMLCanvasElement): void {
  const bytes = picture.serialize();
  const canvasKitPicture = bytes && CanvasKit.MakePicture(bytes);
  const surface = CanvasKit.MakeSWCanvasSurface(element);
  if (!canvasKitPicture || !surface) {
    throw new Error(`Cannot rasterize a picture at ${element.width} x ${element.height} pixels`);
  }
  surface.getCanvas().drawPicture(canvasKitPicture);
  surface.flush();
  surface.dispose();
  canvasKitPicture.delete();
}

export function DrawingCanvas({ draw, width, height, originX }: DrawingCanvasProps): ReactElement {
  const elementRef = useRef<HTMLCanvasElement>(null);
  const { scale } = useWindowDimensions();
  const webSkia = useWebSkia();
  useLayoutEffect(() => {
    if (webSkia.status !== 'ready' || !elementRef.current) return;
    const picture = recordPicture(webSkia.skia, { draw, width, height, originX }, scale);
    rasterizePicture(picture, elementRef.current);
    picture.dispose();
  }, [webSkia, draw, width, height, originX, scale]);
  return (
    <canvas
      ref={elementRef}
      width={Math.round(width * scale)}
      height={Math.round(height * scale)}
      style={{ width, height, flexShrink: 0, pointerEvents: 'none' }}
    />
  );
}
