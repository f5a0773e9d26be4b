import { useEffect, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

import { moveFocus } from './moveFocus';

/** Returns a ref whose view takes the focus on mount and whenever focusKey changes. */
export function useFocusRef<Target extends HostInstance>(
  focusKey?: string | number,
): RefObject<Target | null> {
  const targetRef = useRef<Target>(null);
  useEffect(() => {
    // An effect can run before the native view is mounted, and an event sent to it then is lost.
    const frameId = requestAnimationFrame(() => {
      if (targetRef.current) moveFocus(targetRef.current);
    });
    return () => cancelAnimationFrame(frameId);
  }, [focusKey]);
  return targetRef;
}
