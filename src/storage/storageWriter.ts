import { NO_BADGES } from '@/progress/badges';
import type { Profile } from '@/progress/profile';

import { quarantineText, writeDocument } from './document';
import type { KeyValueStorage } from './keyValueStorage';
import { encodePage } from './pageFormat';
import type { ProfileDocument } from './profileDocument';
import type { StorageSnapshot } from './readSnapshot';
import type { SavedData } from './savedData';
import { BADGES_KEY, getQuarantineKey, getPageKey, PROFILE_KEY } from './storageKeys';

/** Each method resolves to whether all of its writes succeeded. Calls must not overlap. */
export interface StorageWriter {
  /** Writes the documents of `data` that differ, by reference, from those last written. */
  readonly writeChanges: (data: SavedData) => Promise<boolean>;
  /** Removes every key but the Profile, which becomes `profile`. */
  readonly writeReset: (profile: Profile) => Promise<boolean>;
}

async function tryWrite(write: () => Promise<void>): Promise<boolean> {
  try {
    await write();
    return true;
  } catch {
    return false;
  }
}

export function createStorageWriter(
  storage: KeyValueStorage,
  snapshot: StorageSnapshot,
): StorageWriter {
  const saved = { ...snapshot.data, history: [...snapshot.data.history] };
  const malformedTexts = new Map(snapshot.malformedTexts);
  const staleKeys = new Set(snapshot.staleKeys);

  async function writeKey(key: string, data: unknown): Promise<void> {
    const malformedText = malformedTexts.get(key);
    if (malformedText !== undefined) await quarantineText(storage, key, malformedText);
    malformedTexts.delete(key);
    await writeDocument(storage, key, data);
    staleKeys.delete(key);
  }

  async function writeProfile(document: ProfileDocument): Promise<void> {
    await writeKey(PROFILE_KEY, document);
    saved.profile = document.profile;
  }

  /** A failure does not stop later pages, since a deletion there may be what frees the space. */
  async function writePages(data: SavedData): Promise<boolean> {
    let isComplete = true;
    for (const [pageIndex, page] of data.history.entries()) {
      const key = getPageKey(pageIndex);
      if (page === saved.history[pageIndex] && !staleKeys.has(key)) continue;
      // A gap before a new page could hide it from the next launch.
      if (pageIndex > saved.history.length) return false;
      const isWritten = await tryWrite(() => writeKey(key, encodePage(data, pageIndex)));
      if (isWritten) saved.history[pageIndex] = page;
      else isComplete = false;
    }
    return isComplete;
  }

  async function writeChanges(data: SavedData): Promise<boolean> {
    const { profile, badges } = data;
    const arePagesWritten = await writePages(data);
    const areDocumentsWritten = await tryWrite(async () => {
      if (profile !== saved.profile || staleKeys.has(PROFILE_KEY))
        await writeProfile({ profile, isResetPending: false });
      if (badges !== saved.badges || staleKeys.has(BADGES_KEY)) await writeKey(BADGES_KEY, badges);
      saved.badges = badges;
    });
    return arePagesWritten && areDocumentsWritten;
  }

  async function clearStorage(profile: Profile): Promise<void> {
    malformedTexts.clear();
    staleKeys.clear();
    await writeProfile({ profile, isResetPending: true });
    // Starts past the last page written, in case a write that reported failure took effect.
    for (let pageIndex = saved.history.length; pageIndex >= 0; pageIndex -= 1) {
      await storage.removeItem(getQuarantineKey(getPageKey(pageIndex)));
      await storage.removeItem(getPageKey(pageIndex));
    }
    for (const key of [BADGES_KEY, getQuarantineKey(BADGES_KEY), getQuarantineKey(PROFILE_KEY)]) {
      await storage.removeItem(key);
    }
    saved.history = [];
    saved.badges = NO_BADGES;
    await writeProfile({ profile, isResetPending: false });
  }

  return { writeChanges, writeReset: (profile) => tryWrite(() => clearStorage(profile)) };
}
