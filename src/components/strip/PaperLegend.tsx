import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { STRIP_TEXT } from '@/constants/stripText';
import { useColors } from '@/design/colorScheme';
import { SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { FONT_FAMILY } from '@/design/typography';
import { listTickTimesMs } from '@/drawing/timeTicks';
import type { Strip } from '@/ecg/strip';

import { getScrollX, type Viewport } from './scroll/viewport';

interface PaperLegendProps {
  readonly strip: Strip;
  readonly viewport: Viewport;
}

/** The text in the paper's top margin: lead, scale and the time at each three-second tick. */
export function PaperLegend({ strip, viewport }: PaperLegendProps): ReactElement {
  const colors = useColors();
  const textStyle = [styles.text, { color: colors.muted, backgroundColor: colors.paper }];
  // Cut by the edge, "25 mm/s" would read as "5 mm/s".
  const scaleVisibility = useAnimatedStyle(() => ({
    opacity: getScrollX(viewport) > SPACE.xs ? 0 : 1,
  }));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Animated.Text allowFontScaling={false} style={[textStyle, { left: 0 }, scaleVisibility]}>
        {STRIP_TEXT.legend}
      </Animated.Text>
      {listTickTimesMs(strip)
        .slice(1)
        .map((timeMs) => (
          <Text
            key={timeMs}
            allowFontScaling={false}
            style={[textStyle, { right: (viewport.durationMs - timeMs) * viewport.ptPerMs }]}
          >
            {STRIP_TEXT.formatTimeTick(timeMs / 1000)}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    position: 'absolute',
    top: STRIP_SIZE.largeBoxLine,
    marginHorizontal: STRIP_SIZE.timeTickWidth,
    paddingHorizontal: SPACE.xs,
    fontFamily: FONT_FAMILY.figure,
    fontSize: STRIP_SIZE.legendFont,
    lineHeight: STRIP_SIZE.timeTickHeight - STRIP_SIZE.largeBoxLine,
  },
});
