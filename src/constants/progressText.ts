import type { TimeZone } from '@/calendar/wallClock';
import { getPercent, getScore, type Score } from '@/quiz/score';
import type { Session, SessionState } from '@/quiz/session';

import { formatDate, formatDateTime } from './dateText';
import { getSessionTitle } from './modeText';

const STATE_SUFFIXES: Readonly<Record<SessionState, string>> = {
  inProgress: ', unfinished',
  completed: '',
  abandoned: ', left early',
  timedOut: '',
};

export const PROGRESS_TEXT = {
  title: 'Your progress',
  accuracy: 'Accuracy',
  bestStreak: 'Best streak',
  studyStreak: 'Day streak',
  drillPair: 'Drill the pair',
  weak: 'Weak',
  weakRule:
    'A rhythm is weak when you have tried it at least 5 times and got under 70% of the last 10 right.',
  notTried: 'Not tried',
  rhythmHint: 'Opens this rhythm in Learn',
  badges: 'Badges',
  history: 'History',
  startQuiz: 'Start quiz',
  empty: {
    title: 'No attempts yet',
    message: 'Answer a few strips and your accuracy, streaks and weak rhythms will appear here.',
  },
  deleteSession: { title: 'Delete this session?', confirmLabel: 'Delete session' },
  formatOverline: (stripCount: number): string =>
    `${stripCount.toLocaleString('en-GB')} ${stripCount === 1 ? 'strip' : 'strips'} read`,
  formatCount: (count: number, total: number): string => `${count} of ${total}`,
  formatAccuracy: (score: Score): string =>
    score.attemptCount === 0 ? '–' : `${getPercent(score)}%`,
  formatPair: (firstName: string, secondName: string): string => `${firstName} or ${secondName}`,
  formatConfusionCount: (count: number): string =>
    `You mixed these up ${count === 1 ? 'once' : `${count} times`}`,
  formatNewBadges: (badgeCount: number): string => (badgeCount === 1 ? 'New badge' : 'New badges'),
  formatEarned: (earnedAtMs: number, timeZone: TimeZone): string =>
    `Earned ${formatDate(earnedAtMs, timeZone)}`,
  formatLocked: (current: number, target: number): string => `Locked · ${current} of ${target}`,
  formatSessionDetail: ({ attempts, state, startedAtMs }: Session, timeZone: TimeZone): string => {
    const { correctCount, attemptCount } = getScore(attempts);
    return `${correctCount} of ${attemptCount} right${STATE_SUFFIXES[state]}\n${formatDateTime(startedAtMs, timeZone)}`;
  },
  formatDeleteLabel: (session: Session, timeZone: TimeZone): string =>
    `Delete ${describeSession(session, timeZone)}`,
  formatDeleteMessage: (session: Session, timeZone: TimeZone): string =>
    `The ${describeSession(session, timeZone)} will be removed with its answers and misses, and your stats worked out again. Badges and study days stay.`,
} as const;

function describeSession(session: Session, timeZone: TimeZone): string {
  return `${getSessionTitle(session)} session of ${formatDateTime(session.startedAtMs, timeZone)}`;
}
