import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getScrollX, type Viewport } from './viewport';

interface ScrollLayerProps {
  readonly viewport: Viewport;
  readonly children: ReactNode;
}

/** Holds children in paper coordinates. Scrolling translates the layer and redraws nothing. */
export function ScrollLayer({ viewport, children }: ScrollLayerProps): ReactElement {
  const width = viewport.durationMs * viewport.ptPerMs;
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: -getScrollX(viewport) }] }));
  return <Animated.View style={[styles.layer, { width }, position]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
