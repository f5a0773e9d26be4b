import { useEffect, useState } from 'react';

import { useAppStore } from '@/state/appStoreContext';

const POLL_INTERVAL_MS = 100;

function getRemainingSeconds(deadlineAtMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((deadlineAtMs - nowMs) / 1000));
}

/** Counts down by the wall clock, and ends the overdue session on reaching 0. */
export function useRemainingSeconds(deadlineAtMs: number): number {
  const getNowMs = useAppStore((state) => state.getNowMs);
  const refreshClock = useAppStore((state) => state.refreshClock);
  const [remainingS, setRemainingS] = useState(() => getRemainingSeconds(deadlineAtMs, getNowMs()));

  useEffect(() => {
    const intervalId = setInterval(() => {
      const currentS = getRemainingSeconds(deadlineAtMs, getNowMs());
      setRemainingS(currentS);
      if (currentS === 0) refreshClock();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [deadlineAtMs, getNowMs, refreshClock]);

  return remainingS;
}
