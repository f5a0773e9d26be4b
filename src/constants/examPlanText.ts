import type { LocalDate } from '@/calendar/localDate';
import { INTERVAL_NAMES, type IntervalId } from '@/ecg/intervals/beatIntervals';
import type { ExamPlan } from '@/progress/examPlan';
import { SOLID_ATTEMPT_COUNT } from '@/progress/examReadiness';
import type { RecentTally } from '@/progress/rhythmStats';

import { formatDay, formatExactDaysAhead } from './dateText';
import { EXAM_NAMES } from './examStartText';
import { formatQuantity } from './formatQuantity';
import { formatRecentScore, PROGRESS_TEXT } from './progressText';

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
  lethalMiss: `Lethal, and missed in your last ${SOLID_ATTEMPT_COUNT}`,
  gapGroups: {
    unmet: 'not tried',
    fewAttempts: `with under ${SOLID_ATTEMPT_COUNT} answers`,
    due: 'due for review',
  },
  undatedRow: { title: 'Your exam', detail: 'Add its date, and see what to work on' },
  basicsFirst: {
    heading: 'Basics comes first',
    body: 'If you already read strips, skip it in Learn and the plan starts today.',
  },
  intervalDrills: {
    heading: 'An Interval Drill a day',
    body: 'Until your PR, QRS and QT are solid.',
  },
  formatCountdown: (daysLeft: number): string => `Exam ${formatExactDaysAhead(daysLeft)}`,
  describeRow: ({ examId, daysLeft }: ExamPlan, gapCount: number) => ({
    title: `Your exam ${formatExactDaysAhead(daysLeft)}`,
    detail: `${EXAM_NAMES[examId]} · ${gapCount === 0 ? 'everything solid' : `${gapCount} not yet solid`}`,
  }),
  formatGapGroup: (rhythmCount: number, description: string): string =>
    `${formatQuantity(rhythmCount, 'rhythm')} ${description}`,
  describeIntervalGap: (intervalId: IntervalId, stat: RecentTally) => ({
    title: `Measuring the ${INTERVAL_NAMES[intervalId]}`,
    detail: stat.attemptCount === 0 ? PROGRESS_TEXT.notTried : formatRecentScore(stat),
  }),
  formatRule: (passPercent: number): string =>
    `Solid means at least ${SOLID_ATTEMPT_COUNT} answers, ${passPercent}% of the last 10 right, and not due for review. This describes your practice, and does not predict your result.`,
  describeNewRhythms: ({ unmetCount, newCountPerDay }: ExamPlan) =>
    unmetCount === 0
      ? { heading: 'Every rhythm met', body: 'Today’s review keeps them fresh.' }
      : {
          heading: `${formatQuantity(unmetCount, 'rhythm')} to meet`,
          body: `Practice will suggest about ${newCountPerDay} a day, after your review.`,
        },
  describeMocks: (mockDates: readonly LocalDate[]) => ({
    heading: formatQuantity(mockDates.length, 'Mock Exam'),
    body: mockDates.map(formatDay).join(', '),
  }),
} as const;
