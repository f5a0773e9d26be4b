import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/controls/Panel';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { useStartSession, type NavigationMethod } from '@/components/shell/useStartSession';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { SPACE } from '@/design/metrics';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { ConfusedPair } from '@/progress/confusedPairs';

const MAX_PAIR_COUNT = 2;

interface ConfusedPairCardProps {
  readonly pair: ConfusedPair;
  readonly onDrill: (questionPool: readonly RhythmId[]) => void;
}

function ConfusedPairCard({ pair, onDrill }: ConfusedPairCardProps): ReactElement {
  const title = PROGRESS_TEXT.formatPair(...pair.rhythmIds);
  return (
    <Panel style={styles.card}>
      <View accessible style={styles.text}>
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="caption" color="muted">
          {PROGRESS_TEXT.formatConfusionCount(pair.count)}
        </Typography>
      </View>
      <PillButton
        isCompact
        tone="inverse"
        label={PROGRESS_TEXT.drillPair}
        aria-label={`${PROGRESS_TEXT.drillPair}: ${title}`}
        onPress={() => onDrill(pair.rhythmIds)}
      />
    </Panel>
  );
}

interface ConfusedPairListProps {
  /** Most confused first. */
  readonly pairs: readonly ConfusedPair[];
  readonly navigationMethod?: NavigationMethod;
}

export function ConfusedPairList({
  pairs,
  navigationMethod,
}: ConfusedPairListProps): ReactElement[] {
  const startSession = useStartSession(navigationMethod);
  return pairs
    .slice(0, MAX_PAIR_COUNT)
    .map((pair) => (
      <ConfusedPairCard
        key={pair.rhythmIds.join()}
        pair={pair}
        onDrill={(questionPool) => startSession({ mode: 'rhythm', questionPool })}
      />
    ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: SPACE.md },
  text: { flexGrow: 1, flexBasis: '45%' },
});
