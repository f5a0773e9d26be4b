import type { LocalDate } from '@/calendar/localDate';
import type { ExamSitting } from '@/progress/examStats';
import type { ExamId } from '@/quiz/exams';

import { formatDayAndMonth } from './dateText';
import { getExamTitle } from './modeText';

export interface DatedValue {
  readonly date: LocalDate;
  readonly valueText: string;
}

function formatDatedValues(values: readonly DatedValue[], today: LocalDate): string[] {
  return values.map(
    ({ date, valueText }) =>
      `${valueText} ${date === today ? 'today' : `on ${formatDayAndMonth(date)}`}`,
  );
}

function formatOutcome({ percent, passPercent, isPassed }: ExamSitting): string {
  if (isPassed) return 'passed';
  return percent < passPercent
    ? `under the ${passPercent}% pass mark`
    : 'not passed: a lethal miss';
}

export const TREND_TEXT = {
  choice: 'Plot',
  names: { accuracy: 'Accuracy', time: 'Answer time', exams: 'Exams' },
  accuracyTitle: 'Accuracy by study day',
  timeTitle: 'Time per strip by study day',
  noExams: 'Sit a Mock Exam, and its score will appear here against the pass mark.',
  formatExamTitle: (examId: ExamId): string => `${getExamTitle(examId)} scores`,
  formatPassMark: (passPercents: readonly number[]): string =>
    new Set(passPercents).size === 1 ? `Pass mark ${passPercents[0]}%` : 'Pass mark of each',
  formatPercent: (percent: number): string => `${percent}%`,
  formatTimeTick: (durationMs: number): string => `${durationMs / 1000} s`,
  formatSitting: (sitting: ExamSitting): string =>
    `${sitting.percent}% (${formatOutcome(sitting)})`,
  formatAxisDate: (date: LocalDate, today: LocalDate): string =>
    date === today ? 'Today' : formatDayAndMonth(date),
  formatSummary: (endValues: readonly DatedValue[], today: LocalDate): string =>
    `${endValues.length > 1 ? 'From ' : ''}${formatDatedValues(endValues, today).join(' to ')}.`,
  formatDescription: (values: readonly DatedValue[], today: LocalDate): string =>
    formatDatedValues(values, today).join('; '),
} as const;
