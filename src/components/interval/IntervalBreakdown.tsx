import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { AccuracyBar } from '@/components/progress/AccuracyBar';
import { INTERVAL_TEXT } from '@/constants/intervalText';
import { SPACE } from '@/design/metrics';
import { INTERVAL_IDS, INTERVAL_NAMES } from '@/ecg/intervals/beatIntervals';
import {
  addIntervalResult,
  EMPTY_INTERVAL_STATS,
  getBiasMs,
  type IntervalStats,
} from '@/progress/intervalStats';
import { isIntervalAttempt } from '@/quiz/question';
import type { Session } from '@/quiz/session';
import { useIntervalUnit } from '@/state/useIntervalUnit';

interface IntervalStatsPanelProps {
  readonly stats: IntervalStats;
  readonly title?: string;
}

/** The score for each interval, and whether the learner measures it long or short. */
export function IntervalStatsPanel({ stats, title }: IntervalStatsPanelProps): ReactElement {
  const unit = useIntervalUnit();
  return (
    <Panel style={styles.panel}>
      {title !== undefined && (
        <Typography variant="heading" headingLevel={2}>
          {title}
        </Typography>
      )}
      {INTERVAL_IDS.map((intervalId) => {
        const biasMs = getBiasMs(stats[intervalId]);
        return (
          <View key={intervalId} style={styles.interval}>
            <AccuracyBar name={INTERVAL_NAMES[intervalId]} {...stats[intervalId]} />
            {biasMs !== null && (
              <Typography variant="caption" color="muted">
                {INTERVAL_TEXT.formatBias(intervalId, biasMs, unit)}
              </Typography>
            )}
          </View>
        );
      })}
    </Panel>
  );
}

/** Renders nothing for a session that asked no interval. */
export function IntervalBreakdown({ session }: { readonly session: Session }): ReactElement | null {
  const attempts = session.attempts.filter(isIntervalAttempt);
  if (attempts.length === 0) return null;
  const stats = attempts.reduce(addIntervalResult, EMPTY_INTERVAL_STATS);
  return <IntervalStatsPanel title={INTERVAL_TEXT.byInterval} stats={stats} />;
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md },
  interval: { gap: SPACE.xs },
});
