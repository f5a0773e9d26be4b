import type { ViewProps } from 'react-native';

import { getArrowKeyProps } from './arrowKeys';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Slider {
  readonly label: string;
  readonly value: number;
  readonly maxValue: number;
  readonly valueText: string;
  /** A negative stepCount moves left. */
  readonly onStep: (stepCount: number) => void;
}

/** Makes a view adjustable by keyboard, VoiceOver and TalkBack. */
export function getSliderProps({ label, value, maxValue, valueText, onStep }: Slider): ViewProps {
  return {
    accessible: true,
    // role="slider" does not set the adjustable trait on iOS.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    // The native props are integers.
    'aria-valuemax': Math.round(maxValue),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    ...getArrowKeyProps(onStep),
  };
}
