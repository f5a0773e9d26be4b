import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks text on mount and on change. It is queued, so a focus change does not cut it off. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
