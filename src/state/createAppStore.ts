import { createStore } from 'zustand/vanilla';

import { DEFAULT_PROFILE } from '@/progress/profile';
import { checkpointSession } from '@/quiz/clockRollback';
import { readSnapshot } from '@/storage/readSnapshot';
import type { SaveStatus } from '@/storage/savedData';
import { createStorageWriter } from '@/storage/storageWriter';
import { createWriteQueue, type WriteQueue } from '@/storage/writeQueue';

import { createEmptySavedData, createInitialData, rebuildData, type DataUpdate } from './appData';
import type { AppDependencies } from './appDependencies';
import type { AppStore, AppStoreState } from './appStoreState';
import { createClockReader } from './clockReader';
import { createHistoryActions } from './historyActions';
import { createProfileActions } from './profileActions';
import { createSessionActions } from './sessionActions';
import { advanceClock, updateOpenSessions } from './sessionUpdates';

export function createAppStore(dependencies: AppDependencies): AppStore {
  const { storage, questionSource } = dependencies;
  const { takeReading, getNowMs } = createClockReader(dependencies.clock);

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

    function setSaveStatus(saveStatus: SaveStatus): void {
      if (saveStatus !== get().saveStatus) set({ saveStatus });
    }

    async function loadSnapshot(): Promise<void> {
      const snapshot = await readSnapshot(storage);
      const { data, isResetPending, isWritable } = snapshot;
      if (isWritable) {
        writeQueue = createWriteQueue(createStorageWriter(storage, snapshot), get, setSaveStatus);
      }
      if (isResetPending) writeQueue?.requestReset();
      const savedData = isResetPending ? createEmptySavedData(data.profile) : data;
      set({
        ...advanceClock(rebuildData(get(), savedData), takeReading()),
        isLoaded: true,
        saveStatus: isWritable ? 'ok' : 'notSaving',
        hasSalvageNotice: snapshot.malformedTexts.size > 0 && !isResetPending,
      });
      void writeQueue?.flush();
    }

    async function flushWrites(): Promise<void> {
      commitUpdate((data, nowMs) =>
        updateOpenSessions(data, nowMs, (session) => checkpointSession(session, nowMs)),
      );
      await writeQueue?.flush();
    }

    function resetAll(): void {
      const { disclaimerAcceptedAtMs } = get().profile;
      const savedData = createEmptySavedData({ ...DEFAULT_PROFILE, disclaimerAcceptedAtMs });
      writeQueue?.requestReset();
      commitUpdate((data) => rebuildData(data, savedData));
    }

    return {
      ...createInitialData(takeReading()),
      ...createSessionActions(commitUpdate, dependencies),
      ...createProfileActions(commitUpdate),
      ...createHistoryActions(commitUpdate),
      loadState: () => (loadPromise ??= loadSnapshot()),
      flushWrites,
      resetAll,
      dismissSalvageNotice: () => set({ hasSalvageNotice: false }),
      refreshClock: () => commitUpdate((data) => data),
      getNowMs,
      createSeed: questionSource.createSeed,
    };
  });
}
