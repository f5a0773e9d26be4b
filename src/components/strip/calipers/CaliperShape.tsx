import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useColors } from '@/design/colorScheme';
import { CORNER, SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';

import type { Viewport } from '../scroll/viewport';

import { getHandleX } from './caliperHandles';
import { getPartTimeMs, type CaliperSpan } from './caliperSpan';
import { MarchLines } from './MarchLines';
import type { Calipers } from './useCalipers';

const { caliperBar, caliperMinBar, caliperBarOffset, caliperHandle, caliperTip } = STRIP_SIZE;

interface BarProps {
  readonly span: SharedValue<CaliperSpan>;
  readonly ptPerMs: number;
}

/** Joins the handles. It stretches by transform, so that a drag causes no layout. */
function Bar({ span, ptPerMs }: BarProps): ReactElement {
  const colors = useColors();
  const position = useAnimatedStyle(() => {
    const centerX = getHandleX(span.get(), 'bar', ptPerMs);
    const width = 2 * (getHandleX(span.get(), 'rightLeg', ptPerMs) - centerX);
    return { transform: [{ translateX: centerX }, { scaleX: width / caliperMinBar }] };
  });
  return <Animated.View style={[styles.bar, { backgroundColor: colors.measurement }, position]} />;
}

interface LegProps extends BarProps {
  readonly part: 'leftLeg' | 'rightLeg';
}

/** A leg and its handle. A dot on the handle shows that a nudge will move this leg. */
function Leg({ part, span, ptPerMs }: LegProps): ReactElement {
  const { measurement, paper } = useColors();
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
      <Animated.View style={[styles.leg, { borderColor: measurement }, legPosition]}>
        <View style={[styles.line, { backgroundColor: measurement }]} />
      </Animated.View>
      <Animated.View style={[styles.handle, { backgroundColor: measurement }, handlePosition]}>
        <Animated.View style={[styles.dot, { backgroundColor: paper }, dotVisibility]} />
      </Animated.View>
    </>
  );
}

interface CaliperShapeProps {
  readonly calipers: Calipers;
  readonly viewport: Viewport;
}

/** The visible calipers, in paper coordinates. CaliperControls takes their input. */
export function CaliperShape({ calipers, viewport }: CaliperShapeProps): ReactElement {
  const partProps = { span: calipers.liveSpan, ptPerMs: viewport.ptPerMs };
  return (
    <>
      {calipers.isMarching && <MarchLines calipers={calipers} viewport={viewport} />}
      <Bar {...partProps} />
      <Leg part="leftLeg" {...partProps} />
      <Leg part="rightLeg" {...partProps} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: -caliperMinBar / 2,
    bottom: caliperBarOffset - caliperBar / 2,
    width: caliperMinBar,
    height: caliperBar,
  },
  leg: {
    position: 'absolute',
    top: STRIP_SIZE.textLane,
    bottom: caliperBarOffset,
    left: -caliperTip,
    width: 2 * caliperTip,
    alignItems: 'center',
    borderTopWidth: STRIP_SIZE.markLine,
  },
  line: { flex: 1, width: STRIP_SIZE.markLine },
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
