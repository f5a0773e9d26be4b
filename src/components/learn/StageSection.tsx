import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowPanel } from '@/components/controls/RowPanel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Typography } from '@/components/controls/Typography';
import { LEARN_TEXT } from '@/constants/learnText';
import { SPACE } from '@/design/metrics';
import type { Stage } from '@/progress/guidedPath';

import { LessonRow } from './LessonRow';
import { StageActions } from './StageActions';

interface StageSectionProps {
  readonly stage: Stage;
}

export function StageSection({ stage }: StageSectionProps): ReactElement {
  const { id, lessonIds, readCount, masteredCount, isComplete } = stage;
  return (
    <>
      <View style={styles.header}>
        <SectionTitle>{LEARN_TEXT.stageNames[id]}</SectionTitle>
        <Typography variant="caption" color={isComplete ? 'correct' : 'muted'}>
          {id === 'basics'
            ? LEARN_TEXT.path.formatReadCount(readCount, lessonIds.length)
            : LEARN_TEXT.path.formatMasteredCount(masteredCount, lessonIds.length)}
        </Typography>
      </View>
      <RowPanel>
        {lessonIds.map((lessonId) => (
          <LessonRow key={lessonId} lessonId={lessonId} />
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
