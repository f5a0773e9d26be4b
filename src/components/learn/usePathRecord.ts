import type { PathRecord } from '@/progress/guidedPath';
import { useAppStore } from '@/state/appStoreContext';

export function usePathRecord(): PathRecord {
  return useAppStore(({ progress, profile }) => ({ progress, profile }));
}
