import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { useStartSession } from '@/components/shell/useStartSession';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { SPACE } from '@/design/metrics';
import { listLookAlikes } from '@/ecg/lookAlikes';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { LearnerRecord } from '@/progress/badges';
import { listConfusedPairs } from '@/progress/confusedPairs';

/** With more, a drill of ten would seldom show the rhythm itself. */
const MAX_DRILL_PARTNER_COUNT = 2;

interface RhythmDetailProps {
  readonly rhythmId: RhythmId;
  readonly record: LearnerRecord;
  /** True if the rhythm has been met but is outside the review schedule. */
  readonly isPaused: boolean;
}

/** What the rhythm is confused with, and a drill against those or else against its look-alikes. */
export function RhythmDetail({ rhythmId, record, isPaused }: RhythmDetailProps): ReactElement {
  const startSession = useStartSession();
  const { progress, profile } = record;
  const confusions = listConfusedPairs(progress.confusions, progress.rhythmStats)
    .filter(({ rhythmIds }) => rhythmIds.includes(rhythmId))
    .map(({ rhythmIds: [firstId, secondId], count }) => ({
      rhythmId: firstId === rhythmId ? secondId : firstId,
      count,
    }));
  const partners =
    confusions.length > 0 ? confusions : listLookAlikes(rhythmId, profile.offeredRhythmIds);
  const partnerIds = partners.slice(0, MAX_DRILL_PARTNER_COUNT).map((partner) => partner.rhythmId);
  return (
    <View style={styles.detail}>
      <Typography variant="caption">
        {confusions.length > 0
          ? PROGRESS_TEXT.formatConfusedWith(confusions)
          : PROGRESS_TEXT.formatLookAlikeDrill(partnerIds)}
      </Typography>
      {isPaused && <Typography variant="caption">{PROGRESS_TEXT.paused}</Typography>}
      <View style={styles.actions}>
        <PillButton
          isCompact
          tone="inverse"
          label={PROGRESS_TEXT.drillRhythm}
          onPress={() => startSession({ mode: 'rhythm', questionPool: [rhythmId, ...partnerIds] })}
        />
        <PillButton
          isCompact
          tone="outline"
          label={PROGRESS_TEXT.openInLearn}
          onPress={() => router.navigate(`/rhythm/${rhythmId}`)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: SPACE.xs, paddingBottom: SPACE.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
