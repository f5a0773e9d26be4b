import { createStore } from 'zustand/vanilla';

import { getLocalDate } from '@/calendar/localDate';
import { DEFAULT_PROFILE } from '@/progress/profile';
import { readSnapshot } from '@/storage/readSnapshot';
import type { SaveStatus } from '@/storage/savedData';
import { createStorageWriter } from '@/storage/storageWriter';
import { createWriteQueue, type WriteQueue } from '@/storage/writeQueue';

import { createEmptySavedData, createInitialData, rebuildData, type DataUpdate } from './appData';
import type { AppDependencies } from './appDependencies';
import type { AppStore, AppStoreState } from './appStoreState';
import { createHistoryActions } from './historyActions';
import { createProfileActions } from './profileActions';
import { createSessionActions } from './sessionActions';
import { advanceClock } from './sessionUpdates';

export function createAppStore(dependencies: AppDependencies): AppStore {
  const { storage, clock, questionSource } = dependencies;

  return createStore<AppStoreState>((set, get) => {
    let loadPromise: Promise<void> | undefined;
    /** Undefined until loaded, and for the whole launch if storage is not writable. */
    let writeQueue: WriteQueue | undefined;

    function commitUpdate(update: DataUpdate): void {
      if (!get().isLoaded) return;
      const nowMs = clock.getNowMs();
      const data = update(advanceClock(get(), nowMs), nowMs);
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
        ...advanceClock(rebuildData(get(), savedData), clock.getNowMs()),
        isLoaded: true,
        saveStatus: isWritable ? 'ok' : 'notSaving',
        hasSalvageNotice: snapshot.malformedTexts.size > 0 && !isResetPending,
      });
      void writeQueue?.flush();
    }

    function resetAll(): void {
      const { disclaimerAcceptedAtMs } = get().profile;
      const savedData = createEmptySavedData({ ...DEFAULT_PROFILE, disclaimerAcceptedAtMs });
      writeQueue?.requestReset();
      commitUpdate((data) => rebuildData(data, savedData));
    }

    return {
      ...createInitialData(getLocalDate(clock.getNowMs())),
      ...createSessionActions(commitUpdate, dependencies),
      ...createProfileActions(commitUpdate),
      ...createHistoryActions(commitUpdate),
      loadState: () => (loadPromise ??= loadSnapshot()),
      flushWrites: async () => writeQueue?.flush(),
      resetAll,
      dismissSalvageNotice: () => set({ hasSalvageNotice: false }),
      refreshClock: () => commitUpdate((data) => data),
      getNowMs: clock.getNowMs,
      createSeed: questionSource.createSeed,
    };
  });
}
