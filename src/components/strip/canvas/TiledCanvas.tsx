import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/drawing/drawingContext';
import { roundToPixel, type PaperGeometry } from '@/drawing/paperGeometry';

import { DrawingCanvas } from './DrawingCanvas';

// Wider than any portrait phone, and below a 2,048-pixel texture limit at four pixels a point.
const TILE_WIDTH = 448;

const drawNothing: Drawing = () => {};

interface TiledCanvasProps {
  readonly draw: Drawing;
  readonly geometry: PaperGeometry;
  /** Tiles outside this range are drawn in a later render, so that they do not delay the frame. */
  readonly urgentFromX: number;
  readonly urgentToX: number;
}

/** A zoomed strip is wider than the largest GPU texture, so it is drawn as a row of tiles. */
export function TiledCanvas(props: TiledCanvasProps): ReactElement {
  const { draw, geometry, urgentFromX, urgentToX } = props;
  const deferredDraw = useDeferredValue(draw, drawNothing);
  const tileWidth = roundToPixel(TILE_WIDTH, geometry.pixelRatio);
  const tileCount = Math.ceil(geometry.width / tileWidth);
  return (
    <View style={styles.row}>
      {Array.from({ length: tileCount }, (_, index) => {
        const originX = index * tileWidth;
        const isUrgent = originX < urgentToX && originX + tileWidth > urgentFromX;
        return (
          <DrawingCanvas
            key={index}
            draw={isUrgent ? draw : deferredDraw}
            originX={originX}
            width={tileWidth}
            height={geometry.height}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
