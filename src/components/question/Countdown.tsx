import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Meter } from '@/components/controls/Meter';
import { Typography } from '@/components/controls/Typography';
import { SESSION_TEXT } from '@/constants/sessionText';
import type { Session } from '@/quiz/session';

import { useRemainingSeconds } from './useRemainingSeconds';

interface CountdownProps {
  readonly deadlineAtMs: number;
}

function CountdownClock({ deadlineAtMs }: CountdownProps): ReactElement {
  const clockText = SESSION_TEXT.formatClock(useRemainingSeconds(deadlineAtMs));
  return (
    <View accessible role="timer" aria-label={SESSION_TEXT.formatTimeLeft(clockText)}>
      <Typography variant="figure">{clockText}</Typography>
    </View>
  );
}

interface CountdownMeterProps extends CountdownProps {
  readonly timeLimitMs: number;
}

export function CountdownMeter({ deadlineAtMs, timeLimitMs }: CountdownMeterProps): ReactElement {
  return <Meter fraction={(useRemainingSeconds(deadlineAtMs) * 1000) / timeLimitMs} />;
}

/** The clock of `session`, if it is timed. */
export function TimeLeft({ session }: { readonly session: Session }): ReactElement | null {
  const { deadlineAtMs } = session;
  return deadlineAtMs === null ? null : <CountdownClock deadlineAtMs={deadlineAtMs} />;
}
