import type { Score } from '@/quiz/score';

export const SUMMARY_TEXT = {
  titles: {
    inProgress: 'In progress',
    completed: 'Your results',
    timedOut: 'Time is up',
    abandoned: 'Stopped early',
  },
  perfectTitle: 'All correct',
  correct: 'Correct',
  attempted: 'Attempted',
  score: 'Score',
  best: 'Best',
  newBest: 'New best',
  averageTime: 'Average time',
  byGroup: 'By group',
  answers: 'Your answers',
  previousAnswer: 'Previous answer',
  nextAnswer: 'Next answer',
  done: 'Done',
  playAgain: 'Go again',
  lethalTitle: 'Life-threatening rhythms missed',
  lethalMessage: 'Hospital exams often fail a candidate for missing just one of these.',
  dailyDoneTitle: 'Come back tomorrow',
  dailyDoneMessage: 'Today’s five are done. A new set arrives at midnight.',
  noAnswersTitle: 'No answers',
  noAnswersMessage: 'This round was not saved. Go again when you are ready.',
  formatScore: ({ correctCount, attemptCount }: Score): string =>
    `${correctCount} of ${attemptCount}`,
  formatAnswerTitle: (answerNumber: number): string => `Answer ${answerNumber}`,
} as const;
