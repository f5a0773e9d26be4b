import { router } from 'expo-router';

import { useStartSession } from '@/components/shell/useStartSession';
import type { ModeId } from '@/quiz/modes';
import { useAppStore } from '@/state/appStoreContext';
import { selectOpenSession } from '@/state/selectors';

const MODES_WITH_START_SCREEN: readonly ModeId[] = ['speed', 'mock', 'rate'];

interface ModeEntry {
  readonly isResumable: boolean;
  /** Resumes the mode's open session, or else begins a new one. */
  readonly enterMode: () => void;
}

export function useModeEntry(mode: ModeId): ModeEntry {
  const openSessionId = useAppStore((state) => selectOpenSession(state, mode)?.id);
  const startSession = useStartSession();

  function enterMode(): void {
    if (openSessionId) router.navigate(`/session/${openSessionId}`);
    else if (MODES_WITH_START_SCREEN.includes(mode)) router.navigate(`/start/${mode}`);
    else startSession({ mode });
  }

  return { isResumable: openSessionId !== undefined, enterMode };
}
