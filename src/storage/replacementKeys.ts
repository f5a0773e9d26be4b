import { writeDocument } from './document';
import type { KeyValueStorage } from './keyValueStorage';
import { encodePage } from './pageFormat';
import type { SavedData } from './savedData';
import {
  BADGES_KEY,
  getPageKey,
  getQuarantineKey,
  getStagedPageKey,
  PROFILE_KEY,
} from './storageKeys';

// Pages are written first to last and removed last to first, so a kill leaves no gap.

export async function writeStagedPages(storage: KeyValueStorage, data: SavedData): Promise<void> {
  for (const pageIndex of data.history.keys()) {
    await writeDocument(storage, getStagedPageKey(pageIndex), encodePage(data, pageIndex));
  }
}

export async function removeStagedPages(storage: KeyValueStorage): Promise<void> {
  let pageCount = 0;
  while ((await storage.getItem(getStagedPageKey(pageCount))) !== null) pageCount += 1;
  for (let pageIndex = pageCount - 1; pageIndex >= 0; pageIndex -= 1) {
    await storage.removeItem(getStagedPageKey(pageIndex));
  }
}

/** Removes everything but the Profile and the staged pages. */
export async function removeSupersededKeys(
  storage: KeyValueStorage,
  pageCount: number,
): Promise<void> {
  // Starts past the last page, in case a write that reported failure took effect.
  const pageKeys = Array.from({ length: pageCount + 1 }, (_, offset) =>
    getPageKey(pageCount - offset),
  );
  for (const key of [...pageKeys, BADGES_KEY]) {
    await storage.removeItem(getQuarantineKey(key));
    await storage.removeItem(key);
  }
  await storage.removeItem(getQuarantineKey(PROFILE_KEY));
}
