import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/controls/Meter';
import { Typography } from '@/components/controls/Typography';
import { usePathRecord } from '@/components/learn/usePathRecord';
import { LEARN_TEXT } from '@/constants/learnText';
import { SPACE } from '@/design/metrics';
import { BASICS_RATE_TARGET, isBasicsDrill } from '@/progress/guidedPath';
import type { RateMethod } from '@/quiz/question';
import type { Session } from '@/quiz/session';

interface BasicsProgressProps {
  readonly session: Session;
  readonly method: RateMethod;
}

export function BasicsProgress({ session, method }: BasicsProgressProps): ReactElement | null {
  const record = usePathRecord();
  if (!isBasicsDrill(session, record)) return null;
  const correctCount = Math.min(record.progress.correctRateCounts[method], BASICS_RATE_TARGET);
  return (
    <View style={styles.row}>
      <Typography variant="caption" color="muted" style={styles.text}>
        {LEARN_TEXT.basics.formatDrillGoal(correctCount, BASICS_RATE_TARGET)}
      </Typography>
      <View style={styles.meter}>
        <Meter fraction={correctCount / BASICS_RATE_TARGET} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flexShrink: 1 },
  meter: { flex: 1 },
});
