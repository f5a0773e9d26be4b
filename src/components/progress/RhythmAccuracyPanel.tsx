import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { SPACE } from '@/design/metrics';
import { RHYTHMS } from '@/ecg/rhythmCatalog';
import type { LearnerRecord } from '@/progress/badges';
import { getRecentScore, isWeak, type RhythmStat } from '@/progress/rhythmStats';
import { listScheduledRhythms } from '@/progress/todaysReview';
import { getPercent } from '@/quiz/score';

import { RhythmDetail } from './RhythmDetail';
import { RhythmRow } from './RhythmRow';

interface RhythmAccuracyPanelProps {
  readonly record: LearnerRecord;
}

export function RhythmAccuracyPanel({ record }: RhythmAccuracyPanelProps): ReactElement {
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const stats = record.progress.rhythmStats;
  const dueDayCounts = new Map(
    listScheduledRhythms(record).map(({ rhythmId, daysUntilDue }) => [rhythmId, daysUntilDue]),
  );
  const attempted = RHYTHMS.filter(({ id }) => stats[id].attemptCount > 0).sort((first, second) =>
    compareWeakestFirst(stats[first.id], stats[second.id]),
  );
  const unattempted = RHYTHMS.filter(
    ({ id }) => stats[id].attemptCount === 0 && record.profile.offeredRhythmIds.includes(id),
  );
  return (
    <RowPanel>
      {[...attempted, ...unattempted].map(({ id, name }) => (
        <Fragment key={id}>
          <RhythmRow
            name={name}
            stat={stats[id]}
            daysUntilDue={dueDayCounts.get(id)}
            isExpanded={id === expandedId}
            onPress={() => setExpandedId(id === expandedId ? null : id)}
          />
          {id === expandedId && (
            <RhythmDetail
              rhythmId={id}
              record={record}
              isPaused={stats[id].attemptCount > 0 && !dueDayCounts.has(id)}
            />
          )}
        </Fragment>
      ))}
      <Typography variant="caption" color="muted" style={styles.legend}>
        {PROGRESS_TEXT.rhythmLegend}
      </Typography>
    </RowPanel>
  );
}

function compareWeakestFirst(first: RhythmStat, second: RhythmStat): number {
  if (isWeak(first) !== isWeak(second)) return isWeak(first) ? -1 : 1;
  return getPercent(getRecentScore(first)) - getPercent(getRecentScore(second));
}

const styles = StyleSheet.create({
  legend: { paddingVertical: SPACE.md },
});
