import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BasicsNextButton } from '@/components/learn/BasicsNextButton';
import { getLessonDetails } from '@/components/learn/lessonDetails';
import { LessonPointView } from '@/components/learn/LessonPointView';
import { NewExampleButton } from '@/components/learn/NewExampleButton';
import { useExampleStrip } from '@/components/learn/useExampleStrip';
import { useMarkLessonRead } from '@/components/learn/useMarkLessonRead';
import { StackPage } from '@/components/shell/StackPage';
import { BASICS_LESSONS } from '@/ecg/basics/basicsCatalog';
import { BASICS_TOPIC_IDS, type BasicsTopicId } from '@/progress/lessons';

import { NotFoundScreen } from './NotFoundScreen';

export function BasicsScreen(): ReactElement {
  const params = useLocalSearchParams();
  const topicId = BASICS_TOPIC_IDS.find((id) => id === params.topicId);
  return topicId ? <BasicsPage key={topicId} topicId={topicId} /> : <NotFoundScreen />;
}

interface BasicsPageProps {
  readonly topicId: BasicsTopicId;
}

function BasicsPage({ topicId }: BasicsPageProps): ReactElement {
  useMarkLessonRead(topicId);
  const { title, rhythmId, points } = BASICS_LESSONS[topicId];
  const { strip, replaceStrip } = useExampleStrip(rhythmId);
  const [point, setPoint] = useState(points[0]);
  const nextPoint = points[points.indexOf(point) + 1];
  return (
    <StackPage
      overline={getLessonDetails(topicId).overline}
      title={title}
      action={<NewExampleButton onPress={replaceStrip} />}
    >
      <LessonPointView strip={strip} points={points} point={point} onSelectPoint={setPoint} />
      {/* Not a fixed footer, which on a short screen would hide the text that it skips. */}
      <View style={styles.nextButton}>
        <BasicsNextButton topicId={topicId} nextPoint={nextPoint} onSelectPoint={setPoint} />
      </View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  nextButton: { marginTop: 'auto' },
});
