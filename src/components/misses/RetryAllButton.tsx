import type { ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { useStartSession } from '@/components/shell/useStartSession';
import { MISS_TEXT } from '@/constants/missText';
import { MODES } from '@/quiz/modes';

interface RetryAllButtonProps {
  readonly openMissCount: number;
}

export function RetryAllButton({ openMissCount }: RetryAllButtonProps): ReactElement {
  const startSession = useStartSession();
  const { questionLimit } = MODES.review;
  const label =
    openMissCount > questionLimit
      ? MISS_TEXT.formatRetryInBatches(questionLimit)
      : MISS_TEXT.retryAll;
  return <PillButton label={label} onPress={() => startSession({ mode: 'review' })} />;
}
