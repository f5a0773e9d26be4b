import { getLocalDate } from '@/calendar/localDate';

import { MODES } from './modes';
import { addFirstQuestions, type PickContext } from './pickQuestions';
import { IDLE_PLAY_STATE, type Draft, type Session, type SessionOptions } from './session';

const BLANK_DRAFT: Draft = { chosen: null, isFlagged: false, answeredMs: 0 };

type SessionSetup = SessionOptions & Pick<Session, 'id' | 'startedAtMs' | 'stripDurationS'>;

/** Returns null if `setup` leaves nothing to ask. */
export function createSession(setup: SessionSetup, context: PickContext): Session | null {
  const { picker, timeLimitMs, feedback } = MODES[setup.mode];
  const emptySession: Session = {
    ...setup,
    ...IDLE_PLAY_STATE,
    state: 'inProgress',
    endedAtMs: null,
    deadlineAtMs: timeLimitMs === null ? null : setup.startedAtMs + timeLimitMs,
    dailyDate: picker === 'daily' ? getLocalDate(setup.startedAtMs) : null,
    studyDay: null,
    attempts: [],
    questionShownAtMs: setup.startedAtMs,
  };
  const session = addFirstQuestions(emptySession, context);
  if (session.pendingQuestions.length === 0) return null;
  if (feedback !== 'deferred') return session;
  return { ...session, drafts: session.pendingQuestions.map(() => BLANK_DRAFT) };
}
