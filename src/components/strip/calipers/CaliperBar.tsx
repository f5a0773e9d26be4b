import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useColors } from '@/design/colorScheme';
import { STRIP_SIZE } from '@/design/stripMetrics';

import { getHandleX } from './caliperHitTest';
import type { CaliperSpan } from './caliperSpan';

const { caliperBar, caliperMinBar, caliperBarOffset } = STRIP_SIZE;

interface CaliperBarProps {
  readonly span: SharedValue<CaliperSpan>;
  readonly ptPerMs: number;
}

/** Joins the handles. It stretches by transform, so that a drag causes no layout. */
export function CaliperBar({ span, ptPerMs }: CaliperBarProps): ReactElement {
  const colors = useColors();
  const position = useAnimatedStyle(() => {
    const centerX = getHandleX(span.get(), 'bar', ptPerMs);
    const width = 2 * (getHandleX(span.get(), 'rightLeg', ptPerMs) - centerX);
    return { transform: [{ translateX: centerX }, { scaleX: width / caliperMinBar }] };
  });
  return <Animated.View style={[styles.bar, { backgroundColor: colors.measurement }, position]} />;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: -caliperMinBar / 2,
    bottom: caliperBarOffset - caliperBar / 2,
    width: caliperMinBar,
    height: caliperBar,
  },
});
