import type { LocalDate } from '@/calendar/localDate';

import { formatDay } from './dateText';

export const PRACTICE_TEXT = {
  title: 'Read a strip',
  heroDetail: 'Ten new strips. Name each one.',
  heroResumeDetail: 'Pick up where you left off.',
  startQuiz: 'Start quiz',
  resumeQuiz: 'Resume quiz',
  chooseRhythms: 'Choose your rhythms',
  dailyNotStarted: 'Today’s five strips',
  dailyDone: 'Done for today',
  speedDetail: 'Beat the 60 s clock',
  rateDetail: 'Count the boxes',
  abgDetail: 'Four steps, ten cases',
  mockDetail: '20 strips in 15 minutes',
  resume: 'Resume',
  resumeTimed: 'Resume: the clock is running',
  weakDisabled: 'Practise more first',
  missesDisabled: 'No misses to review',
  beginner: {
    title: 'New to strips?',
    message: 'Start with the basics, then count some rates.',
    learn: 'Learn the basics',
    drill: 'Drill rates',
  },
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
  formatSpeedBest: (bestCount: number): string => `Best ${bestCount} in 60 s`,
  formatWeakCount: (weakCount: number): string => `${weakCount} to work on`,
  formatMissCount: (missCount: number): string => `${missCount} to retry`,
} as const;
