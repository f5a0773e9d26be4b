import type { LocalDate } from '@/calendar/localDate';

import { MODES } from './modes';
import { addFirstQuestions, type PickContext } from './pickQuestions';
import { IDLE_PLAY_STATE, type Draft, type Session } from './session';

type SessionSetup = Pick<Session, 'id' | 'mode' | 'config' | 'startedAtMs'>;

/** Returns null if `setup` leaves nothing to ask. */
export function createSession(
  setup: SessionSetup,
  today: LocalDate,
  context: PickContext,
): Session | null {
  const { picker, feedback } = MODES[setup.mode];
  const { timeLimitMs } = setup.config;
  const emptySession: Session = {
    ...setup,
    ...IDLE_PLAY_STATE,
    state: 'inProgress',
    endedAtMs: null,
    deadlineAtMs: timeLimitMs === null ? null : setup.startedAtMs + timeLimitMs,
    dailyDate: picker === 'daily' ? today : null,
    isResultUnseen: false,
    attempts: [],
    questionShownAtMs: setup.startedAtMs,
  };
  const session = addFirstQuestions(emptySession, context);
  if (session.pendingQuestions.length === 0) return null;
  if (feedback !== 'deferred') return session;
  const blankDraft: Draft = { answer: null, date: today, isFlagged: false, answeredMs: 0 };
  return { ...session, drafts: session.pendingQuestions.map(() => blankDraft) };
}
