import type { ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { LEARN_TEXT } from '@/constants/learnText';
import type { RhythmDef } from '@/ecg/rhythmDef';
import type { RhythmId } from '@/ecg/rhythmIds';
import { listPathStageIds } from '@/progress/guidedPath';
import type { StageStep } from '@/progress/nextStep';
import type { Profile } from '@/progress/profile';
import { getStageId, listStageRhythms, RHYTHM_STAGE_IDS } from '@/quiz/stages';
import { useAppStore } from '@/state/appStoreContext';

import { describeStageStep } from './describeStageStep';
import { useOpenStageStep } from './useOpenStageStep';

interface RhythmProps {
  readonly rhythm: RhythmDef;
}

/** The next rhythm, with practice ahead of it where a stage ends. The learner's path has an end. */
function listNextSteps(rhythmId: RhythmId, profile: Profile): StageStep[] {
  const stage = getStageId(rhythmId);
  const pathStageIds = listPathStageIds(profile);
  const order = listStageRhythms(pathStageIds.includes(stage) ? pathStageIds : RHYTHM_STAGE_IDS);
  const nextId = order[order.indexOf(rhythmId) + 1];
  const steps: StageStep[] = [];
  if (!nextId || getStageId(nextId) !== stage) steps.push({ kind: 'stagePractice', stage });
  if (nextId) steps.push({ kind: 'lesson', lessonId: nextId });
  return steps;
}

export function RhythmNextSteps({ rhythm }: RhythmProps): ReactElement[] {
  const openStageStep = useOpenStageStep('replace');
  const profile = useAppStore((state) => state.profile);
  const markLessonRead = useAppStore((state) => state.markLessonRead);

  // A window that holds the whole page never scrolls to its end.
  function finishLesson(step: StageStep): void {
    markLessonRead(rhythm.id);
    openStageStep(step);
  }

  return listNextSteps(rhythm.id, profile).map((step, index) => {
    const { title } = describeStageStep(step);
    return (
      <PillButton
        key={step.kind}
        tone={index === 0 ? 'primary' : 'outline'}
        label={step.kind === 'lesson' ? LEARN_TEXT.formatNext(title) : title}
        onPress={() => finishLesson(step)}
      />
    );
  });
}

/** Lets a learner who is revising move on without scrolling to the end of the page. */
export function NextRhythmButton({ rhythm }: RhythmProps): ReactElement | null {
  const openStageStep = useOpenStageStep('replace');
  const profile = useAppStore((state) => state.profile);
  const step = listNextSteps(rhythm.id, profile).find(({ kind }) => kind === 'lesson');
  if (!step) return null;
  return (
    <PillButton
      isCompact
      tone="outline"
      label={LEARN_TEXT.rhythm.next}
      onPress={() => openStageStep(step)}
    />
  );
}
