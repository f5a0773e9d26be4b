import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/controls/Meter';
import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { SIZE, SPACE } from '@/design/metrics';
import type { Score } from '@/quiz/score';

export interface ScoreRow extends Score {
  readonly name: string;
  readonly note?: string;
}

function AccuracyBar({ name, note, correctCount, attemptCount }: ScoreRow): ReactElement {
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
      {note !== undefined && (
        <Typography variant="caption" color="muted">
          {note}
        </Typography>
      )}
    </View>
  );
}

interface ScorePanelProps extends PropsWithChildren {
  readonly title: string;
  readonly scores: readonly ScoreRow[];
  /** Shown beside the title. */
  readonly action?: ReactNode;
}

/** A titled card with a bar for each score. */
export function ScorePanel({ title, scores, action, children }: ScorePanelProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      <View style={styles.labels}>
        <Typography variant="heading" headingLevel={2} style={styles.title}>
          {title}
        </Typography>
        {action}
      </View>
      {scores.map((score) => (
        <AccuracyBar key={score.name} {...score} />
      ))}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md },
  title: { flexGrow: 1, flexShrink: 1 },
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
