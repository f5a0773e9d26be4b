import { LEARN_TEXT } from '@/constants/learnText';
import { RATE_TEXT } from '@/constants/rateText';
import { BASICS_LESSONS } from '@/ecg/basics/basicsCatalog';
import { isRhythmId } from '@/ecg/rhythmIds';
import { BASICS_RATE_TARGET, type PathRecord } from '@/progress/guidedPath';
import type { StageStep } from '@/progress/nextStep';

import { getLessonDetails } from './lessonDetails';

export interface StepDescription {
  readonly title: string;
  readonly detail: string;
  readonly actionLabel: string;
}

export function describeDrillProgress(correctCount: number): string {
  return LEARN_TEXT.path.formatDrillProgress(
    Math.min(correctCount, BASICS_RATE_TARGET),
    BASICS_RATE_TARGET,
  );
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
        title: path.formatDrill(RATE_TEXT.methods[step.rateMethod].name),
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

/** Also says how far the learner has got with the step. */
export function describeStepInProgress(
  step: StageStep,
  { progress, profile }: PathRecord,
): StepDescription {
  const description = describeStageStep(step);
  if (step.kind === 'rateDrill') {
    const correctCount = progress.correctRateCounts[step.rateMethod];
    return {
      ...description,
      detail: LEARN_TEXT.path.formatSoFar(description.detail, describeDrillProgress(correctCount)),
    };
  }
  if (step.kind !== 'lesson' || isRhythmId(step.lessonId)) return description;
  const partIndex = profile.lessonPositions[step.lessonId] ?? 0;
  if (partIndex === 0) return description;
  return {
    title: description.title,
    detail: LEARN_TEXT.path.formatPart(partIndex + 1, BASICS_LESSONS[step.lessonId].parts.length),
    actionLabel: LEARN_TEXT.path.continueLesson,
  };
}
