import { createStore, del, get, keys, promisifyRequest, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/storage/keyValueStorage';
import { KEY_PREFIX } from '@/storage/storageKeys';

const database = createStore('keyval-store', 'keyval');

function isAppKey(key: IDBValidKey): boolean {
  return String(key).startsWith(KEY_PREFIX);
}

/**
 * Version 1 saved to localStorage. One transaction copies every key, so any key in IndexedDB proves
 * that the copy is complete, and what a kill leaves in localStorage is never copied again.
 */
async function moveLocalStorage(): Promise<void> {
  const entries = Object.entries(localStorage).filter(([key]) => isAppKey(key));
  if (entries.length === 0) return;
  if (!(await keys(database)).some(isAppKey)) await setMany(entries, database);
  for (const [key] of entries) localStorage.removeItem(key);
}

let movePromise: Promise<void> | undefined;

/** IndexedDB, since a browser can hold localStorage's writes in memory for many seconds. */
export const deviceStorage: KeyValueStorage = {
  async getItem(key) {
    // The first read comes once this tab holds the lock, and before any write.
    await (movePromise ??= moveLocalStorage());
    return (await get<string>(key, database)) ?? null;
  },
  setItem: (key, value) =>
    database('readwrite', (objectStore) => {
      objectStore.put(value, key);
      // An automatic commit waits for the page to finish rendering, and is lost if it closes first.
      objectStore.transaction.commit();
      return promisifyRequest(objectStore.transaction);
    }),
  removeItem: (key) => del(key, database),
};
