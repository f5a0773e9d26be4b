import { NO_BADGES } from '@/progress/badges';

import { quarantineText, writeDocument } from './document';
import type { KeyValueStorage } from './keyValueStorage';
import { encodePage } from './pageFormat';
import type { ProfileDocument } from './profileDocument';
import type { StorageSnapshot } from './readSnapshot';
import { removeStagedPages, removeSupersededKeys, writeStagedPages } from './replacementKeys';
import type { SavedData } from './savedData';
import { BADGES_KEY, getPageKey, PROFILE_KEY } from './storageKeys';

/** Each method resolves to whether it succeeded. Calls must not overlap. */
export interface StorageWriter {
  /** Writes the documents of `data` that differ, by reference, from those last written. */
  readonly writeChanges: (data: SavedData) => Promise<boolean>;
  /** Makes `data` what a launch loads, in one atomic step. The next writeChanges moves it into place. */
  readonly commitReplacement: (data: SavedData) => Promise<boolean>;
}

export async function tryWrite(write: () => Promise<void> | void): Promise<boolean> {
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
  let { supersededPageCount } = snapshot;
  /** `live` while the saved Profile may refer to staged pages; `orphaned` while some may remain. */
  let staging: 'live' | 'orphaned' | 'empty' = supersededPageCount === null ? 'orphaned' : 'live';

  async function writeKey(key: string, data: unknown): Promise<void> {
    const malformedText = malformedTexts.get(key);
    if (malformedText !== undefined) await quarantineText(storage, key, malformedText);
    malformedTexts.delete(key);
    await writeDocument(storage, key, data);
    staleKeys.delete(key);
  }

  /** A failure does not stop later pages, since a deletion there may be what frees the space. */
  async function writePages(data: SavedData): Promise<boolean> {
    let isComplete = true;
    for (const [pageIndex, page] of data.history.entries()) {
      const isStale = staleKeys.size > 0 && staleKeys.has(getPageKey(pageIndex));
      if (page === saved.history[pageIndex] && !isStale) continue;
      // The next launch would take a gap before a new page for lost progress.
      if (pageIndex > saved.history.length) return false;
      if (pageIndex === saved.history.length) staleKeys.add(PROFILE_KEY);
      const isWritten = await tryWrite(() =>
        writeKey(getPageKey(pageIndex), encodePage(data, pageIndex)),
      );
      if (isWritten) saved.history[pageIndex] = page;
      else isComplete = false;
    }
    return isComplete;
  }

  async function writeBadges({ badges }: SavedData): Promise<void> {
    if (badges !== saved.badges || staleKeys.has(BADGES_KEY)) await writeKey(BADGES_KEY, badges);
    saved.badges = badges;
  }

  async function writeProfile({ profile }: SavedData): Promise<void> {
    if (profile === saved.profile && !staleKeys.has(PROFILE_KEY) && staging !== 'live') return;
    const document: ProfileDocument = {
      profile,
      pageCount: saved.history.length,
      replacement: null,
    };
    await writeKey(PROFILE_KEY, document);
    saved.profile = profile;
    if (staging === 'live') staging = 'orphaned';
  }

  async function removeSupersededData(): Promise<void> {
    if (supersededPageCount === null) return;
    await removeSupersededKeys(storage, supersededPageCount);
    saved.history = [];
    saved.badges = NO_BADGES;
    supersededPageCount = null;
  }

  async function removeOrphanedPages(): Promise<void> {
    if (staging !== 'orphaned') return;
    await removeStagedPages(storage);
    staging = 'empty';
  }

  async function writeChanges(data: SavedData): Promise<boolean> {
    await tryWrite(removeOrphanedPages);
    if (!(await tryWrite(removeSupersededData))) return false;
    const arePagesWritten = await writePages(data);
    const isContentWritten = (await tryWrite(() => writeBadges(data))) && arePagesWritten;
    // Writing the Profile releases the staged pages, so their copy must be whole.
    if (staging === 'live' && !isContentWritten) return false;
    const isProfileWritten = await tryWrite(() => writeProfile(data));
    await tryWrite(removeOrphanedPages);
    return isContentWritten && isProfileWritten;
  }

  async function commitReplacement(data: SavedData): Promise<boolean> {
    const { profile, badges, history } = data;
    if (staging === 'live' && history.length > 0) return false;
    if (staging === 'empty') staging = 'orphaned';
    if (!(await tryWrite(() => writeStagedPages(storage, data)))) return false;
    // A write that reports failure can still take effect.
    staging = 'live';
    const pageCount = supersededPageCount ?? saved.history.length;
    const replacement = { stagedPageCount: history.length, badges };
    const document: ProfileDocument = { profile, pageCount, replacement };
    if (!(await tryWrite(() => writeDocument(storage, PROFILE_KEY, document)))) return false;
    supersededPageCount = pageCount;
    malformedTexts.clear();
    staleKeys.clear();
    return true;
  }

  return { writeChanges, commitReplacement };
}
