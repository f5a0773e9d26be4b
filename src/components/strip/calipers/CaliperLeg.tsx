import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useColors } from '@/design/colorScheme';
import { CORNER, SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { drawCaliperLeg } from '@/drawing/drawCaliperLeg';
import type { Drawing } from '@/drawing/drawingContext';
import type { PaperGeometry } from '@/drawing/paperGeometry';

import { DrawingCanvas } from '../canvas/DrawingCanvas';
import { getHandleX } from './caliperHitTest';
import { getPartTimeMs, type CaliperSpan } from './caliperSpan';

const { caliperHandle, caliperBarOffset, caliperTip, topMargin } = STRIP_SIZE;

interface CaliperLegProps {
  readonly part: 'leftLeg' | 'rightLeg';
  readonly span: SharedValue<CaliperSpan>;
  readonly geometry: PaperGeometry;
}

/** A leg and its handle. A dot on the handle shows that a nudge will move this leg. */
export function CaliperLeg({ part, span, geometry }: CaliperLegProps): ReactElement {
  const { measurement, paper } = useColors();
  const { ptPerMs } = geometry;
  const length = geometry.height - topMargin - caliperBarOffset;
  const draw = useCallback<Drawing>(
    (context) => drawCaliperLeg(context, length, measurement),
    [length, measurement],
  );
  const legPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: getPartTimeMs(span.get(), part) * ptPerMs }],
  }));
  const handlePosition = useAnimatedStyle(() => ({
    transform: [{ translateX: getHandleX(span.get(), part, ptPerMs) }],
  }));
  const dotVisibility = useAnimatedStyle(() => {
    const { activePart } = span.get();
    return { opacity: activePart === part || activePart === 'bar' ? 1 : 0 };
  });
  return (
    <>
      <Animated.View style={[styles.leg, legPosition]}>
        <DrawingCanvas draw={draw} originX={-caliperTip} width={2 * caliperTip} height={length} />
      </Animated.View>
      <Animated.View style={[styles.handle, { backgroundColor: measurement }, handlePosition]}>
        <Animated.View style={[styles.dot, { backgroundColor: paper }, dotVisibility]} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  leg: { position: 'absolute', top: topMargin, left: -caliperTip },
  handle: {
    position: 'absolute',
    left: -caliperHandle / 2,
    bottom: caliperBarOffset - caliperHandle / 2,
    width: caliperHandle,
    height: caliperHandle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
  },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: CORNER.pill },
});
