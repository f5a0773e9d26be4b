import type { ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { LEARN_TEXT } from '@/constants/learnText';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import type { StageStep } from '@/progress/nextStep';

import { describeStageStep } from './describeStageStep';
import { useOpenStageStep } from './useOpenStageStep';

interface RhythmProps {
  readonly rhythm: RhythmDef;
}

/** The path's next rhythm, with practice ahead of it where a stage ends. */
function listNextSteps(rhythm: RhythmDef): StageStep[] {
  const index = CORE_RHYTHM_IDS.indexOf(rhythm.id);
  if (index === -1) return [];
  const nextId = CORE_RHYTHM_IDS[index + 1];
  const steps: StageStep[] = [];
  if (!nextId || getRhythm(nextId).group !== rhythm.group) {
    steps.push({ kind: 'stagePractice', stage: rhythm.group });
  }
  if (nextId) steps.push({ kind: 'lesson', lessonId: nextId });
  return steps;
}

export function RhythmNextSteps({ rhythm }: RhythmProps): ReactElement[] {
  const openStageStep = useOpenStageStep('replace');
  return listNextSteps(rhythm).map((step, index) => {
    const { title } = describeStageStep(step);
    return (
      <PillButton
        key={step.kind}
        tone={index === 0 ? 'primary' : 'outline'}
        label={step.kind === 'lesson' ? LEARN_TEXT.formatNext(title) : title}
        onPress={() => openStageStep(step)}
      />
    );
  });
}

/** Lets a learner who is revising move on without scrolling to the end of the page. */
export function NextRhythmButton({ rhythm }: RhythmProps): ReactElement | null {
  const openStageStep = useOpenStageStep('replace');
  const step = listNextSteps(rhythm).find(({ kind }) => kind === 'lesson');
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
