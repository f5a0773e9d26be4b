import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { navigateBack } from '@/components/shell/navigateBack';
import { SessionSummary } from '@/components/summary/SessionSummary';
import { listSessionBadges } from '@/progress/badges';
import { MODES } from '@/quiz/modes';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

import { SessionPlayer } from './SessionPlayer';

function isEndedByExplainedAnswer({ mode, config, state }: Session): boolean {
  const { feedback } = MODES[mode];
  return state === 'completed' && feedback === 'explanation' && config.questionLimit !== null;
}

interface SessionViewProps {
  readonly session: Session;
}

/** The player until the learner leaves the last explanation, then the summary. */
export function SessionView({ session }: SessionViewProps): ReactElement | null {
  const markResultSeen = useAppStore((state) => state.markResultSeen);
  const isInProgress = session.state === 'inProgress';
  const [isFinished, setIsFinished] = useState(!isInProgress);
  const isPlaying = isInProgress || (!isFinished && isEndedByExplainedAnswer(session));
  const hasNoResult = session.state === 'abandoned' && session.attempts.length === 0;
  const hasNewBadge = useAppStore(({ badges }) => listSessionBadges(badges, session.id).length > 0);
  // The summary of one retried miss would only repeat its verdict.
  const hasSummary = session.attempts.length > 1 || hasNewBadge;

  useFocusEffect(
    useCallback(() => {
      if (hasNoResult) navigateBack();
    }, [hasNoResult]),
  );

  // On focus, since a session can time out under another screen.
  useFocusEffect(
    useCallback(() => {
      if (!isPlaying) markResultSeen(session.id);
    }, [isPlaying, markResultSeen, session.id]),
  );

  if (hasNoResult) return null;
  if (!isPlaying) return <SessionSummary session={session} />;
  return (
    <SessionPlayer
      session={session}
      onFinish={hasSummary ? () => setIsFinished(true) : navigateBack}
    />
  );
}
