import type { ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { OPACITY, SIZE } from '@/design/metrics';

import { acceptPress, recordPressStart } from './doubleTapFilter';
import { getKeyboardActivationProps } from './keyboardActivation';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  readonly ref?: Ref<View>;
  readonly onPress: () => void;
  /** For a key that is meant to be tapped quickly in one place, such as a digit. */
  readonly isRepeatable?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

// react-native-web waits 50 ms by default, and after a stall reports the release as the start.
const IMMEDIATE_PRESS_IN = Platform.select({ web: { delayPressIn: 0 } });

/** The base of every control: a 44 pt target that dims while pressed and takes a double tap as one. */
export function Touchable({
  role = 'button',
  onPress,
  isRepeatable,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      {...IMMEDIATE_PRESS_IN}
      onPressIn={recordPressStart}
      onPress={(event) => {
        if (acceptPress(event, { isRepeatable })) onPress();
      }}
      {...(role !== 'button' && !pressableProps.disabled && getKeyboardActivationProps(onPress))}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget, justifyContent: 'center' },
  pressed: { opacity: OPACITY.pressed },
});
