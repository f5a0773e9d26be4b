import type { DayStartHour } from '@/calendar/localDate';

import { formatDayStart } from './dateText';

export const SUMMARY_TEXT = {
  titles: {
    inProgress: 'In progress',
    completed: 'Your results',
    timedOut: 'Time is up',
    abandoned: 'Ended early',
  },
  perfectTitle: 'All correct',
  correct: 'Correct',
  attempted: 'Attempted',
  score: 'Score',
  best: 'Best',
  newBest: 'New best',
  averageTime: 'Average time',
  answers: 'Your answers',
  previousAnswer: 'Previous answer',
  nextAnswer: 'Next answer',
  done: 'Done',
  playAgain: 'Go again',
  practice: 'Practise these',
  dailyDoneTitle: 'Come back tomorrow',
  formatDailyDone: (dayStartHour: DayStartHour): string =>
    `Today’s five are done. A new set arrives at ${formatDayStart(dayStartHour)}.`,
  noAnswersTitle: 'No answers',
  noAnswersMessage: 'This round was not saved. Go again when you are ready.',
  stillWeak: 'Still weak',
  weakRule: 'A rhythm recovers at 70%.',
  recovered: {
    heading: 'Your weak rhythms have recovered',
    body: 'Each is back to at least 70% over its last ten strips.',
  },
  pathComplete: 'This stage is complete, and so is your path. Well done.',
  stageComplete: 'This stage is complete.',
  formatUnmastered: (rhythmNames: readonly string[]): string =>
    `Still to master: ${rhythmNames.join(', ')}.`,
  formatAnswerTitle: (answerNumber: number): string => `Answer ${answerNumber}`,
} as const;
