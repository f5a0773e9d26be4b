import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { createHorizontalPan } from './horizontalPan';
import { animateToCenter, clampCenterMs, getCenterMs, type Viewport } from './viewport';

/** A tap centers the window on the touch. A drag carries it, without a jump if it starts inside. */
export function useOverviewGesture(viewport: Viewport, overviewWidth: number): ComposedGesture {
  const grabOffsetMs = useSharedValue(0);
  const msPerPt = viewport.durationMs / overviewWidth;
  const pan = createHorizontalPan()
    .withTestId('strip-overview')
    .onBegin(({ x }) => {
      'worklet';
      const offsetMs = x * msPerPt - getCenterMs(viewport);
      grabOffsetMs.set(Math.abs(offsetMs) <= viewport.visibleMs / 2 ? offsetMs : 0);
    })
    .onUpdate(({ x }) => {
      'worklet';
      viewport.centerMs.set(clampCenterMs(viewport, x * msPerPt - grabOffsetMs.get()));
    });
  const tap = Gesture.Tap().onStart(({ x }) => {
    'worklet';
    animateToCenter(viewport, x * msPerPt);
  });
  return Gesture.Race(pan, tap);
}
