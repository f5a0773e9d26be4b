import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useColors } from '@/design/colorScheme';
import { SPACE } from '@/design/metrics';
import { FONT_FAMILY } from '@/design/typography';
import { getMarkColorRole } from '@/drawing/drawMark';
import type { MarkLayout } from '@/drawing/markLayout';
import { hasFilledLabel } from '@/ecg/stripMark';

interface MarkLabelsProps {
  readonly layout: MarkLayout;
}

export function MarkLabels({ layout: { labels, fontSize } }: MarkLabelsProps): ReactElement[] {
  const colors = useColors();
  return labels.map(({ mark, rect: { x, y, width, height } }, index) => (
    <View
      key={index}
      style={[
        styles.label,
        { left: x, top: y, width, height },
        hasFilledLabel(mark) && { backgroundColor: colors[getMarkColorRole(mark)] },
      ]}
    >
      <Text
        // The layout's fontSize already includes the system's text scale.
        allowFontScaling={false}
        numberOfLines={1}
        ellipsizeMode="clip"
        style={[
          styles.text,
          {
            fontSize,
            lineHeight: height,
            color: hasFilledLabel(mark) ? colors.paper : colors.measurement,
          },
        ]}
      >
        {mark.text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  label: { position: 'absolute', borderRadius: SPACE.xs },
  text: { fontFamily: FONT_FAMILY.figure, textAlign: 'center' },
});
