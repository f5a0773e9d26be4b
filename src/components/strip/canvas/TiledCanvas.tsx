import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/drawing/drawingContext';
import { roundToPixel, type PaperGeometry } from '@/drawing/paperGeometry';

import { DrawingCanvas } from './DrawingCanvas';

// Below a 2,048-pixel texture limit at four pixels a point.
const MAX_TILE_WIDTH = 500;

interface TiledCanvasProps {
  readonly draw: Drawing;
  readonly geometry: Pick<PaperGeometry, 'width' | 'height' | 'pixelRatio'>;
  /** The x of the drawing that appears at the first tile's left edge. */
  readonly originX?: number;
}

/** A zoomed strip is wider than the largest GPU texture, so it is drawn as a row of tiles. */
export function TiledCanvas({ draw, geometry, originX = 0 }: TiledCanvasProps): ReactElement {
  const tileCount = Math.ceil(geometry.width / MAX_TILE_WIDTH);
  // On iOS, Skia truncates a view's size to whole points, which would leave a gap between tiles.
  const tileWidth = roundToPixel(Math.ceil(geometry.width / tileCount), geometry.pixelRatio);
  return (
    <View style={styles.row}>
      {Array.from({ length: tileCount }, (_, index) => (
        <DrawingCanvas
          key={index}
          draw={draw}
          originX={originX + index * tileWidth}
          width={Math.min(tileWidth, geometry.width - index * tileWidth)}
          height={geometry.height}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', flexDirection: 'row' },
});
