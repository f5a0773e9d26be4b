import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { RowPanel } from '@/components/controls/RowPanel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Typography } from '@/components/controls/Typography';
import { DUE_REVIEW_TEXT } from '@/constants/dueReviewText';
import { LEARN_TEXT } from '@/constants/learnText';
import { SPACE } from '@/design/metrics';
import type { Stage } from '@/progress/guidedPath';
import type { LessonId } from '@/progress/lessons';
import { RATE_METHODS } from '@/quiz/question';

import { BasicsDrillRow } from './BasicsDrillRow';
import { LessonRow } from './LessonRow';
import { StageActions } from './StageActions';

function describeStatus(stage: Stage): string {
  const { id, lessonIds, readCount, masteredCount, isComplete, isOptional } = stage;
  const { path } = LEARN_TEXT;
  if (isComplete) return path.stageComplete;
  if (id === 'basics') {
    return isOptional ? path.stageSkipped : path.formatReadCount(readCount, lessonIds.length);
  }
  return isOptional && masteredCount === 0
    ? path.stageOptional
    : path.formatMasteredCount(masteredCount, lessonIds.length);
}

interface StageSectionProps {
  readonly stage: Stage;
  readonly dueIds: readonly LessonId[];
  /** Of the ScrollView that is its parent. */
  readonly scrollY: number;
}

/** Each trace is a native canvas, so only a section within a window of the view draws them. */
export function StageSection({ stage, dueIds, scrollY }: StageSectionProps): ReactElement {
  const { id, lessonIds, isComplete } = stage;
  const dueCount = lessonIds.filter((lessonId) => dueIds.includes(lessonId)).length;
  const { height: windowHeight } = useWindowDimensions();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const isNearView =
    layout !== undefined &&
    layout.y < scrollY + 2 * windowHeight &&
    layout.y + layout.height > scrollY - windowHeight;
  return (
    <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)} style={styles.section}>
      <View style={styles.header}>
        <SectionTitle>{LEARN_TEXT.stageNames[id]}</SectionTitle>
        <Typography variant="caption" color={isComplete && dueCount === 0 ? 'correct' : 'muted'}>
          {dueCount > 0 ? DUE_REVIEW_TEXT.formatDueCount(dueCount) : describeStatus(stage)}
        </Typography>
      </View>
      <RowPanel>
        {lessonIds.map((lessonId) => (
          <LessonRow
            key={lessonId}
            lessonId={lessonId}
            isDue={dueIds.includes(lessonId)}
            isTraceDrawn={isNearView}
          />
        ))}
        {id === 'basics' ? (
          RATE_METHODS.map((method) => <BasicsDrillRow key={method} rateMethod={method} />)
        ) : (
          <StageActions stage={id} />
        )}
      </RowPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
