import { Gesture, type PanGesture } from 'react-native-gesture-handler';

// Below the touch slop of iOS and Android, so that a horizontal drag wins over a parent's scroll.
const ACTIVATION_DISTANCE = 6;
const VERTICAL_TOLERANCE = 16;

/** A pan that leaves vertical drags to the parent ScrollView. */
export function createHorizontalPan(activationDistance = ACTIVATION_DISTANCE): PanGesture {
  return Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-activationDistance, activationDistance])
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE]);
}
