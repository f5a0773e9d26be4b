import { findSession } from '@/progress/history';
import { listWeakRhythms } from '@/progress/rhythmStats';
import { listDueRhythms } from '@/progress/todaysReview';
import { MODES, type ModeId } from '@/quiz/modes';
import { hasInput, type Session } from '@/quiz/session';

import type { AppData } from './appStoreState';

type DailyStatus =
  | { readonly state: 'notStarted' }
  | { readonly state: 'inProgress'; readonly session: Session }
  /** `session` is undefined if it has been deleted. */
  | { readonly state: 'done'; readonly session: Session | undefined };

export function selectSession(data: AppData, sessionId: string): Session | undefined {
  return (
    data.discardedSessions.find(({ id }) => id === sessionId) ??
    findSession(data.history, sessionId)
  );
}

/** The latest session whose summary the learner has not opened. */
export function selectUnseenResult({ history, unseenResultIds }: AppData): Session | undefined {
  const sessionId = unseenResultIds.at(-1);
  return sessionId === undefined ? undefined : findSession(history, sessionId);
}

export function selectOpenSession(data: AppData, mode: ModeId): Session | undefined {
  return data.openSessions.find((session) => session.mode === mode);
}

/** The open session, if any, that a new one of `mode` would cut short. Today's Daily resumes. */
export function selectConflictingSession(data: AppData, mode: ModeId): Session | undefined {
  const session = selectOpenSession(data, mode);
  return session && hasInput(session) && session.dailyDate !== data.today ? session : undefined;
}

/** Whether "Go again" would have something to ask. */
export function selectIsRepeatable(data: AppData, { mode, config }: Session): boolean {
  const { picker, isRepeatable } = MODES[mode];
  if (picker === 'due') return listDueRhythms(data).length > 0;
  if (picker !== 'weak') return isRepeatable;
  return listWeakRhythms(data.progress.rhythmStats, config.questionPool).length > 0;
}

export function selectDailyStatus({ history, openSessions, profile, today }: AppData): DailyStatus {
  const isTodaysSet = ({ dailyDate, state }: Session): boolean =>
    dailyDate === today && state !== 'abandoned';
  if (profile.dailyDates.includes(today)) {
    const page = history.findLast((sessions) => sessions.some(isTodaysSet));
    return { state: 'done', session: page?.find(isTodaysSet) };
  }
  const session = openSessions.find(isTodaysSet);
  return session ? { state: 'inProgress', session } : { state: 'notStarted' };
}
