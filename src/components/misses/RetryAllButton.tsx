import type { ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { useStartSession } from '@/components/shell/useStartSession';
import { MISS_TEXT } from '@/constants/missText';
import type { Miss } from '@/progress/misses';

interface RetryAllButtonProps {
  /** Those that the list shows. */
  readonly misses: readonly Miss[];
  readonly isFiltered: boolean;
}

export function RetryAllButton({ misses, isFiltered }: RetryAllButtonProps): ReactElement {
  const startSession = useStartSession();
  return (
    <PillButton
      label={MISS_TEXT.formatRetryLabel(misses.length, isFiltered)}
      onPress={() => startSession({ mode: 'review', misses })}
    />
  );
}
