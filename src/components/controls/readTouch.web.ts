import type { MouseEvent } from 'react';

import type { TouchSample } from './readTouch';

/** Returns null for a key or a screen reader's click, whose click count (`detail`) is 0. */
export function readTouch({ nativeEvent, timeStamp }: MouseEvent): TouchSample | null {
  const { pageX, pageY, detail } = nativeEvent;
  return detail === 0 ? null : { pageX, pageY, timestamp: timeStamp };
}
