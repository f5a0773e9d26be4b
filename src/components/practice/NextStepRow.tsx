import type { ReactElement } from 'react';

import { SuggestionRow } from '@/components/controls/SuggestionRow';
import { describeStageStep } from '@/components/learn/describeStageStep';
import { useOpenStageStep } from '@/components/learn/useOpenStageStep';
import { useOpenMode, type NavigationMethod } from '@/components/shell/useStartSession';
import { MODE_NAMES } from '@/constants/modeText';
import { PRACTICE_TEXT } from '@/constants/practiceText';
import { getNextStep } from '@/progress/nextStep';
import { useAppStore } from '@/state/appStoreContext';

interface NextStepRowProps {
  readonly navigationMethod?: NavigationMethod;
}

export function NextStepRow({ navigationMethod = 'navigate' }: NextStepRowProps): ReactElement {
  const step = useAppStore(getNextStep);
  const openMode = useOpenMode(navigationMethod);
  const openStageStep = useOpenStageStep(navigationMethod);
  const { title, detail } =
    step.kind === 'mode'
      ? { title: MODE_NAMES[step.mode], detail: PRACTICE_TEXT.nextModeDetails[step.mode] }
      : describeStageStep(step);

  function openStep(): void {
    if (step.kind === 'mode') openMode(step.mode);
    else openStageStep(step);
  }

  return (
    <SuggestionRow
      icon="trail-sign-outline"
      title={PRACTICE_TEXT.formatNextStep(title)}
      detail={detail}
      onPress={openStep}
    />
  );
}
