import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { STRIP_TEXT } from '@/constants/stripText';
import { useColors } from '@/design/colorScheme';
import type { Drawing } from '@/drawing/drawingContext';
import { drawMark, getMarkColorRole } from '@/drawing/drawMark';
import { drawPaper } from '@/drawing/drawPaper';

import { TiledCanvas } from './canvas/TiledCanvas';
import { MarkLabels } from './MarkLabels';
import { createTapGesture, type TapListener } from './scroll/tapGesture';
import { useScrollGesture } from './scroll/useScrollGesture';
import { getScrollX, type Viewport } from './scroll/viewport';
import type { StripView } from './useStripView';

interface ScrollLayerProps {
  readonly viewport: Viewport;
  readonly children: ReactNode;
}

/** Holds children in paper coordinates. Scrolling translates the layer and redraws nothing. */
function ScrollLayer({ viewport, children }: ScrollLayerProps): ReactElement {
  const width = viewport.durationMs * viewport.ptPerMs;
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: -getScrollX(viewport) }] }));
  return <Animated.View style={[styles.layer, { width }, position]}>{children}</Animated.View>;
}

interface StripPaperProps extends PropsWithChildren {
  readonly view: StripView;
  /** Scrolls with the paper, above the trace and under the marks' labels. */
  readonly scrollingContent?: ReactNode;
  readonly onTap?: TapListener;
}

/** The close-up: scrolling paper with its trace and marks. Children stay still above it. */
export function StripPaper({
  view,
  scrollingContent,
  onTap,
  children,
}: StripPaperProps): ReactElement {
  const { strip, closeUp, markLayout, viewport } = view;
  const colors = useColors();
  const scrollGesture = useScrollGesture(viewport);
  const gesture = onTap
    ? Gesture.Race(scrollGesture, createTapGesture(viewport, onTap))
    : scrollGesture;
  const draw: Drawing = (context) => {
    drawPaper(context, strip, closeUp, colors);
    markLayout?.shapes.forEach((shape) =>
      drawMark(context, shape, colors[getMarkColorRole(shape.mark)]),
    );
  };
  const label = STRIP_TEXT.formatPaperLabel(strip.durationS);
  return (
    <View style={[styles.viewport, { height: closeUp.height, backgroundColor: colors.paper }]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
          <ScrollLayer viewport={viewport}>
            <TiledCanvas draw={draw} geometry={closeUp} />
            {scrollingContent}
            {markLayout && <MarkLabels layout={markLayout} />}
          </ScrollLayer>
        </View>
      </GestureDetector>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  layer: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
