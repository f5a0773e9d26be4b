import type { ExamGrade } from '@/quiz/examResults';

import { formatQuantity } from './formatQuantity';

function describeLethalMisses({ lethalScore }: ExamGrade): string {
  const missCount = lethalScore.attemptCount - lethalScore.correctCount;
  return missCount === 1 ? 'a lethal rhythm' : `${missCount} lethal rhythms`;
}

function describeGrade(grade: ExamGrade): string {
  const { isAtPassMark, breaksLethalRule, lethalScore } = grade;
  const hasLethalMiss = lethalScore.correctCount < lethalScore.attemptCount;
  if (!isAtPassMark) {
    const lethalClause = hasLethalMiss ? `, and you missed ${describeLethalMisses(grade)}` : '';
    return `Your score is under the pass mark${lethalClause}.`;
  }
  if (breaksLethalRule) return 'Your score is high enough, but every lethal rhythm must be right.';
  return hasLethalMiss
    ? `You reached the pass mark with the lethal rule off. You missed ${describeLethalMisses(grade)}, which fails many real exams.`
    : 'You reached the pass mark and recognised every lethal rhythm.';
}

export const EXAM_RESULT_TEXT = {
  passed: 'Passed',
  notPassed: 'Not passed',
  passMark: 'Pass mark',
  lethal: 'Lethal',
  missed: 'What you missed',
  flagged: 'What you flagged',
  correct: 'What you got right',
  byFamily: 'By family',
  timeUsed: 'Time used',
  learnUsed: {
    heading: 'Learn was used',
    body: 'You opened it during this exam. Most real exams are closed book.',
  },
  blank: {
    title: 'This exam was not saved',
    message: 'Every question was left blank, so it does not count towards your progress.',
  },
  describeGrade,
  formatTimeout: (blankCount: number): string =>
    `Time ran out with ${formatQuantity(blankCount, 'question')} blank.`,
  formatOverline: (title: string, questionCount: number): string =>
    `${title} · ${questionCount} questions`,
  formatTimeUsed: (usedClock: string, limitClock: string): string =>
    `${usedClock} of ${limitClock}`,
} as const;
