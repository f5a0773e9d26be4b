import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MS_PER_SECOND } from '@/calendar/wallClock';
import { Typography } from '@/components/controls/Typography';
import { SESSION_TEXT } from '@/constants/sessionText';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

function getRemainingSeconds(deadlineAtMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((deadlineAtMs - nowMs) / MS_PER_SECOND));
}

/** Counts down by the wall clock, and ends the overdue session on reaching 0. */
export function useRemainingSeconds(deadlineAtMs: number): number {
  const getNowMs = useAppStore((state) => state.getNowMs);
  const refreshClock = useAppStore((state) => state.refreshClock);
  const [remainingS, setRemainingS] = useState(() => getRemainingSeconds(deadlineAtMs, getNowMs()));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function updateCountdown(): void {
      const nowMs = getNowMs();
      const untilNextSecondMs = (deadlineAtMs - nowMs) % MS_PER_SECOND || MS_PER_SECOND;
      setRemainingS(getRemainingSeconds(deadlineAtMs, nowMs));
      if (nowMs < deadlineAtMs) timeoutId = setTimeout(updateCountdown, untilNextSecondMs);
      else refreshClock();
    }
    updateCountdown();
    return () => clearTimeout(timeoutId);
  }, [deadlineAtMs, getNowMs, refreshClock]);

  return remainingS;
}

export function CountdownText({ remainingS }: { readonly remainingS: number }): ReactElement {
  const clockText = SESSION_TEXT.formatClock(remainingS);
  return (
    <View accessible role="timer" aria-label={SESSION_TEXT.formatTimeLeft(clockText)}>
      <Typography variant="figure">{clockText}</Typography>
    </View>
  );
}

function Countdown({ deadlineAtMs }: { readonly deadlineAtMs: number }): ReactElement {
  return <CountdownText remainingS={useRemainingSeconds(deadlineAtMs)} />;
}

/** The clock of `session`, if it is timed. */
export function TimeLeft({ session }: { readonly session: Session }): ReactElement | null {
  const { deadlineAtMs } = session;
  return deadlineAtMs === null ? null : <Countdown deadlineAtMs={deadlineAtMs} />;
}
