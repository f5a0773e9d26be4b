import { useMemo } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { cancelAnimation, withDecay } from 'react-native-reanimated';

import { createHorizontalPan } from './horizontalPan';
import { clampCenterMs, scrollByDistance, type Viewport } from './viewport';

/** Scrolls by touch or mouse drag, with momentum. A ScrollView cannot be dragged with a mouse. */
export function useScrollGesture(viewport: Viewport): PanGesture {
  return useMemo(
    () =>
      createHorizontalPan()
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
        })
        .onEnd(({ velocityX }) => {
          'worklet';
          viewport.centerMs.set(
            withDecay({
              velocity: -velocityX / viewport.ptPerMs,
              clamp: [clampCenterMs(viewport, 0), clampCenterMs(viewport, Infinity)],
            }),
          );
        }),
    [viewport],
  );
}
