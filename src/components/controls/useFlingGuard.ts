import type { Ref } from 'react';
import type { View } from 'react-native';

/** Only a browser starts a fling of its own after a gesture. */
export function useFlingGuard(): Ref<View> {
  return null;
}
