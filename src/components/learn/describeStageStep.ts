import { LEARN_TEXT } from '@/constants/learnText';
import { BASICS_RATE_TARGET } from '@/progress/guidedPath';
import { RATE_LESSON_IDS } from '@/progress/lessons';
import type { StageStep } from '@/progress/nextStep';

import { getLessonDetails } from './lessonDetails';

export interface StepDescription {
  readonly title: string;
  readonly detail: string;
  readonly actionLabel: string;
}

export function describeStageStep(step: StageStep): StepDescription {
  const { path, stageNames } = LEARN_TEXT;
  switch (step.kind) {
    case 'lesson': {
      const { title, summary } = getLessonDetails(step.lessonId);
      return { title, detail: summary, actionLabel: path.startLesson };
    }
    case 'rateDrill':
      return {
        title: path.formatDrill(getLessonDetails(RATE_LESSON_IDS[step.rateMethod]).title),
        detail: path.formatDrillDetail(BASICS_RATE_TARGET),
        actionLabel: path.startDrill,
      };
    case 'stagePractice':
      return {
        title: path.formatPractice(stageNames[step.stage]),
        detail: path.practiceDetail,
        actionLabel: path.startPractice,
      };
  }
}
