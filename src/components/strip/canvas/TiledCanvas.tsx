import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/drawing/drawingContext';
import { roundToPixel, type PaperGeometry } from '@/drawing/paperGeometry';

import { DrawingCanvas } from './DrawingCanvas';

// Wider than any portrait phone, and below a 2,048-pixel texture limit at four pixels a point.
const TILE_WIDTH = 448;

/** Tiles outside this range are drawn in a later render, so that they do not delay the frame. */
export interface UrgentRange {
  readonly urgentFromX: number;
  readonly urgentToX: number;
}

interface TiledCanvasProps extends UrgentRange {
  readonly draw: Drawing;
  readonly geometry: PaperGeometry;
}

/** A zoomed strip is wider than the largest GPU texture, so it is drawn as a row of tiles. */
export function TiledCanvas(props: TiledCanvasProps): ReactElement {
  const { draw, geometry, urgentFromX, urgentToX } = props;
  const deferredDraw = useDeferredValue<Drawing | null>(draw, null);
  const tileWidth = roundToPixel(TILE_WIDTH, geometry.pixelRatio);
  const tileCount = Math.ceil(geometry.width / tileWidth);
  return (
    <View style={styles.row}>
      {Array.from({ length: tileCount }, (_, index) => {
        const originX = index * tileWidth;
        const isUrgent = originX < urgentToX && originX + tileWidth > urgentFromX;
        const tileDraw = isUrgent ? draw : deferredDraw;
        return (
          <View key={index} style={{ width: tileWidth }}>
            {tileDraw && (
              <DrawingCanvas
                draw={tileDraw}
                originX={originX}
                width={tileWidth}
                height={geometry.height}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', flexDirection: 'row' },
});
