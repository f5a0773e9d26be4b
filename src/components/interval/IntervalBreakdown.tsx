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

interface IntervalScoresProps {
  readonly stats: IntervalStats;
}

/** The score for each interval, and whether the learner measures it long or short. */
export function IntervalScores({ stats }: IntervalScoresProps): ReactElement {
  const unit = useIntervalUnit();
  return (
    <>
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
    </>
  );
}

/** Renders nothing for a session that asked no interval. */
export function IntervalBreakdown({ session }: { readonly session: Session }): ReactElement | null {
  const attempts = session.attempts.filter(isIntervalAttempt);
  if (attempts.length === 0) return null;
  const stats = attempts.reduce(addIntervalResult, EMPTY_INTERVAL_STATS);
  return (
    <Panel style={styles.panel}>
      <Typography variant="heading" headingLevel={2}>
        {INTERVAL_TEXT.byInterval}
      </Typography>
      <IntervalScores stats={stats} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md },
  interval: { gap: SPACE.xs },
});
