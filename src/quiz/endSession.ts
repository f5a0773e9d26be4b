import type { LocalDate } from '@/calendar/localDate';

import type { EventTime } from './attempts';
import { markDrafts } from './drafts';
import { MODES } from './modes';
import { isAnswered } from './question';
import { IDLE_PLAY_STATE, type Session, type SessionState } from './session';

type EndState = Exclude<SessionState, 'inProgress'>;

/** Drafts are marked, unless the session is abandoned, which discards them. */
export function endSession(session: Session, state: EndState, time: EventTime): Session {
  const isAbandoned = state === 'abandoned';
  const attempts = [...session.attempts, ...(isAbandoned ? [] : markDrafts(session, time))];
  const flaggedIndexes = session.drafts.flatMap(({ isFlagged }, index) => (isFlagged ? index : []));
  // The summary of a single answer would only repeat its verdict.
  const isResultUnseen = attempts.length > 1;
  return {
    ...session,
    ...IDLE_PLAY_STATE,
    state,
    attempts,
    endedAtMs: time.nowMs,
    isResultUnseen,
    flaggedIndexes: flaggedIndexes.length > 0 ? flaggedIndexes : undefined,
  };
}

/** Whether a drill has enough answers to count as complete whenever the learner leaves it. */
export function hasEnoughAttempts({ mode, attempts }: Session): boolean {
  const { attemptsToComplete } = MODES[mode];
  return attemptsToComplete !== null && attempts.length >= attemptsToComplete;
}

/** The learner chose to end it, so its result is not offered again. */
export function leaveSession(session: Session, time: EventTime): Session {
  const state = hasEnoughAttempts(session) ? 'completed' : 'abandoned';
  return { ...endSession(session, state, time), isResultUnseen: false };
}

/** A complete session makes a study day of every date on which it has an answer. */
export function listStudyDays(session: Session): LocalDate[] {
  const { state, attempts } = session;
  if (state !== 'completed' && state !== 'timedOut' && !hasEnoughAttempts(session)) return [];
  return [...new Set(attempts.filter(isAnswered).map(({ date }) => date))];
}

export function submitDrafts(session: Session, time: EventTime): Session {
  return session.drafts.length > 0 ? endSession(session, 'completed', time) : session;
}

/** Ends an overdue session at its deadline. */
export function enforceDeadline(session: Session, time: EventTime): Session {
  const { deadlineAtMs } = session;
  if (deadlineAtMs === null || time.nowMs < deadlineAtMs) return session;
  return endSession(session, 'timedOut', { ...time, nowMs: deadlineAtMs });
}
