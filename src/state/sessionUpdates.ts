import { getWallClockDate } from '@/calendar/localDate';
import { awardBadges } from '@/progress/badges';
import { removeSession, replaceSession } from '@/progress/history';
import { addEarnedDates } from '@/progress/profile';
import { reduceProgress } from '@/progress/progress';
import { hasAnswers, type EventTime } from '@/quiz/attempts';
import { followClockRollback } from '@/quiz/clockRollback';
import { enforceDeadline, listStudyDays } from '@/quiz/endSession';
import type { Session } from '@/quiz/session';

import type { AppData } from './appStoreState';
import type { ClockReading } from './clockReader';
import { closeMiss } from './closeMiss';

/** Returns `session` itself to signal that nothing changed. */
export type SessionTransition = (session: Session, time: EventTime) => Session;

function resolveReviewedMiss(data: AppData, previous: Session, session: Session): AppData {
  const question = previous.pendingQuestions[0];
  const isCorrect = session.attempts[previous.attempts.length]?.isCorrect;
  if (!isCorrect || !question?.reviewedMiss) return data;
  return closeMiss(data, question.reviewedMiss, 'resolve');
}

/** Adds what `session` has gained since `previous` to progress, dates and badges. */
function recordResults(data: AppData, previous: Session, session: Session, nowMs: number): AppData {
  const newAttempts = session.attempts.slice(previous.attempts.length);
  if (newAttempts.length === 0 && session.state === 'inProgress') return data;
  const resolved = resolveReviewedMiss(data, previous, session);
  const progress = reduceProgress(resolved.progress, [
    { sequence: data.progress.nextSequence, session, attempts: newAttempts },
  ]);
  const profile = addEarnedDates(data.profile, [session]);
  const badges = awardBadges(
    data.badges,
    { progress, profile, today: listStudyDays(session).sort().at(-1) ?? data.today },
    { earnedAtMs: session.endedAtMs ?? nowMs, sessionId: session.id },
  );
  return { ...resolved, progress, profile, badges };
}

/** Does nothing unless `sessionId` is an open session. */
export function updateOpenSession(
  data: AppData,
  sessionId: string,
  nowMs: number,
  transition: SessionTransition,
): AppData {
  const previous = data.openSessions.find(({ id }) => id === sessionId);
  if (!previous) return data;
  const time = { nowMs, today: data.today, nextSequence: data.progress.nextSequence };
  const session = transition(previous, time);
  if (session === previous) return data;

  const openSessions = data.openSessions
    .map((openSession) => (openSession === previous ? session : openSession))
    .filter(({ state }) => state === 'inProgress');
  if (session.state !== 'inProgress' && !hasAnswers(session)) {
    const history = removeSession(data.history, sessionId);
    const discardedSessions = [...data.discardedSessions, session];
    return { ...data, openSessions, history, discardedSessions };
  }
  const history = replaceSession(data.history, session);
  const unseenResultIds = session.isResultUnseen
    ? [...data.unseenResultIds, sessionId]
    : data.unseenResultIds;
  return recordResults(
    { ...data, openSessions, history, unseenResultIds },
    previous,
    session,
    nowMs,
  );
}

/** Applies `transition` to every open session. */
export function updateOpenSessions(
  data: AppData,
  nowMs: number,
  transition: SessionTransition,
): AppData {
  return data.openSessions.reduce(
    (current, { id }) => updateOpenSession(current, id, nowMs, transition),
    data,
  );
}

/** Sets `timeZone` and `today`, follows a clock that was set back, and ends overdue sessions. */
export function advanceClock(
  data: AppData,
  { nowMs, timeZone, utcOffsetMs, rollbackMs }: ClockReading,
): AppData {
  const today = getWallClockDate(nowMs + utcOffsetMs, data.profile.dayStartHour);
  const isUnchanged = today === data.today && timeZone === data.timeZone;
  const current = isUnchanged ? data : { ...data, today, timeZone };
  return updateOpenSessions(current, nowMs, (session, time) =>
    enforceDeadline(followClockRollback(session, nowMs, rollbackMs), time),
  );
}
