import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { STRIP_TEXT } from '@/constants/stripText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';
import type { Drawing } from '@/drawing/drawingContext';
import { drawOverview } from '@/drawing/drawPaper';
import { layOutMarks } from '@/drawing/markLayout';
import type { PaperGeometry } from '@/drawing/paperGeometry';
import type { Strip } from '@/ecg/strip';
import { isOverviewMark, type StripMark } from '@/ecg/stripMark';

import { TiledCanvas } from './canvas/TiledCanvas';
import { MarkLabels } from './MarkLabels';
import { createHorizontalPan } from './scroll/horizontalPan';
import { createFilteredTap } from './scroll/tapGesture';
import { usePositionSliderProps } from './scroll/usePositionSliderProps';
import {
  animateToCenter,
  clampCenterMs,
  convertXToTime,
  getCenterMs,
  type Viewport,
} from './scroll/viewport';

/** A tap centers the window on the touch. A drag carries it, without a jump if it starts inside. */
function useOverviewGesture(viewport: Viewport, overviewWidth: number): ComposedGesture {
  const grabOffsetMs = useSharedValue(0);
  const msPerPt = viewport.durationMs / overviewWidth;
  const pan = createHorizontalPan()
    .withTestId('strip-overview')
    .onBegin(({ x }) => {
      'worklet';
      const offsetMs = x * msPerPt - getCenterMs(viewport);
      grabOffsetMs.set(Math.abs(offsetMs) <= viewport.visibleMs / 2 ? offsetMs : 0);
    })
    .onUpdate(({ x }) => {
      'worklet';
      viewport.centerMs.set(clampCenterMs(viewport, x * msPerPt - grabOffsetMs.get()));
    });
  const tap = createFilteredTap((x) => animateToCenter(viewport, x * msPerPt));
  return Gesture.Race(pan, tap);
}

interface StripOverviewProps {
  readonly strip: Strip;
  readonly geometry: PaperGeometry;
  readonly viewport: Viewport;
  /** Only the counts and markers among them are shown. */
  readonly marks?: readonly StripMark[];
}

/** The whole strip on calibrated paper, with a window that shows and moves the close-up's part. */
export function StripOverview(props: StripOverviewProps): ReactElement {
  const { strip, geometry, viewport, marks } = props;
  const { width, height, ptPerMs } = geometry;
  const colors = useColors();
  const gesture = useOverviewGesture(viewport, width);
  const sliderProps = usePositionSliderProps(viewport, STRIP_TEXT.overview);
  const windowPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: convertXToTime(viewport, 0) * ptPerMs }],
  }));
  const windowShape = { width: viewport.visibleMs * ptPerMs, borderColor: colors.text };
  const draw: Drawing = (context) => drawOverview(context, strip, geometry, colors);
  const shownMarks = marks?.filter(isOverviewMark) ?? [];
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...sliderProps} style={[styles.target, { width }]}>
        <View aria-hidden style={[styles.paper, { height, backgroundColor: colors.paper }]}>
          <TiledCanvas draw={draw} geometry={geometry} />
          <Animated.View style={[styles.window, windowShape, windowPosition]} />
          <MarkLabels layout={layOutMarks(shownMarks, strip, geometry, STRIP_SIZE.legendFont)} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    cursor: 'pointer',
  },
  paper: { overflow: 'hidden', pointerEvents: 'none' },
  window: {
    position: 'absolute',
    height: '100%',
    borderWidth: STRIP_SIZE.markLine,
    borderRadius: CORNER.label,
  },
});
