import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeferredContent } from '@/components/controls/DeferredContent';
import { Typography } from '@/components/controls/Typography';
import { NewExampleButton } from '@/components/learn/NewExampleButton';
import { RhythmExample } from '@/components/learn/RhythmExample';
import { NextRhythmButton, RhythmNextSteps } from '@/components/learn/RhythmNextSteps';
import { RhythmNotes } from '@/components/learn/RhythmNotes';
import { useExampleStrip } from '@/components/learn/useExampleStrip';
import { StackPage } from '@/components/shell/StackPage';
import { LEARN_TEXT } from '@/constants/learnText';
import { SPACE } from '@/design/metrics';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { isRhythmId, type RhythmId } from '@/ecg/rhythmIds';
import { getStageId, STAGE_RHYTHM_IDS } from '@/quiz/stages';
import { useAppStore } from '@/state/appStoreContext';

import { NotFoundScreen } from './NotFoundScreen';

export function RhythmScreen(): ReactElement {
  const { rhythmId } = useLocalSearchParams();
  return isRhythmId(rhythmId) ? (
    <RhythmPage key={rhythmId} rhythmId={rhythmId} />
  ) : (
    <NotFoundScreen />
  );
}

function formatStagePosition(rhythmId: RhythmId): string {
  const stageId = getStageId(rhythmId);
  const rhythmIds = STAGE_RHYTHM_IDS[stageId];
  const { formatLessonPosition, stageNames } = LEARN_TEXT;
  return formatLessonPosition(
    stageNames[stageId],
    rhythmIds.indexOf(rhythmId) + 1,
    rhythmIds.length,
  );
}

interface RhythmPageProps {
  readonly rhythmId: RhythmId;
}

function RhythmPage({ rhythmId }: RhythmPageProps): ReactElement {
  const markLessonRead = useAppStore((state) => state.markLessonRead);
  const { strip, replaceStrip } = useExampleStrip(rhythmId);
  const rhythm = getRhythm(rhythmId);
  const isAbbreviation = rhythm.name === rhythm.name.toUpperCase();
  return (
    <StackPage
      overline={formatStagePosition(rhythmId)}
      title={rhythm.name}
      onEndReached={() => markLessonRead(rhythmId)}
      resetKey={String(strip.seed)}
      action={
        <View style={styles.actions}>
          <NewExampleButton onPress={replaceStrip} />
          <NextRhythmButton rhythm={rhythm} />
        </View>
      }
    >
      {isAbbreviation && (
        <Typography color="muted" style={styles.fullName}>
          {rhythm.fullName}
        </Typography>
      )}
      <RhythmExample strip={strip} />
      <Typography variant="caption" color="muted">
        {LEARN_TEXT.rhythm.formatOtherNames(rhythm.otherNames)}
      </Typography>
      <DeferredContent>
        <RhythmNotes rhythm={rhythm} />
        <RhythmNextSteps rhythm={rhythm} />
      </DeferredContent>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  fullName: { marginTop: -SPACE.md },
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
});
