import { useEffect } from 'react';
import { AccessibilityInfo, type AccessibilityProps } from 'react-native';

/**
 * Speaks text on mount and on change. It is queued, so a focus change does not cut it off. Returns
 * the props for the view that shows the text: none here, as TalkBack would repeat a live region.
 */
export function useAnnouncement(text: string): AccessibilityProps {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
  return {};
}
