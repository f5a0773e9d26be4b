import type { MouseEvent } from 'react';

import type { TouchSample } from './readTouch';

/** Returns null for a key, and for a key's or screen reader's click, whose count (`detail`) is 0. */
export function readTouch(event: MouseEvent | KeyboardEvent): TouchSample | null {
  // For Enter on a control that is not a button, react-native-web passes the DOM's own event.
  if (event instanceof KeyboardEvent) return null;
  const { pageX, pageY, detail } = event.nativeEvent;
  return detail === 0 ? null : { pageX, pageY, timestamp: event.timeStamp };
}
