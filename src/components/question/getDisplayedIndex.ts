import type { Session } from '@/quiz/session';

/** The last answer ends a session, but its explanation stays on screen until the learner leaves. */
export function getDisplayedIndex(session: Session): number {
  return session.state === 'inProgress' ? session.questionIndex : session.attempts.length - 1;
}
