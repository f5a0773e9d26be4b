import type { ViewProps } from 'react-native';

/** Only Android has a back swipe that a screen cannot turn off. */
export function useBackGestureGuard(): ViewProps {
  return {};
}
