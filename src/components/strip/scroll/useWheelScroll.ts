import type { Ref } from 'react';
import type { View } from 'react-native';

import type { Viewport } from './viewport';

/** Wheel events exist only on the web. */
export function useWheelScroll(_viewport: Viewport): Ref<View> {
  return null;
}
