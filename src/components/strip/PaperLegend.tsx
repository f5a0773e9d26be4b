import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { STRIP_TEXT } from '@/constants/stripText';
import { useColors } from '@/design/colorScheme';
import { SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { FONT_FAMILY } from '@/design/typography';
import type { PaperGeometry } from '@/drawing/paperGeometry';
import { listTickTimesMs } from '@/drawing/timeTicks';
import type { Strip } from '@/ecg/strip';

interface PaperLegendProps {
  readonly strip: Strip;
  readonly geometry: PaperGeometry;
}

/** The text in the paper's top margin: lead, scale and the time at each three-second tick. */
export function PaperLegend({ strip, geometry }: PaperLegendProps): ReactElement {
  const colors = useColors();
  const textStyle = [styles.text, { color: colors.muted, backgroundColor: colors.paper }];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Text allowFontScaling={false} style={[textStyle, { left: 0 }]}>
        {STRIP_TEXT.legend}
      </Text>
      {listTickTimesMs(strip)
        .slice(1)
        .map((timeMs) => (
          <Text
            key={timeMs}
            allowFontScaling={false}
            style={[textStyle, { right: geometry.width - timeMs * geometry.ptPerMs }]}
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
