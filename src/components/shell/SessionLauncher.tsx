import { router } from 'expo-router';
import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/controls/ConfirmDialog';
import { describeResumeOffer } from '@/constants/leaveText';
import type { Session } from '@/quiz/session';
import { useAppStore, useStoreApi } from '@/state/appStoreContext';
import type { StartOptions } from '@/state/appStoreState';
import { selectConflictingSession } from '@/state/selectors';

export type NavigationMethod = 'navigate' | 'replace';

interface LaunchRequest {
  readonly options: StartOptions;
  readonly navigationMethod: NavigationMethod;
}

interface LaunchConflict extends LaunchRequest {
  readonly openSession: Session;
}

export const LaunchContext = createContext<((request: LaunchRequest) => void) | null>(null);

/** Starts every session, and asks first if that would end an open session of the same mode. */
export function SessionLauncher({ children }: PropsWithChildren): ReactElement {
  const startSession = useAppStore((state) => state.startSession);
  const quitSession = useAppStore((state) => state.quitSession);
  const store = useStoreApi();
  const [conflict, setConflict] = useState<LaunchConflict | null>(null);

  function showSession(sessionId: string | null, navigationMethod: NavigationMethod): void {
    setConflict(null);
    if (sessionId !== null) router[navigationMethod](`/session/${sessionId}`);
  }

  function launchSession({ options, navigationMethod }: LaunchRequest): void {
    const openSession = selectConflictingSession(store.getState(), options.mode);
    if (openSession) setConflict({ options, navigationMethod, openSession });
    else showSession(startSession(options), navigationMethod);
  }

  function replaceSession({ options, navigationMethod, openSession }: LaunchConflict): void {
    quitSession(openSession.id);
    showSession(startSession(options), navigationMethod);
  }

  return (
    <LaunchContext value={launchSession}>
      {children}
      {conflict && (
        <ConfirmDialog
          {...describeResumeOffer(conflict.openSession)}
          onConfirm={() => showSession(conflict.openSession.id, conflict.navigationMethod)}
          onAlternative={() => replaceSession(conflict)}
          onCancel={() => setConflict(null)}
        />
      )}
    </LaunchContext>
  );
}
