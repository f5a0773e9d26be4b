import type { DOMAttributes } from 'react';

/** react-native-web handles Space on buttons only, and leaves Enter on a link to its href. */
export function getKeyboardActivationProps(onPress: () => void): DOMAttributes<HTMLElement> {
  return {
    onKeyDown: (event) => {
      const key = event.currentTarget.getAttribute('role') === 'link' ? 'Enter' : ' ';
      if (event.key !== key || event.repeat) return;
      event.preventDefault();
      onPress();
    },
  };
}
