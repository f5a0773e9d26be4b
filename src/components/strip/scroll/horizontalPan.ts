import { Gesture, type PanGesture } from 'react-native-gesture-handler';

// Below the touch slop of iOS and Android, so that a horizontal drag wins over a parent's scroll.
const ACTIVATION_DISTANCE = 7;

/** A pan that fails on a drag steeper than 45 degrees, which leaves it to the parent ScrollView. */
export function createHorizontalPan(): PanGesture {
  return Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]);
}
