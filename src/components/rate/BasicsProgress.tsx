import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/controls/Meter';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { usePathRecord } from '@/components/learn/usePathRecord';
import { LEARN_TEXT } from '@/constants/learnText';
import { SPACE } from '@/design/metrics';
import { BASICS_RATE_TARGET, isBasicsDrill } from '@/progress/guidedPath';
import { hasEnoughAttempts } from '@/quiz/endSession';
import type { RateMethod } from '@/quiz/question';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

interface BasicsProgressProps {
  readonly session: Session;
  readonly method: RateMethod;
}

export function BasicsProgress({ session, method }: BasicsProgressProps): ReactElement | null {
  const record = usePathRecord();
  const quitSession = useAppStore((state) => state.quitSession);
  if (!isBasicsDrill(session, record)) return null;
  const correctCount = Math.min(record.progress.correctRateCounts[method], BASICS_RATE_TARGET);
  return (
    <View style={styles.row}>
      <Typography variant="caption" color="muted" style={styles.text}>
        {LEARN_TEXT.basics.formatDrillGoal(correctCount, BASICS_RATE_TARGET)}
      </Typography>
      {correctCount === BASICS_RATE_TARGET && hasEnoughAttempts(session) ? (
        <PillButton
          isCompact
          tone="inverse"
          label={LEARN_TEXT.basics.moveOn}
          onPress={() => quitSession(session.id)}
        />
      ) : (
        <View style={styles.meter}>
          <Meter fraction={correctCount / BASICS_RATE_TARGET} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  text: { flexShrink: 1 },
  meter: { flex: 1 },
});
