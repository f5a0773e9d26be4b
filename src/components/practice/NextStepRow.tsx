import type { ReactElement } from 'react';

import { Glyph } from '@/components/controls/Glyph';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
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
    <RowPanel>
      <NavigationRow
        leading={<Glyph name="trail-sign-outline" size="lg" color="accent" />}
        title={PRACTICE_TEXT.formatNextStep(title)}
        detail={detail}
        onPress={openStep}
      />
    </RowPanel>
  );
}
