import { MS_PER_MINUTE } from '@/ecg/paperScale';
import type { ReviewPlan } from '@/progress/todaysReview';

import { formatDaysAhead } from './dateText';
import { formatQuantity } from './formatQuantity';

function formatMinutes(durationMs: number): string {
  return formatQuantity(Math.max(Math.round(durationMs / MS_PER_MINUTE), 1), 'minute');
}

function formatContents({ dueIds, totalDueCount, newIds }: ReviewPlan): string {
  if (dueIds.length === 0) return formatQuantity(newIds.length, 'new rhythm');
  if (newIds.length > 0) return `${dueIds.length} due, ${newIds.length} new`;
  if (dueIds.length < totalDueCount) return `${dueIds.length} of ${totalDueCount} due`;
  return `${formatQuantity(dueIds.length, 'rhythm')} due`;
}

/** `daysUntilReview` is null if no rhythm is scheduled. */
function appendNextReview(text: string, daysUntilReview: number | null): string {
  return daysUntilReview === null ? text : `${text} · review ${formatDaysAhead(daysUntilReview)}`;
}

export const DUE_REVIEW_TEXT = {
  formatPlan: (plan: ReviewPlan, durationMs: number): string =>
    `${formatContents(plan)} · about ${formatMinutes(durationMs)}`,
  formatStepDetail: (durationMs: number, daysUntilReview: number | null): string =>
    appendNextReview(`About ${formatMinutes(durationMs)}`, daysUntilReview),
  formatNothingDue: (daysUntilReview: number | null): string =>
    appendNextReview('Nothing due', daysUntilReview),
  formatNextReview: (daysUntilReview: number): string =>
    `Next review ${formatDaysAhead(daysUntilReview)}`,
  /** `daysUntilDue` is undefined for a rhythm outside the schedule. */
  formatDue: (daysUntilDue: number | undefined): string =>
    daysUntilDue === undefined ? 'Paused' : `Due ${formatDaysAhead(daysUntilDue)}`,
  formatDueCount: (dueCount: number): string =>
    `${formatQuantity(dueCount, 'rhythm')} due for review`,
  describeHero: (dueCount: number) => ({
    overline: 'Path complete',
    title: 'Time for a review',
    detail: `See whether ${dueCount === 1 ? 'the rhythm that is due has' : `the ${dueCount} that are due have`} stayed with you`,
    actionLabel: 'Start today’s review',
  }),
  formatLapseCount: (lapseCount: number): string => `${lapseCount} rhythms to firm up`,
  lapseHero: {
    overline: 'Path complete',
    title: 'Some have slipped',
    detail: 'Practise the rhythms that you missed when they last came up',
    actionLabel: 'Practise these',
  },
  formatRemainder: (dueCount: number): string =>
    dueCount === 0
      ? 'Nothing more is due today. The rhythms that you miss come back sooner.'
      : `${formatQuantity(dueCount, 'rhythm')} still due. Go again now, or leave that for another day.`,
} as const;
