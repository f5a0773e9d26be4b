import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { STRIP_TEXT } from '@/constants/stripText';
import { useColors } from '@/design/colorScheme';
import { PAPER_MAX_FONT_SCALE, STRIP_SIZE } from '@/design/stripMetrics';
import type { Drawing } from '@/drawing/drawingContext';
import { drawMark } from '@/drawing/drawMark';
import { drawPaper } from '@/drawing/drawPaper';
import { layOutMarks } from '@/drawing/markLayout';
import type { PaperGeometry } from '@/drawing/paperGeometry';
import type { Strip } from '@/ecg/strip';
import type { StripMark } from '@/ecg/stripMark';

import { TiledCanvas } from './canvas/TiledCanvas';
import { MarkLabels } from './MarkLabels';
import { PaperLegend } from './PaperLegend';
import { ScrollLayer } from './scroll/ScrollLayer';
import { useScrollGesture } from './scroll/useScrollGesture';
import { clampCenterMs, type Viewport } from './scroll/viewport';

interface StripPaperProps {
  readonly strip: Strip;
  readonly marks?: readonly StripMark[];
  readonly geometry: PaperGeometry;
  readonly viewport: Viewport;
  /** Where the viewport is centered when the drawing changes. That part is drawn first. */
  readonly anchorMs: number;
}

/** The scrolling paper, with its trace, legend and marks. */
export const StripPaper = memo(function StripPaper(props: StripPaperProps): ReactElement {
  const { strip, marks, geometry, viewport, anchorMs } = props;
  const colors = useColors();
  const gesture = useScrollGesture(viewport);
  const { fontScale } = useWindowDimensions();
  const fontSize = STRIP_SIZE.labelFont * Math.min(fontScale, PAPER_MAX_FONT_SCALE);
  const layout = useMemo(
    () => layOutMarks(marks ?? [], strip, geometry, fontSize),
    [marks, strip, geometry, fontSize],
  );
  const draw = useCallback<Drawing>(
    (context) => {
      drawPaper(context, strip, geometry, colors);
      for (const shape of layout.shapes) drawMark(context, shape, colors.measurement);
    },
    [strip, geometry, colors, layout],
  );
  const fromX = clampCenterMs(viewport, anchorMs) * geometry.ptPerMs - viewport.width / 2;
  const urgentRange = { urgentFromX: fromX, urgentToX: fromX + viewport.width };
  const label = STRIP_TEXT.formatPaperLabel(strip.durationS);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <ScrollLayer viewport={viewport}>
          <TiledCanvas draw={draw} geometry={geometry} {...urgentRange} />
          <PaperLegend strip={strip} geometry={geometry} />
          <MarkLabels layout={layout} />
        </ScrollLayer>
      </View>
    </GestureDetector>
  );
});
