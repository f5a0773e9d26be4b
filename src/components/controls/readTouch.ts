import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

export type TouchSample = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

/** Returns null for the click of a keyboard or screen reader, which has no position. */
export function readTouch({ nativeEvent }: GestureResponderEvent): TouchSample | null {
  const { pageX, pageY, timestamp } = nativeEvent;
  return pageX === undefined ? null : { pageX, pageY, timestamp };
}
