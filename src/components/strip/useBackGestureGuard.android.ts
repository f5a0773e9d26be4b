import { useEffect, useRef } from 'react';
import { BackHandler, useWindowDimensions, type ViewProps } from 'react-native';

/** Covers the system's Back zone, whose width the user sets and React Native does not report. */
const EDGE_ZONE_WIDTH = 48;
/** The system cancels the touch that it takes, so the end of the swipe is never reported. */
const SWIPE_TIMEOUT_MS = 3000;

/** Consumes one Back event within the timeout. Returns a function that stops waiting for it. */
function consumeNextBack(): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    subscription.remove();
    return true;
  });
  setTimeout(() => subscription.remove(), SWIPE_TIMEOUT_MS);
  return () => subscription.remove();
}

/**
 * Returns props for a strip's view, so that an edge swipe that starts on it does not go back. React
 * Native has no access to setSystemGestureExclusionRects, so the swipe itself cannot be prevented.
 */
export function useBackGestureGuard(): ViewProps {
  const { width } = useWindowDimensions();
  const stopWaitingRef = useRef<() => void>(undefined);
  useEffect(() => () => stopWaitingRef.current?.(), []);
  return {
    onTouchStart: ({ nativeEvent: { pageX } }) => {
      stopWaitingRef.current?.();
      if (Math.min(pageX, width - pageX) < EDGE_ZONE_WIDTH) {
        stopWaitingRef.current = consumeNextBack();
      }
    },
    onTouchEnd: () => stopWaitingRef.current?.(),
  };
}
