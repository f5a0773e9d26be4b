import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/controls/Panel';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { SPACE } from '@/design/metrics';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { ConfusedPair } from '@/progress/confusedPairs';

interface ConfusedPairCardProps {
  readonly pair: ConfusedPair;
  readonly onDrill: (questionPool: readonly RhythmId[]) => void;
}

export function ConfusedPairCard({ pair, onDrill }: ConfusedPairCardProps): ReactElement {
  const [firstId, secondId] = pair.rhythmIds;
  const title = PROGRESS_TEXT.formatPair(getRhythm(firstId).name, getRhythm(secondId).name);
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

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: SPACE.md },
  text: { flexGrow: 1, flexBasis: '45%' },
});
