import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/controls/Meter';
import { Typography } from '@/components/controls/Typography';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';

import { useRemainingSeconds } from './useRemainingSeconds';

interface CountdownProps {
  readonly startedAtMs: number;
  readonly deadlineAtMs: number;
}

export function Countdown({ startedAtMs, deadlineAtMs }: CountdownProps): ReactElement {
  const remainingS = useRemainingSeconds(deadlineAtMs);
  const clockText = SESSION_TEXT.formatClock(remainingS);
  return (
    <View
      accessible
      role="timer"
      aria-label={SESSION_TEXT.formatTimeLeft(clockText)}
      style={styles.row}
    >
      <View style={styles.meter}>
        <Meter fraction={(remainingS * 1000) / (deadlineAtMs - startedAtMs)} />
      </View>
      <Typography variant="figure">{clockText}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  meter: { flex: 1 },
});
