import type { Draft } from '@/quiz/session';

export const EXAM_TEXT = {
  previous: 'Previous question',
  next: 'Next',
  skip: 'Skip',
  finish: 'Finish',
  flag: 'Flag question',
  grid: 'All questions',
  submit: 'Submit exam',
  blankWarningTitle: 'Submit with blanks?',
  confirmTitle: 'Submit your answers?',
  confirmSubmit: 'Submit and mark',
  submitAnyway: 'Submit anyway',
  keepGoing: 'Keep going',
  formatSubmitWarning: (blankCount: number): string =>
    blankCount === 0
      ? 'Every question has an answer. You cannot change them once you submit.'
      : `${blankCount} ${blankCount === 1 ? 'question has' : 'questions have'} no answer, and will be marked wrong.`,
  formatGridSummary: (answeredCount: number, questionCount: number, flagCount: number): string =>
    `${answeredCount} of ${questionCount} answered · ${flagCount} flagged`,
  formatGridCell: (questionNumber: number, { answer, isFlagged }: Draft): string =>
    `Question ${questionNumber}, ${answer === null ? 'blank' : 'answered'}${isFlagged ? ', flagged' : ''}`,
} as const;
