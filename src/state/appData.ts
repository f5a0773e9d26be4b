import { getLocalDate } from '@/calendar/localDate';
import { NO_BADGES } from '@/progress/badges';
import { addEarnedDates, DEFAULT_PROFILE, type Profile } from '@/progress/profile';
import { EMPTY_PROGRESS } from '@/progress/progress';
import { replayProgress } from '@/progress/replay';
import type { SavedData } from '@/storage/savedData';

import type { AppData } from './appStoreState';
import type { ClockReading } from './clockReader';

/** Returns `data` itself to signal that nothing changed. */
export type DataUpdate = (data: AppData, nowMs: number) => AppData;

/** Brings the store up to the clock, applies `update` and queues a write of what changed. */
export type CommitUpdate = (update: DataUpdate) => void;

export function createEmptySavedData(profile: Profile): SavedData {
  return { profile, badges: NO_BADGES, history: [], streakBreaks: {} };
}

export function createInitialData({ nowMs, timeZone }: ClockReading): AppData {
  return {
    ...createEmptySavedData(DEFAULT_PROFILE),
    isLoaded: false,
    saveStatus: 'ok',
    hasSalvageNotice: false,
    recoveryBackup: null,
    timeZone,
    today: getLocalDate(nowMs, timeZone),
    progress: EMPTY_PROGRESS,
    replayCache: [],
    openSessions: [],
    unseenResultIds: [],
    discardedSessions: [],
  };
}

/** Recomputes everything that derives from `data.history`. */
export function replayHistory(data: AppData): AppData {
  const sessions = data.history.flat();
  return {
    ...data,
    ...replayProgress(sessions, Object.values(data.streakBreaks).flat(), data.replayCache),
    openSessions: sessions.filter(({ state }) => state === 'inProgress'),
    unseenResultIds: sessions.filter(({ isResultUnseen }) => isResultUnseen).map(({ id }) => id),
    discardedSessions: [],
  };
}

/** Replaces the saved part of `data`, and recomputes everything that derives from it. */
export function rebuildData(data: AppData, savedData: SavedData): AppData {
  const { history, streakBreaks, badges } = savedData;
  // A kill can come between the write of a session and the write of the dates that it earned.
  const profile = addEarnedDates(savedData.profile, history.flat());
  return replayHistory({ ...data, history, streakBreaks, badges, profile });
}
