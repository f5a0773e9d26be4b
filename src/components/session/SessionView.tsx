import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DoubleTapGuard } from '@/components/controls/DoubleTapGuard';
import { navigateBack } from '@/components/shell/navigateBack';
import { SessionSummary } from '@/components/summary/SessionSummary';
import { MODES } from '@/quiz/modes';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

import { SessionPlayer } from './SessionPlayer';

/** An open-ended drill is completed by leaving it, so Back quits it. Other modes stay resumable. */
function useQuitDrillOnBack({ id, mode }: Session): void {
  const navigation = useNavigation();
  const quitSession = useAppStore((state) => state.quitSession);
  useEffect(() => {
    if (MODES[mode].attemptsToComplete === null) return;
    return navigation.addListener('beforeRemove', () => quitSession(id));
  }, [id, mode, navigation, quitSession]);
}

function isEndedByExplainedAnswer({ mode, state }: Session): boolean {
  const { feedback, questionLimit } = MODES[mode];
  return state === 'completed' && feedback === 'explanation' && questionLimit !== null;
}

interface SessionViewProps {
  readonly session: Session;
}

/** The player until the learner leaves the last explanation, then the summary. */
export function SessionView({ session }: SessionViewProps): ReactElement | null {
  const isInProgress = session.state === 'inProgress';
  const [isFinished, setIsFinished] = useState(!isInProgress);
  const isPlaying = isInProgress || (!isFinished && isEndedByExplainedAnswer(session));
  const hasNoResult = session.state === 'abandoned' && session.attempts.length === 0;
  useQuitDrillOnBack(session);

  useFocusEffect(
    useCallback(() => {
      if (hasNoResult) navigateBack();
    }, [hasNoResult]),
  );

  if (hasNoResult) return null;
  return (
    <DoubleTapGuard guardKey={String(isPlaying)} style={styles.screen}>
      {isPlaying ? (
        <SessionPlayer session={session} onFinish={() => setIsFinished(true)} />
      ) : (
        <SessionSummary session={session} />
      )}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
