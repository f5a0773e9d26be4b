import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/controls/Panel';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { SPACE } from '@/design/metrics';
import { RHYTHMS } from '@/ecg/rhythmCatalog';
import { isWeak, type RhythmStat, type RhythmStats } from '@/progress/rhythmStats';
import { useAppStore } from '@/state/appStoreContext';

import { AccuracyBar } from './AccuracyBar';

interface RhythmAccuracyPanelProps {
  readonly stats: RhythmStats;
}

export function RhythmAccuracyPanel({ stats }: RhythmAccuracyPanelProps): ReactElement {
  const offeredRhythmIds = useAppStore((state) => state.profile.offeredRhythmIds);
  const attempted = RHYTHMS.filter(({ id }) => stats[id].attemptCount > 0).sort((first, second) =>
    compareWeakestFirst(stats[first.id], stats[second.id]),
  );
  const unattempted = RHYTHMS.filter(
    ({ id }) => stats[id].attemptCount === 0 && offeredRhythmIds.includes(id),
  );
  return (
    <Panel style={styles.panel}>
      {[...attempted, ...unattempted].map(({ id, name }) => (
        <Touchable
          key={id}
          accessibilityHint={PROGRESS_TEXT.rhythmHint}
          onPress={() => router.navigate(`/rhythm/${id}`)}
          style={styles.row}
        >
          <AccuracyBar name={name} {...stats[id]} isWeak={isWeak(stats[id])} />
        </Touchable>
      ))}
      <Typography variant="caption" color="muted" style={styles.row}>
        {PROGRESS_TEXT.weakRule}
      </Typography>
    </Panel>
  );
}

function compareWeakestFirst(first: RhythmStat, second: RhythmStat): number {
  if (isWeak(first) !== isWeak(second)) return isWeak(first) ? -1 : 1;
  return first.correctCount / first.attemptCount - second.correctCount / second.attemptCount;
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: SPACE.sm },
  row: { paddingVertical: SPACE.sm },
});
