import type { AccessibilityProps } from 'react-native';

/** Browsers have no announcement API. They read a view with these props, or with role="alert". */
export function useAnnouncement(_text: string): AccessibilityProps {
  return { 'aria-live': 'polite' };
}
