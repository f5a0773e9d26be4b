import { router } from 'expo-router';

/** Closes every screen above the tabs, if there are any, and selects Practice. */
export function navigateToPractice(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.replace('/');
}
