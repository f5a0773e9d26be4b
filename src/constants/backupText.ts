import type { TimeZone } from '@/calendar/wallClock';
import { MAX_BACKUP_MEGABYTES } from '@/storage/backupFormat';

import { formatDateTime } from './dateText';

export const BACKUP_TEXT = {
  group: 'Your progress',
  save: { title: 'Save a backup', detail: 'History, badges and settings in one file.' },
  restore: { title: 'Restore from a backup', detail: 'From any phone or browser.' },
  reset: 'Reset all progress',
  resetDialog: {
    title: 'Reset all progress?',
    message:
      'Every session, miss, streak and badge will be deleted, and settings will return to their defaults. This cannot be undone.',
    confirmLabel: 'Reset everything',
  },
  restoreDialog: {
    title: 'Restore this backup?',
    message: 'It replaces the history, badges and settings that are here. This cannot be undone.',
    confirmLabel: 'Replace with backup',
  },
  comparison: {
    backup: 'Backup',
    current: 'Here now',
    answers: 'Answers',
    sessions: 'Sessions',
    studyDays: 'Study days',
    badges: 'Badges',
    salvaged: 'Part of this backup is damaged, and is left out of these numbers.',
    formatSavedAt: (savedAtMs: number, timeZone: TimeZone): string =>
      `Saved ${formatDateTime(savedAtMs, timeZone)}`,
    formatRowLabel: (name: string, backupCount: number, currentCount: number): string =>
      `${name}: ${backupCount} in the backup, ${currentCount} here now`,
  },
  recovery: {
    title: 'Get your progress back',
    message: 'Your saved progress is missing, but Marchout kept its own backup on this device.',
    restore: 'Restore my progress',
    decline: 'Start afresh',
    declineDialog: {
      title: 'Start afresh?',
      message: 'The backup will be replaced once you start practising.',
      confirmLabel: 'Start without it',
    },
  },
  restoring: 'Restoring…',
  successes: {
    saved: 'Your backup has been saved',
    restored: 'Your backup has been restored',
    reset: 'Your progress has been reset',
  },
  failures: {
    saveFailed: 'The backup could not be saved. Free some storage, or choose another folder.',
    readFailed:
      'That file could not be read. Choose a Marchout backup that is saved on this device.',
    empty: 'That file is empty. Copy or download the backup again.',
    foreign: 'That file is not a Marchout backup.',
    incomplete: 'That backup is cut off or damaged. Copy or download it again.',
    newerVersion: 'That backup is from a newer version of Marchout. Update the app to restore it.',
    tooLarge: `That file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be a Marchout backup.`,
    restoreFailed:
      'Nothing was restored, because storage is full or unavailable. Free some space or restart the app.',
    resetFailed:
      'Nothing was reset, because storage is full or unavailable. Free some space or restart the app.',
  },
} as const;
