import { router } from 'expo-router';

/** A screen opened by a link or a reload has no history, so it returns to Practice. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
