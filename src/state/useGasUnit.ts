import type { GasUnit } from '@/abg/gasUnits';

import { useAppStore } from './appStoreContext';

export function useGasUnit(): GasUnit {
  return useAppStore((state) => state.profile.gasUnit);
}
