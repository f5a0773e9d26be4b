import { findSession, replaceSession } from '@/progress/history';
import type { AttemptKey } from '@/quiz/question';

import type { AppData } from './appStoreState';

/** Returns `data` itself unless the attempt at the given key is an open miss. */
export function closeMiss(
  data: AppData,
  { sessionId, attemptIndex }: AttemptKey,
  missState: 'resolved' | 'deleted',
): AppData {
  const previous = findSession(data.history, sessionId);
  const attempt = previous?.attempts[attemptIndex];
  if (!previous || attempt?.kind !== 'strip' || attempt.missState !== 'open') return data;
  const attempts = [...previous.attempts];
  attempts[attemptIndex] = { ...attempt, missState };
  const session = { ...previous, attempts };
  return {
    ...data,
    history: replaceSession(data.history, session),
    openSessions: data.openSessions.map((open) => (open.id === sessionId ? session : open)),
    progress: {
      ...data.progress,
      openMissCount: data.progress.openMissCount - 1,
      resolvedMissCount: data.progress.resolvedMissCount + Number(missState === 'resolved'),
    },
  };
}
