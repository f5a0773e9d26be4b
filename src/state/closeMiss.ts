import { findSession, replaceSession } from '@/progress/history';
import { changeMissState } from '@/progress/progress';
import type { AttemptKey, MissState } from '@/quiz/question';

import type { AppData } from './appStoreState';

/** For each action, the state that a miss moves to from each state that allows it. */
const TRANSITIONS: Record<'resolve' | 'delete', Partial<Record<MissState, MissState>>> = {
  resolve: { open: 'resolved' },
  delete: { open: 'deleted', resolved: 'resolvedAndDeleted' },
};

/** Returns `data` itself unless the attempt at the given key has a miss that allows `action`. */
export function closeMiss(
  data: AppData,
  { sessionId, attemptIndex }: AttemptKey,
  action: keyof typeof TRANSITIONS,
): AppData {
  const previous = findSession(data.history, sessionId);
  const attempt = previous?.attempts[attemptIndex];
  if (!previous || !attempt) return data;
  const missState = TRANSITIONS[action][attempt.missState];
  if (!missState) return data;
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
