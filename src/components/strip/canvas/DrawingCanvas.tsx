import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';

import { recordPicture, type DrawingCanvasProps } from './recordPicture';

export const DrawingCanvas = memo(function DrawingCanvas(props: DrawingCanvasProps): ReactElement {
  const { width, height } = props;
  return (
    <Canvas style={{ width, height, pointerEvents: 'none' }}>
      <Picture picture={recordPicture(Skia, props, 1)} />
    </Canvas>
  );
});
