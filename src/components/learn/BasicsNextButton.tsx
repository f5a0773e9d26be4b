import type { ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { navigateBack } from '@/components/shell/navigateBack';
import { LEARN_TEXT } from '@/constants/learnText';
import type { LessonPoint } from '@/ecg/basics/basicsLesson';
import { findCurrentStage, listStages, type PathRecord } from '@/progress/guidedPath';
import { BASICS_TOPIC_IDS, type BasicsTopicId } from '@/progress/lessons';
import { getStageStep, type StageStep } from '@/progress/nextStep';

import { describeStageStep } from './describeStageStep';
import { useOpenStageStep } from './useOpenStageStep';
import { usePathRecord } from './usePathRecord';

/** The next topic or, after the last one, the guided path's current step. */
function findNextStep(topicId: BasicsTopicId, record: PathRecord): StageStep | undefined {
  const lessonId = BASICS_TOPIC_IDS[BASICS_TOPIC_IDS.indexOf(topicId) + 1];
  if (lessonId) return { kind: 'lesson', lessonId };
  const stage = findCurrentStage(listStages(record));
  return stage && getStageStep(stage, record);
}

interface BasicsNextButtonProps {
  readonly topicId: BasicsTopicId;
  /** Undefined on the lesson's last point. */
  readonly nextPoint: LessonPoint | undefined;
  readonly onSelectPoint: (point: LessonPoint) => void;
}

export function BasicsNextButton({
  topicId,
  nextPoint,
  onSelectPoint,
}: BasicsNextButtonProps): ReactElement {
  const step = findNextStep(topicId, usePathRecord());
  const openStageStep = useOpenStageStep('replace');
  if (nextPoint) {
    return (
      <PillButton
        label={LEARN_TEXT.formatNext(nextPoint.label)}
        onPress={() => onSelectPoint(nextPoint)}
      />
    );
  }
  if (!step) return <PillButton label={LEARN_TEXT.basics.done} onPress={navigateBack} />;
  const { title } = describeStageStep(step);
  return (
    <PillButton
      label={step.kind === 'lesson' ? LEARN_TEXT.basics.formatNextLesson(title) : title}
      onPress={() => openStageStep(step)}
    />
  );
}
