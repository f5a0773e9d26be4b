import { getStagePools } from '@/progress/guidedPath';
import { appendSession } from '@/progress/history';
import { listMissQuestions } from '@/progress/misses';
import { planReview } from '@/progress/todaysReview';
import { createSession } from '@/quiz/createSession';
import { leaveSession } from '@/quiz/endSession';
import { MODES } from '@/quiz/modes';
import { listRhythmIds, type Question } from '@/quiz/question';
import type { Session } from '@/quiz/session';
import { resolveConfig, type SessionConfig } from '@/quiz/sessionConfig';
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

/** Ends the open session of the same mode, if there is one, and adds `session`. */
function addSession(data: AppData, session: Session): AppData {
  const previous = selectOpenSession(data, session.mode);
  const remaining = previous
    ? updateOpenSession(data, previous.id, session.startedAtMs, leaveSession)
    : data;
  return {
    ...remaining,
    history: appendSession(remaining.history, session),
    openSessions: [...remaining.openSessions, session],
  };
}

/** Ending an exam would discard its answers, and today's Daily Challenge cannot be drawn again. */
function mustResume({ drafts, dailyDate }: Session, { today }: AppData): boolean {
  return drafts.some(({ answer }) => answer !== null) || dailyDate === today;
}

/** A miss can be of a rhythm that the learner no longer has on offer. */
function getMissPool(questions: readonly Question[]): Partial<SessionConfig> {
  const questionPool = listRhythmIds(questions);
  return questionPool.length > 0 ? { questionPool } : {};
}

export function openSession(
  data: AppData,
  { misses, ...options }: StartOptions,
  nowMs: number,
  questionSource: QuestionSource,
): OpenResult {
  const { history, profile, progress, today } = data;
  const { mode } = options;
  const existing = selectOpenSession(data, mode);
  if (existing && mustResume(existing, data)) return { data, sessionId: existing.id };
  const { picker } = MODES[mode];
  if (picker === 'daily' && profile.dailyDates.includes(today)) return { data, sessionId: null };

  const missQuestions = picker === 'misses' ? listMissQuestions(history, misses) : [];
  const reviewPlan = picker === 'due' ? planReview(data) : undefined;
  const context = createPickContext(questionSource, progress, missQuestions, reviewPlan);
  const stagePools = options.stage && getStagePools(options.stage, data);
  const config = resolveConfig(
    { ...options, ...stagePools, ...getMissPool(missQuestions), ...reviewPlan?.config },
    profile,
  );
  const id = createUuid(nowMs, questionSource.createSeed);
  const session = createSession({ id, mode, config, startedAtMs: nowMs }, today, context);
  return session ? { data: addSession(data, session), sessionId: id } : { data, sessionId: null };
}
