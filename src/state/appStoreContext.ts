import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppStore, AppStoreState } from './appStoreState';

export const AppStoreContext = createContext<AppStore | null>(null);

/** Selections are compared shallowly: `selector` may build one array or object, not nested ones. */
export function useAppStore<Selection>(selector: (state: AppStoreState) => Selection): Selection {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore requires an AppStoreContext provider');
  return useStore(store, useShallow(selector));
}
