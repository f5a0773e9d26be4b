import type { IntervalUnit } from '@/ecg/formatInterval';

import { useAppStore } from './appStoreContext';

export function useIntervalUnit(): IntervalUnit {
  return useAppStore((state) => state.profile.intervalUnit);
}
