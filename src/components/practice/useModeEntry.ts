import { router } from 'expo-router';

import { useOpenMode } from '@/components/shell/useStartSession';
import type { ModeId } from '@/quiz/modes';
import { useAppStore } from '@/state/appStoreContext';
import { selectOpenSession } from '@/state/selectors';

interface ModeEntry {
  readonly isResumable: boolean;
  /** Resumes the mode's open session, or else begins a new one. */
  readonly enterMode: () => void;
}

export function useModeEntry(mode: ModeId): ModeEntry {
  const openSessionId = useAppStore((state) => selectOpenSession(state, mode)?.id);
  const openMode = useOpenMode();

  function enterMode(): void {
    if (openSessionId) router.navigate(`/session/${openSessionId}`);
    else openMode(mode);
  }

  return { isResumable: openSessionId !== undefined, enterMode };
}
