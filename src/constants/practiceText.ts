import type { LocalDate } from '@/calendar/localDate';

import { formatDay } from './dateText';

export const PRACTICE_TEXT = {
  title: 'Read a strip',
  heroDetail: 'Ten new strips. Name each one.',
  heroResumeDetail: 'Pick up where you left off.',
  startQuiz: 'Start quiz',
  resumeQuiz: 'Resume quiz',
  dailyNotStarted: 'Today’s five',
  dailyDone: 'Done for today',
  rateDetail: 'Count boxes',
  intervalDetail: 'PR, QRS, QT',
  abgDetail: 'Ten gases',
  resume: 'Resume',
  unseenResult: 'See your results',
  beginner: { title: 'New to strips?', learn: 'Learn basics', drill: 'Drill rates' },
  nextModeDetails: {
    weak: 'Work on the rhythms you miss most',
    daily: 'Keep all fifteen fresh',
    review: 'Retry the strips you got wrong',
    mock: 'Test yourself against the clock',
  },
  formatNextStep: (stepName: string): string => `Next: ${stepName}`,
  formatOverline: (today: LocalDate, streakDays: number): string =>
    `${formatDay(today)} · ${streakDays === 0 ? 'No streak yet' : `${streakDays}-day streak`}`,
  formatDoneCount: (doneCount: number, totalCount: number): string =>
    `${doneCount} of ${totalCount} done`,
  formatEnding: (sessionTitle: string, isTimedOut: boolean): string =>
    isTimedOut ? `${sessionTitle}: time ran out` : `${sessionTitle}: finished`,
  formatExamDetail: (lastPercent: number | undefined): string =>
    lastPercent === undefined ? 'Timed' : `Last ${lastPercent}%`,
  formatSpeedDetail: (bestCount: number): string =>
    bestCount > 0 ? `Best ${bestCount}` : '60 seconds',
  formatWeakDetail: (weakCount: number): string =>
    weakCount > 0 ? `${weakCount} to work on` : 'Practise first',
  formatMissesDetail: (openCount: number, resolvedCount: number): string => {
    if (openCount > 0) return `${openCount} to retry`;
    return resolvedCount > 0 ? 'All resolved' : 'None yet';
  },
} as const;
