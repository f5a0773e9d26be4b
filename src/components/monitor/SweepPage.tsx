import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { TiledCanvas } from '@/components/strip/canvas/TiledCanvas';
import { useColors } from '@/design/colorScheme';
import { STRIP_SIZE } from '@/design/stripMetrics';
import type { Drawing } from '@/drawing/drawingContext';
import { drawTrace } from '@/drawing/drawTrace';
import type { Signal } from '@/drawing/projection';

import { getPageMask, type SweepGeometry } from './sweepGeometry';

interface SweepPageProps {
  readonly signal: Signal;
  readonly geometry: SweepGeometry;
  readonly pageIndex: number;
  readonly positionMs: SharedValue<number>;
}

/** Drawn once. A clipping view slides over it, and the opposite transform holds the trace still. */
export function SweepPage(props: SweepPageProps): ReactElement {
  const { signal, geometry, pageIndex, positionMs } = props;
  const color = useColors().text;
  // Numbers, so that a page whose mask is at rest updates no style.
  const x = useDerivedValue(() => getPageMask(geometry, pageIndex, positionMs.get()).x);
  const opacity = useDerivedValue(() => getPageMask(geometry, pageIndex, positionMs.get()).opacity);
  const maskStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: x.get() }],
  }));
  const traceStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -x.get() }] }));
  const draw: Drawing = (context) =>
    drawTrace(context, signal, geometry, { color, width: STRIP_SIZE.traceLine });
  return (
    <Animated.View testID="sweep-mask" style={[StyleSheet.absoluteFill, styles.mask, maskStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, traceStyle]}>
        <TiledCanvas draw={draw} geometry={geometry} originX={pageIndex * geometry.width} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mask: { overflow: 'hidden' },
});
