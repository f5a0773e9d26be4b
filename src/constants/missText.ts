import type { Attempt } from '@/quiz/question';

import { describeAttempt } from './attemptText';
import { formatDateTime } from './dateText';

export const MISS_TEXT = {
  retryAll: 'Retry all',
  delete: 'Delete',
  stateFilter: 'Misses to show',
  rhythmFilter: 'Filter by rhythm',
  allRhythms: 'All rhythms',
  states: { open: 'To retry', resolved: 'Resolved' },
  hints: { open: 'Redraws this strip for another try', resolved: 'Opens the explanation' },
  empty: {
    open: {
      title: 'Nothing to retry',
      message: 'Any strip you get wrong waits here, so that you can try that very strip again.',
    },
    resolved: {
      title: 'Nothing resolved yet',
      message: 'Retry a miss and name it correctly, and it moves here.',
    },
  },
  formatOverline: (openCount: number, resolvedCount: number): string =>
    `${openCount} to retry · ${resolvedCount} resolved`,
  formatRetryInBatches: (batchSize: number): string => `Retry all, ${batchSize} at a time`,
  formatFilterOption: (name: string, missCount: number): string => `${name} (${missCount})`,
  formatDetail: (attempt: Attempt): string =>
    `${describeAttempt(attempt).miss}\n${formatDateTime(attempt.createdAtMs)}`,
  formatDeleteLabel: (attempt: Attempt): string =>
    `Delete ${describeAttempt(attempt).subject} miss of ${formatDateTime(attempt.createdAtMs)}`,
} as const;
