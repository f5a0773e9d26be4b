import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createHorizontalPan } from '../scroll/horizontalPan';
import { convertXToTime, getScrollX, scrollByDistance, type Viewport } from '../scroll/viewport';

import {
  beginDrag,
  findEdgeDirection,
  getDraggedSpan,
  getEdgeScrollSpeed,
  type CaliperDrag,
  type DragTarget,
} from './caliperDrag';
import type { Calipers } from './useCalipers';

interface ActiveDrag extends CaliperDrag {
  readonly startScrollX: number;
  /** In the window, since a handle moves with the pointer and translationX starts on activation. */
  readonly startAbsoluteX: number;
}

/** A handle follows the smallest move. The paper first waits to see that the drag is horizontal. */
function createPan(target: DragTarget): PanGesture {
  return target === 'paper' ? createHorizontalPan() : Gesture.Pan().maxPointers(1).minDistance(0);
}

export function useCaliperGesture(
  target: DragTarget,
  { liveSpan, setSettledSpan }: Calipers,
  viewport: Viewport,
): PanGesture {
  const activeDrag = useSharedValue<ActiveDrag | null>(null);
  const offsetX = useSharedValue(0);
  const edgeHeldMs = useSharedValue(0);

  const updateSpan = (drag: ActiveDrag): void => {
    'worklet';
    const offsetMs = (offsetX.get() + getScrollX(viewport) - drag.startScrollX) / viewport.ptPerMs;
    liveSpan.set(getDraggedSpan(drag, offsetMs, viewport.durationMs));
  };

  // A pointer held at an edge sends no events, so scrolling runs on frames.
  const { setActive: setIsEdgeScrollActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const drag = activeDrag.get();
    if (!drag) return;
    const frameMs = timeSincePreviousFrame ?? 0;
    const startX = drag.startMs * viewport.ptPerMs - drag.startScrollX;
    const direction = findEdgeDirection(startX, offsetX.get(), viewport.width);
    edgeHeldMs.set(direction === 0 ? 0 : edgeHeldMs.get() + frameMs);
    const distance = direction * getEdgeScrollSpeed(edgeHeldMs.get()) * frameMs;
    if (distance === 0) return;
    scrollByDistance(viewport, distance);
    updateSpan(drag);
  }, false);

  const followPointer = ({ absoluteX }: { absoluteX: number }): void => {
    'worklet';
    const drag = activeDrag.get();
    if (!drag) return;
    offsetX.set(absoluteX - drag.startAbsoluteX);
    updateSpan(drag);
  };

  return createPan(target)
    .withTestId(`caliper-${target}`)
    .onBegin(({ x, absoluteX }) => {
      'worklet';
      const drag = beginDrag(target, liveSpan.get(), convertXToTime(viewport, x));
      activeDrag.set({ ...drag, startScrollX: getScrollX(viewport), startAbsoluteX: absoluteX });
      edgeHeldMs.set(0);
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
}
