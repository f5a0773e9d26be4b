import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useColors } from '@/design/colorScheme';
import { CORNER, SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';

import { getCenterMs, type Viewport } from '../scroll/viewport';

import { getMarchTimeMs, type CaliperSpan } from './caliperSpan';
import type { Calipers } from './useCalipers';

const { markLine, marchHandle } = STRIP_SIZE;
// Shorter than the fastest flutter cycle, so that every real interval marches across the view.
const SHORTEST_CYCLE_MS = 170;

interface MarchLineProps {
  readonly span: SharedValue<CaliperSpan>;
  readonly viewport: Viewport;
  /** Counted from the line nearest the middle of the view. */
  readonly lineOffset: number;
}

function MarchLine({ span, viewport, lineOffset }: MarchLineProps): ReactElement {
  const { measurement, paper } = useColors();
  const position = useAnimatedStyle(() => {
    const timeMs = getMarchTimeMs(span.get(), getCenterMs(viewport), lineOffset);
    return {
      opacity: timeMs === null ? 0 : 1,
      transform: [{ translateX: (timeMs ?? 0) * viewport.ptPerMs }],
    };
  });
  return (
    <Animated.View testID="march-line" style={[styles.marchLine, position]}>
      <View style={styles.line}>
        <View style={[styles.dashes, { borderColor: measurement }]} />
      </View>
      <View style={[styles.handle, { borderColor: measurement, backgroundColor: paper }]} />
    </Animated.View>
  );
}

interface MarchLinesProps {
  readonly calipers: Calipers;
  readonly viewport: Viewport;
}

/**
 * Repeats the span along the strip in both directions, to show whether waves are evenly spaced.
 * There are only as many views as the close-up can show lines, and scrolling reuses them.
 */
export function MarchLines({ calipers, viewport }: MarchLinesProps): ReactElement[] {
  const { liveSpan, settledSpan } = calipers;
  const spanMs = Math.max(settledSpan.toMs - settledSpan.fromMs, SHORTEST_CYCLE_MS);
  const maxOffset = Math.round(viewport.visibleMs / 2 / spanMs);
  return Array.from({ length: 2 * maxOffset + 1 }, (_, index) => (
    <MarchLine key={index} span={liveSpan} viewport={viewport} lineOffset={index - maxOffset} />
  ));
}

const styles = StyleSheet.create({
  marchLine: {
    position: 'absolute',
    top: STRIP_SIZE.textLane,
    bottom: STRIP_SIZE.caliperBarOffset - marchHandle / 2,
    left: -marchHandle / 2,
    alignItems: 'center',
  },
  line: { flex: 1, width: markLine, overflow: 'hidden' },
  // iOS dashes a border only when all four sides have it, so the line clips the other three.
  dashes: {
    flex: 1,
    width: SPACE.sm,
    marginVertical: -markLine,
    borderWidth: markLine,
    borderStyle: 'dashed',
  },
  handle: {
    width: marchHandle,
    height: marchHandle,
    borderWidth: markLine,
    borderRadius: CORNER.pill,
  },
});
