import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

import { CALIPER_TEXT } from '@/constants/stripText';
import { useColors } from '@/design/colorScheme';
import { SIZE } from '@/design/metrics';
import { PAPER_MAX_FONT_SCALE, STRIP_SIZE } from '@/design/stripMetrics';
import { FONT_FAMILY } from '@/design/typography';

import { formatReading } from './formatReading';
import type { Calipers } from './useCalipers';

// TextInput is the only core component whose text can be set from the UI thread.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface CaliperReadoutProps {
  readonly calipers: Calipers;
}

/** Covers the paper's top margin, where the measuring thumb cannot hide it. */
export function CaliperReadout({ calipers }: CaliperReadoutProps): ReactElement {
  const colors = useColors();
  const { liveSpan, readingFormat } = calipers;
  const animatedProps = useAnimatedProps(() => {
    const text = formatReading(liveSpan.get(), readingFormat);
    // Reanimated returns settled props to React, where TextInput takes its text from defaultValue.
    return { text, defaultValue: text };
  });
  return (
    <View style={[styles.bar, { backgroundColor: colors.paper, borderColor: colors.largeBox }]}>
      <AnimatedTextInput
        readOnly
        tabIndex={-1}
        aria-label={CALIPER_TEXT.readout}
        maxFontSizeMultiplier={PAPER_MAX_FONT_SCALE}
        animatedProps={animatedProps}
        style={[styles.text, { color: colors.measurement }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: STRIP_SIZE.textLane,
    borderTopWidth: SIZE.border,
    borderBottomWidth: SIZE.border,
    pointerEvents: 'none',
  },
  text: {
    flex: 1,
    padding: 0,
    fontFamily: FONT_FAMILY.figure,
    fontSize: STRIP_SIZE.readoutFont,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
