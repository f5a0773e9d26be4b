import { createStore } from 'zustand/vanilla';

import { checkpointSession } from '@/quiz/clockRollback';
import { readSnapshot } from '@/storage/readSnapshot';
import type { SavedData, SaveStatus } from '@/storage/savedData';
import { createStorageWriter } from '@/storage/storageWriter';
import { createWriteQueue, type WriteQueue } from '@/storage/writeQueue';

import { createInitialData, rebuildData, type DataUpdate } from './appData';
import type { AppDependencies } from './appDependencies';
import type { AppStore, AppStoreState } from './appStoreState';
import { createBackupActions, recoverData } from './backupActions';
import { createClockReader } from './clockReader';
import { createHistoryActions } from './historyActions';
import { createProfileActions } from './profileActions';
import { createSessionActions } from './sessionActions';
import { advanceClock, updateOpenSessions } from './sessionUpdates';

export function createAppStore(dependencies: AppDependencies): AppStore {
  const { storage, files, questionSource } = dependencies;
  const { takeReading, getNowMs, invalidateZone } = createClockReader(dependencies.clock);

  return createStore<AppStoreState>((set, get) => {
    let loadPromise: Promise<void> | undefined;
    /** Undefined until loaded, and for the whole launch if storage is not writable. */
    let writeQueue: WriteQueue | undefined;

    function commitUpdate(update: DataUpdate): void {
      if (!get().isLoaded) return;
      const reading = takeReading();
      const data = update(advanceClock(get(), reading), reading.nowMs);
      if (data === get()) return;
      set(data);
      void writeQueue?.flush();
    }

    function refreshClock(): void {
      commitUpdate((data) => data);
    }

    function refreshTimeZone(): void {
      invalidateZone();
      refreshClock();
    }

    function setSaveStatus(saveStatus: SaveStatus): void {
      if (saveStatus !== get().saveStatus) set({ saveStatus });
    }

    function applyReplacement(savedData: SavedData): void {
      const data = advanceClock(rebuildData(get(), savedData), takeReading());
      set({ ...data, recoveryBackup: null, hasSalvageNotice: false });
    }

    async function loadSnapshot(): Promise<void> {
      const snapshot = await readSnapshot(storage);
      const { isWritable, damagedKeys } = snapshot;
      const { data, recoveryBackup } = await recoverData(snapshot, files);
      set({
        ...advanceClock(rebuildData(get(), data), takeReading()),
        isLoaded: true,
        saveStatus: isWritable ? 'ok' : 'notSaving',
        hasSalvageNotice: damagedKeys.size > 0,
        recoveryBackup,
      });
      if (!isWritable) return;
      writeQueue = createWriteQueue(createStorageWriter(storage, snapshot), {
        getLatestData: get,
        onReplaced: applyReplacement,
        onStatus: setSaveStatus,
      });
      void writeQueue.flush();
    }

    async function flushWrites(): Promise<void> {
      commitUpdate((data, nowMs) =>
        updateOpenSessions(data, nowMs, (session) => checkpointSession(session, nowMs)),
      );
      await writeQueue?.flush();
    }

    async function replaceSavedData(data: SavedData): Promise<boolean> {
      return writeQueue?.replace(data) ?? false;
    }

    return {
      ...createInitialData(takeReading()),
      ...createSessionActions(commitUpdate, dependencies),
      ...createProfileActions(commitUpdate),
      ...createHistoryActions(commitUpdate),
      ...createBackupActions(get, replaceSavedData, dependencies),
      loadState: () => (loadPromise ??= loadSnapshot()),
      flushWrites,
      declineRecovery: () => set({ recoveryBackup: null }),
      dismissSalvageNotice: () => set({ hasSalvageNotice: false }),
      refreshClock,
      refreshTimeZone,
      getNowMs,
      createSeed: questionSource.createSeed,
    };
  });
}
