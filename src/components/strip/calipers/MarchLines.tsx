import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useColors } from '@/design/colorScheme';
import { SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';

import { getMarchTimeMs, type CaliperSpan } from './caliperSpan';

// Shorter than the fastest flutter cycle, so that every real interval marches across the strip.
const SHORTEST_CYCLE_MS = 170;

interface MarchLinesProps {
  readonly span: SharedValue<CaliperSpan>;
  readonly ptPerMs: number;
  readonly durationMs: number;
}

interface MarchLineProps extends MarchLinesProps {
  readonly lineIndex: number;
  readonly lineCount: number;
}

function MarchLine(props: MarchLineProps): ReactElement {
  const { span, ptPerMs, durationMs, lineIndex, lineCount } = props;
  const colors = useColors();
  const position = useAnimatedStyle(() => {
    const timeMs = getMarchTimeMs(span.get(), lineIndex, lineCount, durationMs);
    return {
      opacity: timeMs === null ? 0 : 1,
      transform: [{ translateX: (timeMs ?? 0) * ptPerMs }],
    };
  });
  return (
    <Animated.View testID="march-line" style={[styles.line, position]}>
      <View style={[styles.dashes, { borderColor: colors.measurement }]} />
    </Animated.View>
  );
}

/** Repeats the span along the strip in both directions, to show whether waves are evenly spaced. */
export const MarchLines = memo(function MarchLines(props: MarchLinesProps): ReactElement[] {
  const lineCount = Math.ceil(props.durationMs / SHORTEST_CYCLE_MS);
  return Array.from({ length: lineCount }, (_, index) => (
    <MarchLine key={index} {...props} lineIndex={index} lineCount={lineCount} />
  ));
});

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: STRIP_SIZE.topMargin,
    bottom: STRIP_SIZE.caliperBarOffset,
    left: -STRIP_SIZE.markLine / 2,
    width: STRIP_SIZE.markLine,
    overflow: 'hidden',
  },
  // iOS dashes a border only when all four sides have it, so the line clips the other three.
  dashes: {
    flex: 1,
    width: SPACE.sm,
    marginVertical: -STRIP_SIZE.markLine,
    borderWidth: STRIP_SIZE.markLine,
    borderStyle: 'dashed',
  },
});
