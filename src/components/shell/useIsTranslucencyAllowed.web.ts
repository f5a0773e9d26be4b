import { useMediaQuery } from '@/design/useMediaQuery.web';

export function useIsTranslucencyAllowed(): boolean {
  return !useMediaQuery('(prefers-reduced-transparency: reduce)');
}
