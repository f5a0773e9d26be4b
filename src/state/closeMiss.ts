import { findSession, replaceSession } from '@/progress/history';
import { changeMissState } from '@/progress/progress';
import type { AttemptKey, MissState } from '@/quiz/question';

import type { AppData } from './appStoreState';

const PRIOR_STATES: Record<'resolved' | 'deleted', readonly MissState[]> = {
  resolved: ['open'],
  deleted: ['open', 'resolved'],
};

/** Returns `data` itself unless the attempt at the given key has a miss that can take `missState`. */
export function closeMiss(
  data: AppData,
  { sessionId, attemptIndex }: AttemptKey,
  missState: keyof typeof PRIOR_STATES,
): AppData {
  const previous = findSession(data.history, sessionId);
  const attempt = previous?.attempts[attemptIndex];
  if (!previous || !attempt) return data;
  if (!PRIOR_STATES[missState].includes(attempt.missState)) return data;
  const attempts = [...previous.attempts];
  attempts[attemptIndex] = { ...attempt, missState };
  const session = { ...previous, attempts };
  return {
    ...data,
    history: replaceSession(data.history, session),
    openSessions: data.openSessions.map((open) => (open.id === sessionId ? session : open)),
    progress: changeMissState(data.progress, attempt.missState, missState),
  };
}
