import type { ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { describeStageStep } from '@/components/learn/describeStageStep';
import { useOpenStageStep } from '@/components/learn/useOpenStageStep';
import { usePathRecord } from '@/components/learn/usePathRecord';
import { navigateBack } from '@/components/shell/navigateBack';
import { LEARN_TEXT } from '@/constants/learnText';
import { findCurrentStage, listStages, type PathRecord } from '@/progress/guidedPath';
import { BASICS_TOPIC_IDS, type BasicsTopicId } from '@/progress/lessons';
import { getStageStep, type StageStep } from '@/progress/nextStep';

/** The next topic or, after the last one, the guided path's current step. */
function findNextStep(topicId: BasicsTopicId, record: PathRecord): StageStep | undefined {
  const lessonId = BASICS_TOPIC_IDS[BASICS_TOPIC_IDS.indexOf(topicId) + 1];
  if (lessonId) return { kind: 'lesson', lessonId };
  const stage = findCurrentStage(listStages(record));
  return stage && getStageStep(stage, record);
}

interface NextLessonButtonProps {
  readonly topicId: BasicsTopicId;
}

export function NextLessonButton({ topicId }: NextLessonButtonProps): ReactElement {
  const step = findNextStep(topicId, usePathRecord());
  const openStageStep = useOpenStageStep('replace');
  if (!step) return <PillButton label={LEARN_TEXT.basics.done} onPress={navigateBack} />;
  const { title } = describeStageStep(step);
  return (
    <PillButton
      label={step.kind === 'lesson' ? LEARN_TEXT.basics.formatNextLesson(title) : title}
      onPress={() => openStageStep(step)}
    />
  );
}
