import { Gesture, type TapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { SIZE } from '@/design/metrics';

import { convertXToTime, getCenterMs, type Viewport } from './viewport';

/** Receives the strip times of the tap and of the view's center. */
export type TapListener = (timeMs: number, centerMs: number) => void;

/** Someone who aims with care holds for longer than the default of 500 ms. */
const MAX_TAP_MS = 2000;

export function createTapGesture(viewport: Viewport, onTap: TapListener): TapGesture {
  return Gesture.Tap()
    .withTestId('strip-tap')
    .maxDuration(MAX_TAP_MS)
    .maxDistance(SIZE.touchTarget / 2)
    .onStart(({ x }) => {
      'worklet';
      scheduleOnRN(onTap, convertXToTime(viewport, x), getCenterMs(viewport));
    });
}
