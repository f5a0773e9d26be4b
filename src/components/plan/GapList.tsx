import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { useOpenMode } from '@/components/shell/useStartSession';
import { EXAM_PLAN_TEXT } from '@/constants/examPlanText';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { LearnerRecord } from '@/progress/badges';
import { listIntervalGaps, listRhythmGaps } from '@/progress/examReadiness';

interface GapListProps {
  readonly record: LearnerRecord;
}

/** What is not yet solid for the chosen exam. */
export function GapList({ record }: GapListProps): ReactElement {
  const openMode = useOpenMode();
  const { rhythmStats, intervalStats } = record.progress;
  const rhythmGaps = listRhythmGaps(record);
  const intervalIds = listIntervalGaps(record);
  if (rhythmGaps.length + intervalIds.length === 0) {
    return <Typography>{EXAM_PLAN_TEXT.allSolid}</Typography>;
  }
  return (
    <RowPanel>
      {intervalIds.map((intervalId) => (
        <NavigationRow
          key={intervalId}
          {...EXAM_PLAN_TEXT.describeIntervalGap(intervalId, intervalStats[intervalId])}
          onPress={() => openMode('interval')}
        />
      ))}
      {rhythmGaps.map(({ rhythmId, reason }) => (
        <NavigationRow
          key={rhythmId}
          title={getRhythm(rhythmId).name}
          detail={EXAM_PLAN_TEXT.formatGap(reason, rhythmStats[rhythmId])}
          onPress={() => router.navigate(`/rhythm/${rhythmId}`)}
        />
      ))}
    </RowPanel>
  );
}
