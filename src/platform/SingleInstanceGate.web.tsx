import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { LaunchBlockedScreen } from '@/screens/LaunchBlockedScreen';

const LOCK_NAME = 'marchout';

type LockStatus = 'requested' | 'waiting' | 'held';

/** Renders children only in the tab that holds the lock, so two tabs never overwrite each other. */
export function SingleInstanceGate({ children }: PropsWithChildren): ReactNode {
  const [lockStatus, setLockStatus] = useState<LockStatus>('requested');

  useEffect(() => {
    // navigator.locks is undefined on plain http.
    if (!window.isSecureContext) return;
    function holdLockUntilUnload(): Promise<never> {
      setLockStatus('held');
      return new Promise(() => undefined);
    }
    void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
      if (lock) return holdLockUntilUnload();
      setLockStatus('waiting');
      return navigator.locks.request(LOCK_NAME, holdLockUntilUnload);
    });
  }, []);

  if (!window.isSecureContext) return <LaunchBlockedScreen reason="insecureOrigin" />;
  if (lockStatus === 'requested') return null;
  return lockStatus === 'held' ? children : <LaunchBlockedScreen reason="openElsewhere" />;
}
