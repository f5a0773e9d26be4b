import { useEffect, useRef, type Ref } from 'react';
import type { View } from 'react-native';

import { scrollByDistance, type Viewport } from './viewport';

/** Returns the ref of a view that scrolls the strip on a horizontal wheel, or a wheel with Shift. */
export function useWheelScroll(viewport: Viewport): Ref<View> {
  const viewRef = useRef<View & HTMLElement>(null);
  useEffect(() => {
    const element = viewRef.current;
    if (!element || !viewport.isScrollable) return;
    const handleWheel = (event: WheelEvent): void => {
      const isHorizontal = Math.abs(event.deltaX) > Math.abs(event.deltaY);
      if (!isHorizontal && !event.shiftKey) return;
      // Stops a trackpad swipe from navigating back. React's onWheel is passive and cannot.
      event.preventDefault();
      scrollByDistance(viewport, isHorizontal ? event.deltaX : event.deltaY);
    };
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [viewport]);
  return viewRef;
}
