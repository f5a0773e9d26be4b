import { createPicture, Skia, SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { createSkiaContext } from '@/drawing/skiaContext';

import type { DrawingCanvasProps } from './drawingCanvasProps';

function recordPicture({ draw, width, height, originX = 0 }: DrawingCanvasProps): SkPicture {
  return createPicture(
    (canvas) => {
      canvas.translate(-originX, 0);
      draw(createSkiaContext(Skia, canvas, { fromX: originX, toX: originX + width }));
    },
    { width, height },
  );
}

/** SkiaPictureView has its picture before it mounts, whereas <Canvas> records one afterwards. */
export function DrawingCanvas({ draw, width, height, originX }: DrawingCanvasProps): ReactElement {
  const picture = recordPicture({ draw, width, height, originX });
  return <SkiaPictureView picture={picture} style={{ width, height, pointerEvents: 'none' }} />;
}
