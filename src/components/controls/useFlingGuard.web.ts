import { useEffect, useRef, type Ref } from 'react';
import type { View } from 'react-native';

/** A shorter move can still end in a click. */
const TOUCH_SLOP = 10;

function isHorizontalDrag(start: Touch, current: Touch): boolean {
  const distanceY = Math.abs(current.clientY - start.clientY);
  return Math.abs(current.clientX - start.clientX) > Math.max(distanceY, TOUCH_SLOP);
}

/**
 * Returns the ref of a view that handles horizontal drags itself. Chromium flings after a quick drag
 * even where touch-action allows no scroll, and then drops the next tap, unless the moves are canceled.
 */
export function useFlingGuard(): Ref<View> {
  const viewRef = useRef<View & HTMLElement>(null);
  useEffect(() => {
    let start: Touch | null = null;
    const recordStart = ({ touches }: TouchEvent): void => {
      start = touches.item(0);
    };
    const cancelHorizontalMove = (event: TouchEvent): void => {
      const current = event.touches.item(0);
      if (!event.cancelable || !start || !current) return;
      if (isHorizontalDrag(start, current)) event.preventDefault();
    };
    // React's touch listeners are passive, and cannot cancel.
    const controller = new AbortController();
    const { signal } = controller;
    viewRef.current?.addEventListener('touchstart', recordStart, { signal, passive: true });
    viewRef.current?.addEventListener('touchmove', cancelHorizontalMove, {
      signal,
      passive: false,
    });
    return () => controller.abort();
  }, []);
  return viewRef;
}
