import type { HTMLAttributes } from 'react';

// For calipers, these make Shift move one small box and a Page key one large box.
const SHIFT_MULTIPLIER = 4;
const PAGE_STEP_COUNT = 20;

const KEY_STEP_COUNTS: Readonly<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -PAGE_STEP_COUNT,
  PageUp: PAGE_STEP_COUNT,
  Home: -Infinity,
  End: Infinity,
};

/** Makes a view focusable and gives it the keys of the ARIA slider pattern. */
export function getArrowKeyProps(onStep: (stepCount: number) => void): HTMLAttributes<HTMLElement> {
  return {
    tabIndex: 0,
    onKeyDown: (event) => {
      const stepCount = KEY_STEP_COUNTS[event.key];
      if (!stepCount || event.altKey || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      onStep(event.shiftKey ? stepCount * SHIFT_MULTIPLIER : stepCount);
    },
  };
}
