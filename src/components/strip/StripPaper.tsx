import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { STRIP_TEXT } from '@/constants/stripText';
import type { PaperConstraints, PaperGeometry } from '@/drawing/paperGeometry';
import type { StripMark } from '@/ecg/stripMark';

import { MarkLayer } from './MarkLayer';
import { PaperLegend } from './PaperLegend';
import { ScrollLayer } from './scroll/ScrollLayer';
import { useScrollGesture } from './scroll/useScrollGesture';
import { clampCenterMs, type Viewport } from './scroll/viewport';
import { StripLayers, type StripPair } from './StripLayers';
import { TraceLayer } from './TraceLayer';

const NEXT_LAYER_PROPS = { zoom: 1, urgentFromX: 0, urgentToX: 0 };

interface StripPaperProps extends StripPair, PaperConstraints {
  readonly marks?: readonly StripMark[];
  readonly geometry: PaperGeometry;
  readonly viewport: Viewport;
  /** Where the viewport is centered when the drawing changes. That part is drawn first. */
  readonly anchorMs: number;
}

/** The scrolling paper, with its trace, legend and marks. */
export const StripPaper = memo(function StripPaper(props: StripPaperProps): ReactElement {
  const { strip, nextStrip, marks, geometry, viewport, anchorMs, ...constraints } = props;
  const gesture = useScrollGesture(viewport);
  // Marks that an answer adds follow its verdict by one render, so that they do not delay it.
  const areMarksDue = useDeferredValue(marks !== undefined);
  const fromX = clampCenterMs(viewport, anchorMs) * geometry.ptPerMs - viewport.width / 2;
  const urgentRange = { urgentFromX: fromX, urgentToX: fromX + viewport.width };
  const label = STRIP_TEXT.formatPaperLabel(strip.durationS);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <ScrollLayer viewport={viewport}>
          <StripLayers
            strip={strip}
            nextStrip={nextStrip}
            renderLayer={(layerStrip) => (
              <TraceLayer
                strip={layerStrip}
                {...constraints}
                {...(layerStrip === strip ? urgentRange : NEXT_LAYER_PROPS)}
              />
            )}
          />
          <PaperLegend strip={strip} geometry={geometry} />
          {marks && areMarksDue && (
            <MarkLayer strip={strip} marks={marks} geometry={geometry} {...urgentRange} />
          )}
        </ScrollLayer>
      </View>
    </GestureDetector>
  );
});
