import type { PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';

import { createHorizontalPan } from './horizontalPan';
import { clampCenterMs, scrollByDistance, type Viewport } from './viewport';

// On the web, a pointer that has stopped still reports the velocity of its last move.
const MAX_FLING_DELAY_MS = 80;

function createScrollGesture(viewport: Viewport, lastMoveAtMs: SharedValue<number>): PanGesture {
  return createHorizontalPan()
    .withTestId('strip-scroll')
    .enabled(viewport.isScrollable)
    .activeCursor('grabbing')
    .onBegin(() => {
      'worklet';
      cancelAnimation(viewport.centerMs);
    })
    .onChange(({ changeX }) => {
      'worklet';
      scrollByDistance(viewport, -changeX);
      lastMoveAtMs.set(performance.now());
    })
    .onEnd(({ velocityX }) => {
      'worklet';
      if (performance.now() - lastMoveAtMs.get() > MAX_FLING_DELAY_MS) return;
      viewport.centerMs.set(
        withDecay({
          velocity: -velocityX / viewport.ptPerMs,
          clamp: [clampCenterMs(viewport, 0), clampCenterMs(viewport, Infinity)],
        }),
      );
    });
}

/** Scrolls by touch or mouse drag, with momentum. A ScrollView cannot be dragged with a mouse. */
export function useScrollGesture(viewport: Viewport): PanGesture {
  const lastMoveAtMs = useSharedValue(0);
  return createScrollGesture(viewport, lastMoveAtMs);
}
