import { getLocalDate } from '@/calendar/localDate';

import { hasAnswers, type EventTime } from './attempts';
import { markDrafts } from './drafts';
import { MODES } from './modes';
import { IDLE_PLAY_STATE, type Session, type SessionState } from './session';

type EndState = Exclude<SessionState, 'inProgress'>;

/** Drafts are marked, unless the session is abandoned, which discards them. */
export function endSession(session: Session, state: EndState, time: EventTime): Session {
  const isAbandoned = state === 'abandoned';
  const attempts = [...session.attempts, ...(isAbandoned ? [] : markDrafts(session, time))];
  const studyDay = !isAbandoned && hasAnswers({ attempts }) ? getLocalDate(time.nowMs) : null;
  return { ...session, ...IDLE_PLAY_STATE, state, attempts, endedAtMs: time.nowMs, studyDay };
}

export function leaveSession(session: Session, time: EventTime): Session {
  const { attemptsToComplete } = MODES[session.mode];
  const isComplete = attemptsToComplete !== null && session.attempts.length >= attemptsToComplete;
  return endSession(session, isComplete ? 'completed' : 'abandoned', time);
}

/** Dated at the last answer, so that a drill left open last week earns no study day today. */
export function supersedeSession(session: Session, time: EventTime): Session {
  const lastAnswerAtMs = session.attempts.at(-1)?.createdAtMs ?? time.nowMs;
  return leaveSession(session, { ...time, nowMs: lastAnswerAtMs });
}

export function submitDrafts(session: Session, time: EventTime): Session {
  return session.drafts.length > 0 ? endSession(session, 'completed', time) : session;
}

/** Ends an overdue session at its deadline. A clock set back to before its start also ends it. */
export function enforceDeadline(session: Session, time: EventTime): Session {
  const { startedAtMs, deadlineAtMs } = session;
  if (deadlineAtMs === null) return session;
  if (time.nowMs >= startedAtMs && time.nowMs < deadlineAtMs) return session;
  return endSession(session, 'timedOut', { ...time, nowMs: deadlineAtMs });
}
