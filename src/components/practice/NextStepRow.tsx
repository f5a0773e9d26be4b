import type { ReactElement } from 'react';

import { Glyph } from '@/components/controls/Glyph';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { describeStageStep, useOpenStageStep } from '@/components/learn/stageStep';
import { useStartSession } from '@/components/shell/useStartSession';
import { MODE_NAMES } from '@/constants/modeText';
import { PRACTICE_TEXT } from '@/constants/practiceText';
import { getNextStep } from '@/progress/nextStep';
import { useAppStore } from '@/state/appStoreContext';

export function NextStepRow(): ReactElement {
  const step = useAppStore(getNextStep);
  const startSession = useStartSession();
  const openStageStep = useOpenStageStep();
  const { title, detail } =
    step.kind === 'mode'
      ? { title: MODE_NAMES[step.mode], detail: PRACTICE_TEXT.nextModeDetails[step.mode] }
      : describeStageStep(step);
  return (
    <RowPanel>
      <NavigationRow
        leading={<Glyph name="trail-sign-outline" size="lg" color="accent" />}
        title={PRACTICE_TEXT.formatNextStep(title)}
        detail={detail}
        onPress={() =>
          step.kind === 'mode' ? startSession({ mode: step.mode }) : openStageStep(step)
        }
      />
    </RowPanel>
  );
}
