import type { LocalDate } from '@/calendar/localDate';
import type { LatestStreak } from '@/progress/studyStreak';

import { formatDay } from './dateText';
import { EXAM_PLAN_TEXT } from './examPlanText';
import { formatQuantity } from './formatQuantity';

function formatStreak({ dayCount, isLapsed }: LatestStreak): string {
  if (dayCount === 0) return 'No streak yet';
  return isLapsed ? `Last streak ${formatQuantity(dayCount, 'day')}` : `${dayCount}-day streak`;
}

export const PRACTICE_TEXT = {
  title: 'Read a strip',
  heroDetail: 'Ten new strips. Name each one.',
  heroResumeDetail: 'Pick up where you left off.',
  startQuiz: 'Start quiz',
  resumeQuiz: 'Resume quiz',
  dailyNotStarted: 'Today’s five',
  dailyDone: 'Done for today',
  monitorDetail: 'A live trace',
  rateDetail: 'Count boxes',
  intervalDetail: 'PR, QRS, QT',
  abgDetail: 'Ten gases',
  resume: 'Resume',
  unseenResult: 'See your results',
  beginner: { title: 'New to strips?', learn: 'Learn basics', drill: 'Drill rates' },
  formatNextStep: (stepName: string): string => `Next: ${stepName}`,
  /** The countdown takes the date's place, since a phone has no room for all three. */
  formatOverline: (today: LocalDate, streak: LatestStreak, examDaysLeft?: number): string =>
    `${examDaysLeft === undefined ? formatDay(today) : EXAM_PLAN_TEXT.formatCountdown(examDaysLeft)} · ${formatStreak(streak)}`,
  formatDoneCount: (doneCount: number, totalCount: number): string =>
    `${doneCount} of ${totalCount} done`,
  formatEnding: (sessionTitle: string, isTimedOut: boolean): string =>
    isTimedOut ? `${sessionTitle}: time ran out` : `${sessionTitle}: finished`,
  formatExamDetail: (lastPercent: number | undefined): string =>
    lastPercent === undefined ? 'Timed' : `Last ${lastPercent}%`,
  formatSpeedDetail: (bestCount: number): string =>
    bestCount > 0 ? `Best ${bestCount}` : '60 seconds',
  formatWeakDetail: (weakCount: number, hasMastery: boolean): string => {
    if (weakCount > 0) return `${weakCount} to work on`;
    return hasMastery ? 'None just now' : 'Practise first';
  },
  formatMissesDetail: (openCount: number, resolvedCount: number): string => {
    if (openCount > 0) return `${openCount} to retry`;
    return resolvedCount > 0 ? 'All resolved' : 'None yet';
  },
} as const;
