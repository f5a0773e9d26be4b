import { useMemo } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createHorizontalPan } from '../scroll/horizontalPan';
import { scrollByDistance, type Viewport } from '../scroll/viewport';
import { beginDrag, getDraggedSpan, type CaliperDrag } from './caliperDrag';
import { getEdgeScrollVelocity } from './edgeScroll';
import type { Calipers } from './useCalipers';

// Small enough for an adjustment of one step.
const ACTIVATION_DISTANCE = 1;

export function useCaliperGesture(
  { liveSpan, setSettledSpan }: Calipers,
  viewport: Viewport,
  paperHeight: number,
): PanGesture {
  const activeDrag = useSharedValue<CaliperDrag | null>(null);
  const pointerX = useSharedValue(0);

  // A pointer held at an edge sends no events, so scrolling runs on frames.
  const { setActive: setIsEdgeScrollActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const drag = activeDrag.get();
    if (!drag) return;
    const velocity = getEdgeScrollVelocity(drag, pointerX.get() - drag.startX, viewport.width);
    if (velocity === 0) return;
    scrollByDistance(viewport, velocity * (timeSincePreviousFrame ?? 0));
    liveSpan.set(getDraggedSpan(drag, pointerX.get(), viewport));
  }, false);

  return useMemo(() => {
    // Uses x, because translationX omits the activation distance.
    const followPointer = ({ x }: { x: number }): void => {
      'worklet';
      const drag = activeDrag.get();
      pointerX.set(x);
      if (drag) liveSpan.set(getDraggedSpan(drag, x, viewport));
    };
    return createHorizontalPan(ACTIVATION_DISTANCE)
      .withTestId('calipers')
      .onBegin((event) => {
        'worklet';
        activeDrag.set(beginDrag(liveSpan.get(), event, viewport, paperHeight));
      })
      .onStart((event) => {
        'worklet';
        followPointer(event);
        scheduleOnRN(setIsEdgeScrollActive, true);
      })
      .onUpdate(followPointer)
      .onFinalize((_event, isCompleted) => {
        'worklet';
        const drag = activeDrag.get();
        // A drag that the system or a vertical scroll took over was not a measurement.
        if (drag && !isCompleted) liveSpan.set(drag.span);
        activeDrag.set(null);
        scheduleOnRN(setIsEdgeScrollActive, false);
        scheduleOnRN(setSettledSpan, liveSpan.get());
      });
  }, [
    activeDrag,
    pointerX,
    liveSpan,
    setSettledSpan,
    setIsEdgeScrollActive,
    viewport,
    paperHeight,
  ]);
}
