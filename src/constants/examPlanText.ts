import type { LocalDate } from '@/calendar/localDate';
import { INTERVAL_NAMES, type IntervalId } from '@/ecg/intervals/beatIntervals';
import type { ExamPlan } from '@/progress/examPlan';
import { SOLID_ATTEMPT_COUNT, type GapReason } from '@/progress/examReadiness';
import type { RhythmStat } from '@/progress/rhythmStats';
import type { ExamId } from '@/quiz/exams';
import type { Score } from '@/quiz/score';

import { formatDayAndMonth, formatExactDaysAhead } from './dateText';
import { EXAM_NAMES } from './examStartText';
import { formatQuantity } from './formatQuantity';
import { formatRecentScore, PROGRESS_TEXT } from './progressText';

const GAP_FORMATTERS: Readonly<Record<GapReason, (stat: RhythmStat) => string>> = {
  lowAccuracy: formatRecentScore,
  lethalMiss: () => `Lethal, and missed in your last ${SOLID_ATTEMPT_COUNT}`,
  unmet: () => PROGRESS_TEXT.notTried,
  fewAttempts: ({ attemptCount }) => `Only ${formatQuantity(attemptCount, 'answer')} so far`,
  due: () => 'Due for review',
};

function formatCountdown(daysLeft: number): string {
  return `Exam ${formatExactDaysAhead(daysLeft)}`;
}

export const EXAM_PLAN_TEXT = {
  title: 'Your exam',
  noDate: 'No date set',
  examChoice: 'Kind of exam',
  date: 'Exam date',
  datePrompt: 'Add it for a day-by-day plan',
  removeDate: 'Remove the date',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  notSolid: 'Not yet solid',
  practice: 'Practise these',
  allSolid: 'Everything in this exam is solid. Keep up your reviews.',
  wardGap: 'This exam uses Ward strips',
  formatCountdown,
  formatRowTitle: (plan: ExamPlan | null): string =>
    plan ? formatCountdown(plan.daysLeft) : 'Your exam',
  formatRowDetail: (examId: ExamId, gapCount: number): string =>
    `${EXAM_NAMES[examId]} · ${gapCount === 0 ? 'every rhythm solid' : `${gapCount} not yet solid`}`,
  formatGap: (reason: GapReason, stat: RhythmStat): string => GAP_FORMATTERS[reason](stat),
  describeIntervalGap: (intervalId: IntervalId, { correctCount, attemptCount }: Score) => ({
    title: `Measuring the ${INTERVAL_NAMES[intervalId]}`,
    detail:
      attemptCount === 0 ? PROGRESS_TEXT.notTried : `${correctCount} of ${attemptCount} right`,
  }),
  formatRule: (passPercent: number): string =>
    `Solid means at least ${SOLID_ATTEMPT_COUNT} answers, ${passPercent}% of the last 10 right, and not due for review. This describes your practice, and does not predict your result.`,
  describeNewRhythms: ({ unmetCount, newCountPerDay }: ExamPlan) =>
    unmetCount === 0
      ? { heading: 'Every rhythm met', body: 'Today’s review keeps them fresh.' }
      : {
          heading: `${formatQuantity(unmetCount, 'rhythm')} to meet`,
          body: `Practice will suggest up to ${newCountPerDay} a day, after your review.`,
        },
  describeMocks: (mockDates: readonly LocalDate[]) => ({
    heading: formatQuantity(mockDates.length, 'Mock Exam'),
    body: mockDates.map(formatDayAndMonth).join(', '),
  }),
} as const;
