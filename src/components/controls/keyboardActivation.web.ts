import type { DOMAttributes } from 'react';

/** react-native-web handles Space on buttons only; radios, checkboxes and switches need it too. */
export function getKeyboardActivationProps(onPress: () => void): DOMAttributes<HTMLElement> {
  return {
    onKeyDown: (event) => {
      if (event.key !== ' ' || event.repeat) return;
      event.preventDefault();
      onPress();
    },
  };
}
