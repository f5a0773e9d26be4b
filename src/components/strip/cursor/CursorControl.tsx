import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';

import { CURSOR_TEXT } from '@/constants/stripText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';

import { createFilteredTap } from '../scroll/tapGesture';
import { convertXToTime, getScrollX, type Viewport } from '../scroll/viewport';
import { getSliderProps } from '../sliderProps';

import { moveCursor, type StripCursor } from './stripCursor';
import { clampToView, useCursorGesture } from './useCursorGesture';

const { caliperHandle, markLine } = STRIP_SIZE;

export interface CursorProps {
  readonly cursor: StripCursor;
  readonly viewport: Viewport;
}

/** The visible cursor, in paper coordinates. CursorControl takes its input. */
export function CursorShape({ cursor: { timeMs }, viewport }: CursorProps): ReactElement {
  const fill = { backgroundColor: useColors().measurement };
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: timeMs.get() * viewport.ptPerMs }],
  }));
  return (
    <Animated.View style={[styles.shape, position]}>
      <View style={[styles.line, fill]} />
      <View style={[styles.handle, fill]} />
    </Animated.View>
  );
}

/** The target's left edge. It stays inside the viewport, because TalkBack skips a clipped view. */
function getTargetX(viewport: Viewport, timeMs: number): number {
  'worklet';
  const x = timeMs * viewport.ptPerMs - getScrollX(viewport) - SIZE.touchTarget / 2;
  return clamp(x, 0, viewport.width - SIZE.touchTarget);
}

/** The cursor's target for touch, keyboard and screen reader. */
export function CursorControl({ cursor, viewport }: CursorProps): ReactElement {
  const { timeMs } = cursor;
  // The target covers the waves beside the cursor, so it takes their taps.
  const tap = createFilteredTap((x) => {
    timeMs.set(convertXToTime(viewport, getTargetX(viewport, timeMs.get()) + x));
  });
  const gesture = Gesture.Race(useCursorGesture(cursor, viewport), tap);
  // An edge of the view pushes the cursor along, so that scrolling cannot lose it.
  useAnimatedReaction(
    () => getScrollX(viewport),
    (_scrollX, previousScrollX) => {
      if (previousScrollX !== null) timeMs.set(clampToView(viewport, timeMs.get()));
    },
  );
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: getTargetX(viewport, timeMs.get()) }],
  }));
  const sliderProps = getSliderProps({
    label: CURSOR_TEXT.label,
    value: cursor.valueMs,
    maxValue: viewport.durationMs,
    valueText: cursor.valueText,
    onStep: (stepCount) => moveCursor(cursor, viewport, cursor.getStepTimeMs(stepCount)),
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View {...sliderProps} style={[styles.target, position]} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  shape: {
    position: 'absolute',
    top: STRIP_SIZE.timeTickHeight,
    bottom: SPACE.xxs,
    left: -caliperHandle / 2,
    alignItems: 'center',
  },
  line: { flex: 1, width: markLine },
  handle: { width: caliperHandle, height: caliperHandle, borderRadius: CORNER.pill },
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SIZE.touchTarget,
    borderRadius: CORNER.label,
    cursor: 'pointer',
  },
});
