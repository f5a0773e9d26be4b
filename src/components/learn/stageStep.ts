import { router } from 'expo-router';

import { useStartSession, type NavigationMethod } from '@/components/shell/useStartSession';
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

/** With "replace", Back from the step skips the screen that opened it. */
export function useOpenStageStep(
  navigationMethod: NavigationMethod = 'navigate',
): (step: StageStep) => void {
  const startSession = useStartSession(navigationMethod);
  return (step) => {
    if (step.kind === 'lesson') router[navigationMethod](getLessonDetails(step.lessonId).href);
    else if (step.kind === 'rateDrill') startSession({ mode: 'rate', rateMethod: step.rateMethod });
    else startSession({ mode: 'rhythm', stage: step.stage });
  };
}
