import { router } from 'expo-router';

import { useStartSession, type NavigationMethod } from '@/components/shell/useStartSession';
import type { StageStep } from '@/progress/nextStep';

import { getLessonDetails } from './lessonDetails';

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
