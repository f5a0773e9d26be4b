import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { VerdictGlyph } from '@/components/controls/VerdictGlyph';
import { DeletableRow } from '@/components/progress/DeletableRow';
import { useStartSession } from '@/components/shell/useStartSession';
import { AttemptTrace } from '@/components/summary/AttemptTrace';
import { describeAttempt } from '@/constants/attemptText';
import { MISS_TEXT } from '@/constants/missText';
import type { Miss } from '@/progress/misses';
import { useAppStore } from '@/state/appStoreContext';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { SwipeToDelete } from './SwipeToDelete';

interface MissRowProps {
  readonly miss: Miss;
}

export function MissRow({ miss }: MissRowProps): ReactElement {
  const startSession = useStartSession();
  const timeZone = useAppStore((state) => state.timeZone);
  const unit = useIntervalUnit();
  const deleteMiss = useAppStore((state) => state.deleteMiss);
  const { attempt, sessionId, attemptIndex } = miss;
  const isResolved = attempt.missState === 'resolved';

  function openMiss(): void {
    if (isResolved) router.navigate(`/session/${sessionId}/${attemptIndex + 1}`);
    else startSession({ mode: 'review', misses: [miss] });
  }

  return (
    <SwipeToDelete
      onDelete={() => deleteMiss(miss)}
      renderRow={(isSwiping) => (
        <DeletableRow
          leading={isResolved && <VerdictGlyph isCorrect />}
          title={describeAttempt(attempt, unit).subject}
          detail={MISS_TEXT.formatDetail(attempt, timeZone, unit)}
          accessibilityHint={isResolved ? MISS_TEXT.hints.resolved : MISS_TEXT.hints.open}
          onPress={openMiss}
          deleteLabel={MISS_TEXT.formatDeleteLabel(attempt, timeZone, unit)}
          onDelete={() => deleteMiss(miss)}
          disabled={isSwiping}
        >
          <AttemptTrace attempt={attempt} />
        </DeletableRow>
      )}
    />
  );
}
