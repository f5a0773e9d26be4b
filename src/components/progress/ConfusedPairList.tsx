import type { ReactElement } from 'react';

import { useStartSession, type NavigationMethod } from '@/components/shell/useStartSession';
import type { ConfusedPair } from '@/progress/confusedPairs';

import { ConfusedPairCard } from './ConfusedPairCard';

const MAX_PAIR_COUNT = 2;

interface ConfusedPairListProps {
  /** Most confused first. */
  readonly pairs: readonly ConfusedPair[];
  readonly navigationMethod?: NavigationMethod;
}

export function ConfusedPairList({
  pairs,
  navigationMethod,
}: ConfusedPairListProps): ReactElement[] {
  const startSession = useStartSession(navigationMethod);
  return pairs
    .slice(0, MAX_PAIR_COUNT)
    .map((pair) => (
      <ConfusedPairCard
        key={pair.rhythmIds.join()}
        pair={pair}
        onDrill={(questionPool) => startSession({ mode: 'rhythm', questionPool })}
      />
    ));
}
