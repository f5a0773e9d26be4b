import type { PressableProps } from 'react-native';

/** iOS and Android activate every pressable from a hardware keyboard without extra props. */
export function getKeyboardActivationProps(_onPress: () => void): PressableProps {
  return {};
}
