import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppStore, AppStoreState } from './appStoreState';

export const AppStoreContext = createContext<AppStore | null>(null);

/** For reading state in an event handler, without a render at each change. */
export function useStoreApi(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useStoreApi requires an AppStoreContext provider');
  return store;
}

/** Selections are compared shallowly: `selector` may build one array or object, not nested ones. */
export function useAppStore<Selection>(selector: (state: AppStoreState) => Selection): Selection {
  return useStore(useStoreApi(), useShallow(selector));
}
