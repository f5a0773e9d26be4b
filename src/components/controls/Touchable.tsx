import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { OPACITY, SIZE } from '@/design/metrics';

import { getKeyboardActivationProps } from './keyboardActivation';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 44 pt target that dims while pressed. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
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
