import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/drawing/drawingContext';
import { roundToPixel, type PaperGeometry } from '@/drawing/paperGeometry';

import { DrawingCanvas } from './DrawingCanvas';

// Wider than any portrait phone, and below a 2,048-pixel texture limit at four pixels a point.
const TILE_WIDTH = 448;

interface TiledCanvasProps {
  readonly draw: Drawing;
  readonly geometry: PaperGeometry;
}

/** A zoomed strip is wider than the largest GPU texture, so it is drawn as a row of tiles. */
export function TiledCanvas({ draw, geometry }: TiledCanvasProps): ReactElement {
  const { width, height, pixelRatio } = geometry;
  const tileWidth = roundToPixel(TILE_WIDTH, pixelRatio);
  return (
    <View style={styles.row}>
      {Array.from({ length: Math.ceil(width / tileWidth) }, (_, index) => (
        <DrawingCanvas
          key={index}
          draw={draw}
          originX={index * tileWidth}
          width={tileWidth}
          height={height}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
