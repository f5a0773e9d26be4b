import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import type { ViewProps } from 'react-native';

/**
 * Turns off the back swipe of a screen that has a strip. iOS starts that swipe anywhere along the
 * left edge, and react-native-screens can limit only the full-screen swipe to part of the screen.
 */
export function useBackGestureGuard(): ViewProps {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  return {};
}
