import type { GestureResponderEvent } from 'react-native';

import { DURATION_MS, SIZE } from '@/design/metrics';

import { readTouch, type TouchSample } from './readTouch';

// Shared by every control, because the second tap lands on whatever the first one brought up. The
// times are the events' own, so a slow render between the taps does not separate them.
let lastRelease: TouchSample | null = null;
let pressStart: TouchSample | null = null;
let isGestureSecondTap = false;

function isSecondTap(touch: TouchSample): boolean {
  if (!lastRelease) return false;
  const gapMs = Math.abs(touch.timestamp - lastRelease.timestamp);
  const distance = Math.hypot(touch.pageX - lastRelease.pageX, touch.pageY - lastRelease.pageY);
  return gapMs < DURATION_MS.doubleTap && distance < SIZE.doubleTapRadius;
}

export function recordPressStart(event: GestureResponderEvent): void {
  pressStart = readTouch(event);
}

/** Returns false for the second tap of a double tap. A repeatable press is never the first. */
export function acceptPress(event: GestureResponderEvent, { isRepeatable = false } = {}): boolean {
  const release = readTouch(event);
  if (!release) return true;
  // A browser also clicks a control that appeared after the finger came down.
  const start = pressStart ?? release;
  pressStart = null;
  if (isSecondTap(start)) return false;
  lastRelease = isRepeatable ? null : release;
  return true;
}

/** For onStartShouldSetResponderCapture above a tap gesture, whose own events have no timestamp. */
export function recordGestureStart(event: GestureResponderEvent): false {
  const touch = readTouch(event);
  isGestureSecondTap = touch !== null && isSecondTap(touch);
  return false;
}

/** Returns false if the gesture is the second tap of a double tap on a control. */
export function acceptGestureTap(): boolean {
  return !isGestureSecondTap;
}
