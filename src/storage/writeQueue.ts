import type { SavedData, SaveStatus } from './savedData';
import type { StorageWriter } from './storageWriter';

/** Neither method rejects. */
export interface WriteQueue {
  /** Saves the latest data after any write in flight. */
  readonly flush: () => Promise<void>;
  /** Replaces everything saved with `data`. Resolves to false if that failed and nothing changed. */
  readonly replace: (data: SavedData) => Promise<boolean>;
}

interface WriteQueueOwner {
  readonly getLatestData: () => SavedData;
  /** Must make `data` the latest data before it returns. */
  readonly onReplaced: (data: SavedData) => void;
  readonly onStatus: (status: SaveStatus) => void;
}

export function createWriteQueue(
  writer: StorageWriter,
  { getLatestData, onReplaced, onStatus }: WriteQueueOwner,
): WriteQueue {
  let lastWrite = Promise.resolve();
  let isFlushLast = false;

  function flush(): Promise<void> {
    if (isFlushLast) return lastWrite;
    isFlushLast = true;
    lastWrite = lastWrite.then(async () => {
      isFlushLast = false;
      onStatus((await writer.writeChanges(getLatestData())) ? 'ok' : 'writeFailing');
    });
    return lastWrite;
  }

  async function replace(data: SavedData): Promise<boolean> {
    let isCommitted = false;
    isFlushLast = false;
    lastWrite = lastWrite.then(async () => {
      isCommitted = await writer.commitReplacement(data);
      if (isCommitted) onReplaced(data);
    });
    await flush();
    return isCommitted;
  }

  return { flush, replace };
}
