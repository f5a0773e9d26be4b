import type { ReactElement } from 'react';

import { EmptyPanel } from '@/components/controls/EmptyPanel';
import { PillButton } from '@/components/controls/PillButton';
import { useStartSession } from '@/components/shell/useStartSession';
import { PROGRESS_TEXT } from '@/constants/progressText';

interface NoAttemptsPanelProps {
  readonly title: string;
  readonly message: string;
}

export function NoAttemptsPanel(wording: NoAttemptsPanelProps): ReactElement {
  const startSession = useStartSession();
  return (
    <EmptyPanel icon="stats-chart-outline" {...wording}>
      <PillButton
        label={PROGRESS_TEXT.startQuiz}
        onPress={() => startSession({ mode: 'rhythm' })}
      />
    </EmptyPanel>
  );
}
