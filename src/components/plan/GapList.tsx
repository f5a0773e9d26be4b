import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { useOpenMode } from '@/components/shell/useStartSession';
import { EXAM_PLAN_TEXT } from '@/constants/examPlanText';
import { formatRecentScore } from '@/constants/progressText';
import { SPACE } from '@/design/metrics';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { LearnerRecord } from '@/progress/badges';
import { listIntervalGaps, listRhythmGaps, type GapReason } from '@/progress/examReadiness';
import { getRecentScore } from '@/progress/rhythmStats';
import { getPercent } from '@/quiz/score';

/** These mean only too little recent practice, and can cover every rhythm, so each is one row. */
const GROUPED_REASONS = ['unmet', 'fewAttempts', 'due'] as const;

interface GapGroupProps {
  readonly rhythmIds: readonly RhythmId[];
  readonly reason: (typeof GROUPED_REASONS)[number];
}

function GapGroup({ rhythmIds, reason }: GapGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Typography variant="bodyStrong">
        {EXAM_PLAN_TEXT.formatGapGroup(rhythmIds.length, EXAM_PLAN_TEXT.gapGroups[reason])}
      </Typography>
      <Typography variant="caption" color="muted">
        {rhythmIds.map((rhythmId) => getRhythm(rhythmId).name).join(', ')}
      </Typography>
    </View>
  );
}

interface MissedRhythmProps {
  readonly rhythmId: RhythmId;
  readonly detail: string;
}

function MissedRhythm({ rhythmId, detail }: MissedRhythmProps): ReactElement {
  return (
    <NavigationRow
      title={getRhythm(rhythmId).name}
      detail={detail}
      onPress={() => router.navigate(`/rhythm/${rhythmId}`)}
    />
  );
}

/** What is not yet solid for the chosen exam. */
export function GapList({ record }: { readonly record: LearnerRecord }): ReactElement {
  const openMode = useOpenMode();
  const { rhythmStats, intervalStats } = record.progress;
  const rhythmGaps = listRhythmGaps(record);
  const intervalIds = listIntervalGaps(record);
  if (rhythmGaps.length + intervalIds.length === 0) {
    return <Typography>{EXAM_PLAN_TEXT.allSolid}</Typography>;
  }
  const listIds = (reason: GapReason): RhythmId[] =>
    rhythmGaps.flatMap((gap) => (gap.reason === reason ? gap.rhythmId : []));
  const getAccuracy = (id: RhythmId): number => getPercent(getRecentScore(rhythmStats[id]));
  const lowAccuracyIds = listIds('lowAccuracy').sort(
    (first, second) => getAccuracy(first) - getAccuracy(second),
  );
  return (
    <RowPanel>
      {lowAccuracyIds.map((id) => (
        <MissedRhythm key={id} rhythmId={id} detail={formatRecentScore(rhythmStats[id])} />
      ))}
      {listIds('lethalMiss').map((id) => (
        <MissedRhythm key={id} rhythmId={id} detail={EXAM_PLAN_TEXT.lethalMiss} />
      ))}
      {intervalIds.map((intervalId) => (
        <NavigationRow
          key={intervalId}
          {...EXAM_PLAN_TEXT.describeIntervalGap(intervalId, intervalStats[intervalId])}
          onPress={() => openMode('interval')}
        />
      ))}
      {GROUPED_REASONS.filter((reason) => listIds(reason).length > 0).map((reason) => (
        <GapGroup key={reason} rhythmIds={listIds(reason)} reason={reason} />
      ))}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: SPACE.md },
});
