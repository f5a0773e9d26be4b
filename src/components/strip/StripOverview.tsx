import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { STRIP_TEXT } from '@/constants/stripText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';

import { FittedTrace } from './FittedTrace';
import { useOverviewGesture } from './scroll/useOverviewGesture';
import { useSettledStartMs } from './scroll/useSettledStartMs';
import { convertXToTime, scrollByDistance, type Viewport } from './scroll/viewport';
import { getSliderProps } from './sliderProps';
import { StripLayers, type StripPair } from './StripLayers';
import { useLayoutWidth } from './useLayoutWidth';

const SCROLL_STEP_MS = 400;

interface StripOverviewProps extends StripPair {
  readonly viewport: Viewport;
}

/** The whole strip in miniature, with a window that shows and moves the visible part. */
export function StripOverview({ strip, nextStrip, viewport }: StripOverviewProps): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth(viewport.width);
  const gesture = useOverviewGesture(viewport, width);
  const startMs = useSettledStartMs(viewport);
  const { visibleMs, durationMs, ptPerMs } = viewport;
  const windowPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: (convertXToTime(viewport, 0) / durationMs) * width }],
  }));
  const windowShape = { width: (visibleMs / durationMs) * width, borderColor: colors.text };
  const sliderProps = getSliderProps({
    label: STRIP_TEXT.overview,
    value: startMs,
    maxValue: durationMs - visibleMs,
    valueText: STRIP_TEXT.formatVisibleRange(startMs / 1000, (startMs + visibleMs) / 1000),
    onStep: (stepCount) => scrollByDistance(viewport, stepCount * SCROLL_STEP_MS * ptPerMs),
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...sliderProps}
        onLayout={onLayout}
        style={[styles.overview, { backgroundColor: colors.paper }]}
      >
        <View style={[StyleSheet.absoluteFill, styles.content]}>
          <StripLayers
            strip={strip}
            nextStrip={nextStrip}
            renderLayer={(layerStrip) => (
              <FittedTrace
                signal={layerStrip}
                width={width}
                height={SIZE.touchTarget}
                color={colors.text}
                lineWidth={STRIP_SIZE.overviewLine}
              />
            )}
          />
          <Animated.View style={[styles.window, windowShape, windowPosition]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overview: { height: SIZE.touchTarget, cursor: 'pointer' },
  content: { overflow: 'hidden', pointerEvents: 'none' },
  window: {
    position: 'absolute',
    height: '100%',
    borderWidth: STRIP_SIZE.markLine,
    borderRadius: CORNER.label,
  },
});
