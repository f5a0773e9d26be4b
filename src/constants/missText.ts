import type { TimeZone } from '@/calendar/wallClock';
import type { IntervalUnit } from '@/ecg/formatInterval';
import { MODES } from '@/quiz/modes';
import type { Attempt } from '@/quiz/question';

import { describeAttempt } from './attemptText';
import { formatDateTime } from './dateText';

export const MISS_TEXT = {
  delete: 'Delete',
  stateFilter: 'Misses to show',
  rhythmFilter: 'Filter by rhythm',
  allRhythms: 'All rhythms',
  states: { open: 'To retry', resolved: 'Resolved' },
  hints: { open: 'Asks this question again', resolved: 'Opens the explanation' },
  empty: {
    open: {
      title: 'Nothing to retry',
      message: 'Any question you get wrong waits here, so that you can try that very one again.',
    },
    resolved: {
      title: 'Nothing resolved yet',
      message: 'Retry a miss and get it right, and it moves here.',
    },
  },
  formatOverline: (openCount: number, resolvedCount: number): string =>
    `${openCount} to retry · ${resolvedCount} resolved`,
  formatRetryLabel: (missCount: number, isFiltered: boolean): string => {
    const { questionLimit } = MODES.review;
    const label = isFiltered ? `Retry the ${missCount} shown` : 'Retry all';
    return missCount > questionLimit ? `${label}, ${questionLimit} at a time` : label;
  },
  formatFilterOption: (name: string, missCount: number): string => `${name} (${missCount})`,
  formatDetail: (attempt: Attempt, timeZone: TimeZone, unit: IntervalUnit): string =>
    `${describeAttempt(attempt, unit).miss}\n${formatDateTime(attempt.createdAtMs, timeZone)}`,
  formatDeleteLabel: (attempt: Attempt, timeZone: TimeZone, unit: IntervalUnit): string =>
    `Delete ${describeAttempt(attempt, unit).subject} miss of ${formatDateTime(attempt.createdAtMs, timeZone)}`,
} as const;
