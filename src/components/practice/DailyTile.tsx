import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { useStartSession } from '@/components/shell/useStartSession';
import { PRACTICE_TEXT } from '@/constants/practiceText';
import { MODES } from '@/quiz/modes';
import { useAppStore } from '@/state/appStoreContext';
import { selectDailyStatus } from '@/state/selectors';

import { ModeTile } from './ModeTile';

export function DailyTile(): ReactElement {
  const status = useAppStore(selectDailyStatus);
  const startSession = useStartSession();
  if (status.state === 'done') {
    const resultHref: Href = status.session ? `/session/${status.session.id}` : '/start/daily';
    return (
      <ModeTile
        isDone
        mode="daily"
        detail={PRACTICE_TEXT.dailyDone}
        onPress={() => router.navigate(resultHref)}
      />
    );
  }
  const detail =
    status.state === 'inProgress'
      ? PRACTICE_TEXT.formatDoneCount(status.session.attempts.length, MODES.daily.questionLimit)
      : PRACTICE_TEXT.dailyNotStarted;
  return <ModeTile mode="daily" detail={detail} onPress={() => startSession({ mode: 'daily' })} />;
}
