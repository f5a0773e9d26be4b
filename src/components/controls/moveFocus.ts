import { AccessibilityInfo, type View } from 'react-native';

export function moveFocus(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
