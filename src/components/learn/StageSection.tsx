import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowPanel } from '@/components/controls/RowPanel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Typography } from '@/components/controls/Typography';
import { LEARN_TEXT } from '@/constants/learnText';
import { REVIEW_TEXT } from '@/constants/reviewText';
import { SPACE } from '@/design/metrics';
import type { Stage } from '@/progress/guidedPath';
import type { LessonId } from '@/progress/lessons';

import { LessonRow } from './LessonRow';
import { StageActions } from './StageActions';

interface StageSectionProps {
  readonly stage: Stage;
  readonly dueIds: readonly LessonId[];
}

function formatStageCount({ id, lessonIds, readCount, masteredCount }: Stage): string {
  return id === 'basics'
    ? LEARN_TEXT.path.formatReadCount(readCount, lessonIds.length)
    : LEARN_TEXT.path.formatMasteredCount(masteredCount, lessonIds.length);
}

export function StageSection({ stage, dueIds }: StageSectionProps): ReactElement {
  const { id, lessonIds, isComplete } = stage;
  const dueCount = lessonIds.filter((lessonId) => dueIds.includes(lessonId)).length;
  return (
    <>
      <View style={styles.header}>
        <SectionTitle>{LEARN_TEXT.stageNames[id]}</SectionTitle>
        <Typography variant="caption" color={isComplete && dueCount === 0 ? 'correct' : 'muted'}>
          {dueCount > 0 ? REVIEW_TEXT.formatDueCount(dueCount) : formatStageCount(stage)}
        </Typography>
      </View>
      <RowPanel>
        {lessonIds.map((lessonId) => (
          <LessonRow key={lessonId} lessonId={lessonId} isDue={dueIds.includes(lessonId)} />
        ))}
        <StageActions stageId={id} />
      </RowPanel>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
