import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutWidth {
  readonly width: number;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutWidth(initialWidth: number): LayoutWidth {
  const [width, setWidth] = useState(initialWidth);
  return {
    width,
    onLayout: ({ nativeEvent: { layout } }) => {
      // On the web, a screen that another one covers reports a width of 0.
      if (layout.width > 0) setWidth(layout.width);
    },
  };
}
