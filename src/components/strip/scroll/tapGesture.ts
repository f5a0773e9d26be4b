import { Gesture, type TapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { acceptGestureTap } from '@/components/controls/doubleTapFilter';
import { SIZE } from '@/design/metrics';

import { convertXToTime, getCenterMs, type Viewport } from './viewport';

/** Receives the strip times of the tap and of the view's center. */
export type TapListener = (timeMs: number, centerMs: number) => void;

/** Someone who aims with care holds for longer than the default of 500 ms. */
const MAX_TAP_MS = 2000;

/** Ignores the second tap of a double tap on the control that opened the strip. */
export function createFilteredTap(onTap: (x: number) => void): TapGesture {
  const handleTap = (x: number): void => {
    if (acceptGestureTap()) onTap(x);
  };
  return Gesture.Tap().onStart(({ x }) => {
    'worklet';
    scheduleOnRN(handleTap, x);
  });
}

export function createTapGesture(viewport: Viewport, onTap: TapListener): TapGesture {
  return createFilteredTap((x) => onTap(convertXToTime(viewport, x), getCenterMs(viewport)))
    .withTestId('strip-tap')
    .maxDuration(MAX_TAP_MS)
    .maxDistance(SIZE.touchTarget / 2);
}
