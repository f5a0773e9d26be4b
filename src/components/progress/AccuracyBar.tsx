import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/controls/Meter';
import { Typography } from '@/components/controls/Typography';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { SIZE, SPACE } from '@/design/metrics';

interface AccuracyBarProps {
  readonly name: string;
  readonly correctCount: number;
  readonly attemptCount: number;
}

export function AccuracyBar({ name, correctCount, attemptCount }: AccuracyBarProps): ReactElement {
  const hasAttempts = attemptCount > 0;
  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <Typography style={styles.name}>{name}</Typography>
        <View style={styles.figures}>
          <Typography variant="caption" color="muted">
            {hasAttempts
              ? PROGRESS_TEXT.formatCount(correctCount, attemptCount)
              : PROGRESS_TEXT.notTried}
          </Typography>
          {hasAttempts && (
            <Typography variant="figure" style={styles.percent}>
              {PROGRESS_TEXT.formatAccuracy({ correctCount, attemptCount })}
            </Typography>
          )}
        </View>
      </View>
      <Meter fraction={hasAttempts ? correctCount / attemptCount : 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xs },
  name: { flexShrink: 1 },
  figures: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    gap: SPACE.md,
  },
  percent: { minWidth: SIZE.percentColumn, textAlign: 'right' },
});
