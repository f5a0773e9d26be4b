import { appendSession } from '@/progress/history';
import { listMissQuestions } from '@/progress/misses';
import { createSession } from '@/quiz/createSession';
import { supersedeSession } from '@/quiz/endSession';
import { MODES } from '@/quiz/modes';
import type { Session } from '@/quiz/session';
import { createUuid } from '@/random/uuid';

import type { QuestionSource } from './appDependencies';
import type { AppData, StartOptions } from './appStoreState';
import { createPickContext } from './pickContext';
import { selectOpenSession } from './selectors';
import { updateOpenSession } from './sessionUpdates';

interface OpenResult {
  readonly data: AppData;
  /** Null if there is nothing to ask. */
  readonly sessionId: string | null;
}

/** False for an earlier date's Daily Challenge, which today's replaces. */
function isResumable({ mode, dailyDate }: Session, { today }: AppData): boolean {
  return MODES[mode].isPersistent && (dailyDate === null || dailyDate === today);
}

/** Ends the open sessions that `session` replaces, and adds it. */
function addSession(data: AppData, session: Session): AppData {
  const remaining = data.openSessions
    .filter(({ mode }) => mode === session.mode || !MODES[mode].isPersistent)
    .reduce(
      (current, { id }) => updateOpenSession(current, id, session.startedAtMs, supersedeSession),
      data,
    );
  return {
    ...remaining,
    history: appendSession(remaining.history, session),
    openSessions: [...remaining.openSessions, session],
  };
}

export function openSession(
  data: AppData,
  { misses, ...options }: StartOptions,
  nowMs: number,
  questionSource: QuestionSource,
): OpenResult {
  const { history, profile, progress, today } = data;
  const existing = selectOpenSession(data, options.mode);
  if (existing && isResumable(existing, data)) return { data, sessionId: existing.id };
  const { picker } = MODES[options.mode];
  if (picker === 'daily' && profile.dailyDates.includes(today)) return { data, sessionId: null };

  const missQuestions = picker === 'misses' ? listMissQuestions(history, misses) : [];
  const context = createPickContext(questionSource, progress.rhythmStats, missQuestions);
  const id = createUuid(nowMs, questionSource.createSeed);
  const { stripDurationS } = profile;
  const session = createSession({ ...options, id, startedAtMs: nowMs, stripDurationS }, context);
  return session ? { data: addSession(data, session), sessionId: id } : { data, sessionId: null };
}
