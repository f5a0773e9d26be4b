import type { TimeZone } from '@/calendar/wallClock';
import type { SessionGroup } from '@/progress/history';
import { gradeExam } from '@/quiz/examResults';
import { MODES } from '@/quiz/modes';
import { getScore } from '@/quiz/score';
import type { Session, SessionState } from '@/quiz/session';
import { getExamRules } from '@/quiz/sessionConfig';

import { formatDateTime } from './dateText';
import { getSessionTitle } from './modeText';

interface DeletionWording {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
}

const STATE_SUFFIXES: Readonly<Record<SessionState, string>> = {
  inProgress: ', unfinished',
  completed: '',
  abandoned: ', ended early',
  timedOut: '',
};

function formatSuffix({ mode, state, attempts, config }: Session): string {
  if (MODES[mode].picker !== 'exam') return STATE_SUFFIXES[state];
  return gradeExam(attempts, getExamRules(config)).isPassed ? ', passed' : ', not passed';
}

function describeSessions(sessions: SessionGroup, timeZone: TimeZone): string {
  const [session] = sessions;
  const time = formatDateTime(session.startedAtMs, timeZone);
  return sessions.length > 1
    ? `${sessions.length} single retries up to ${time}`
    : `${getSessionTitle(session)} session of ${time}`;
}

export const HISTORY_ROW_TEXT = {
  retries: 'Single retries',
  empty: {
    title: 'No sessions yet',
    message: 'Each session will be listed here, so that you can reopen its answers.',
  },
  formatDetail: (sessions: SessionGroup, timeZone: TimeZone): string => {
    const [session] = sessions;
    const { correctCount, attemptCount } = getScore(sessions.flatMap(({ attempts }) => attempts));
    const suffix = sessions.length > 1 ? ', single retries' : formatSuffix(session);
    return `${correctCount} of ${attemptCount} right${suffix}\n${formatDateTime(session.startedAtMs, timeZone)}`;
  },
  formatDeleteLabel: (sessions: SessionGroup, timeZone: TimeZone): string =>
    `Delete ${describeSessions(sessions, timeZone)}`,
  describeDeletion: (sessions: SessionGroup, timeZone: TimeZone): DeletionWording => ({
    title: sessions.length > 1 ? 'Delete these retries?' : 'Delete this session?',
    message: `The ${describeSessions(sessions, timeZone)} will be removed${sessions.length > 1 ? '' : ' with its answers and misses'}. Badges and study days stay.`,
    confirmLabel: sessions.length > 1 ? 'Delete retries' : 'Delete session',
  }),
} as const;
