import { AccessibilityInfo, type HostInstance } from 'react-native';

export function moveFocus(view: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
