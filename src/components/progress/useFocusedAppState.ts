import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useAppStore } from '@/state/appStoreContext';
import type { AppStoreState } from '@/state/appStoreState';

/**
 * Returns the store's state as it was when the screen last had focus. A screen that stays mounted
 * behind a quiz therefore does not render, or scan the history, on each answer.
 */
export function useFocusedAppState(): AppStoreState {
  const isFocused = useIsFocused();
  const [heldState, setHeldState] = useState<AppStoreState | null>(null);
  const state = useAppStore((liveState) => (isFocused ? liveState : (heldState ?? liveState)));
  if (state !== heldState) setHeldState(state);
  return state;
}
