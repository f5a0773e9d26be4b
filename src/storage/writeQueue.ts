import type { SavedData, SaveStatus } from './savedData';
import type { StorageWriter } from './storageWriter';

export interface WriteQueue {
  /** Saves the latest data after any write in flight. Never rejects. */
  readonly flush: () => Promise<void>;
  /** Makes the next flush clear storage first. Nothing else is written until that succeeds. */
  readonly requestReset: () => void;
}

export function createWriteQueue(
  writer: StorageWriter,
  getLatestData: () => SavedData,
  onStatus: (status: SaveStatus) => void,
): WriteQueue {
  let lastWrite = Promise.resolve();
  let isWriteQueued = false;
  let isResetRequested = false;

  async function writeLatestData(): Promise<boolean> {
    // Another reset can be requested while one is being written.
    while (isResetRequested) {
      isResetRequested = false;
      if (!(await writer.writeReset(getLatestData().profile))) {
        isResetRequested = true;
        return false;
      }
    }
    return writer.writeChanges(getLatestData());
  }

  function flush(): Promise<void> {
    if (isWriteQueued) return lastWrite;
    isWriteQueued = true;
    lastWrite = lastWrite.then(async () => {
      isWriteQueued = false;
      onStatus((await writeLatestData()) ? 'ok' : 'writeFailing');
    });
    return lastWrite;
  }

  function requestReset(): void {
    isResetRequested = true;
  }

  return { flush, requestReset };
}
