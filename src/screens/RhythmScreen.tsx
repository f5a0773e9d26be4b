import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/controls/Typography';
import { getLessonDetails } from '@/components/learn/lessonDetails';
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

interface RhythmPageProps {
  readonly rhythmId: RhythmId;
}

function RhythmPage({ rhythmId }: RhythmPageProps): ReactElement {
  const markLessonRead = useAppStore((state) => state.markLessonRead);
  const { strip, replaceStrip } = useExampleStrip(rhythmId);
  const rhythm = getRhythm(rhythmId);
  const { overline, title } = getLessonDetails(rhythmId);
  return (
    <StackPage
      overline={overline}
      title={title}
      onEndReached={() => markLessonRead(rhythmId)}
      resetKey={String(strip.seed)}
      action={
        <View style={styles.actions}>
          <NewExampleButton onPress={replaceStrip} />
          <NextRhythmButton rhythm={rhythm} />
        </View>
      }
    >
      <RhythmExample strip={strip} />
      <Typography variant="caption" color="muted">
        {LEARN_TEXT.rhythm.formatOtherNames(rhythm.otherNames)}
      </Typography>
      <RhythmNotes rhythm={rhythm} />
      <RhythmNextSteps rhythm={rhythm} />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
});
