import type { PanGesture } from 'react-native-gesture-handler';
import { clamp, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SIZE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';

import { createHorizontalPan } from '../scroll/horizontalPan';
import { convertXToTime, getScrollX, scrollByDistance, type Viewport } from '../scroll/viewport';

import type { StripCursor } from './stripCursor';

const EDGE_ZONE_WIDTH = SIZE.touchTarget;
/** At the very edge. It falls to zero across the zone. */
const EDGE_SCROLL_PT_PER_MS = 0.15;

/** The nearest time at which the whole handle is in view, or else the strip's own end. */
export function clampToView(viewport: Viewport, timeMs: number): number {
  'worklet';
  const { width, ptPerMs, durationMs } = viewport;
  const leftX = getScrollX(viewport);
  const rightX = leftX + width;
  const margin = STRIP_SIZE.caliperHandle / 2;
  const minX = leftX + Math.min(margin, leftX);
  const maxX = rightX - Math.min(margin, durationMs * ptPerMs - rightX);
  return clamp(timeMs, minX / ptPerMs, maxX / ptPerMs);
}

/** Drags the cursor, and scrolls the paper while it is held near an edge. */
export function useCursorGesture(
  { timeMs, setIsPlaying }: StripCursor,
  viewport: Viewport,
): PanGesture {
  /** The cursor's x in the viewport, less the pointer's x in the window. */
  const grabOffsetX = useSharedValue(0);
  const draggedX = useSharedValue(0);

  const updateTime = (): void => {
    'worklet';
    timeMs.set(clampToView(viewport, convertXToTime(viewport, draggedX.get())));
  };

  const { setActive: setIsDragging } = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const x = draggedX.get();
    const depth =
      (x - clamp(x, EDGE_ZONE_WIDTH, viewport.width - EDGE_ZONE_WIDTH)) / EDGE_ZONE_WIDTH;
    if (depth === 0) return;
    scrollByDistance(viewport, depth * EDGE_SCROLL_PT_PER_MS * (timeSincePreviousFrame ?? 0));
    updateTime();
  }, false);

  return createHorizontalPan()
    .withTestId('strip-cursor')
    .onBegin(({ absoluteX }) => {
      'worklet';
      draggedX.set(timeMs.get() * viewport.ptPerMs - getScrollX(viewport));
      grabOffsetX.set(draggedX.get() - absoluteX);
      scheduleOnRN(setIsPlaying, false);
    })
    .onStart(() => {
      'worklet';
      scheduleOnRN(setIsDragging, true);
    })
    .onUpdate(({ absoluteX }) => {
      'worklet';
      draggedX.set(clamp(absoluteX + grabOffsetX.get(), 0, viewport.width));
      updateTime();
    })
    .onFinalize(() => {
      'worklet';
      scheduleOnRN(setIsDragging, false);
    });
}
