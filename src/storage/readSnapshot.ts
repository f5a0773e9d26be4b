import { NO_BADGES } from '@/progress/badges';
import type { History, HistoryPage } from '@/progress/history';
import { DEFAULT_PROFILE } from '@/progress/profile';

import { readDocument, type ReadResult } from './document';
import type { KeyValueStorage } from './keyValueStorage';
import { decodePage } from './pageFormat';
import { decodeBadges, decodeProfileDocument } from './profileFormat';
import type { SavedData } from './savedData';
import { BADGES_KEY, getPageKey, PROFILE_KEY } from './storageKeys';

const READ_BATCH_SIZE = 32;

/** There is no index of pages: history ends where this many in a row are absent. */
const END_GAP_PAGE_COUNT = 3;

export interface StorageSnapshot {
  /** What could be read, including the remains of a pending reset. */
  readonly data: SavedData;
  /** False if a read failed or found a newer format, so that a write could destroy data. */
  readonly isWritable: boolean;
  readonly isResetPending: boolean;
  /** The text of a malformed Profile or Badges document, by key. */
  readonly malformedTexts: ReadonlyMap<string, string>;
}

/** Failed reads do not count, or a storage that fails every read would be read for ever. */
function countPages(results: readonly ReadResult<HistoryPage>[]): number {
  return results.findLastIndex(({ status }) => status !== 'absent' && status !== 'readFailed') + 1;
}

async function readPages(storage: KeyValueStorage): Promise<ReadResult<HistoryPage>[]> {
  const results: ReadResult<HistoryPage>[] = [];
  while (results.length < countPages(results) + END_GAP_PAGE_COUNT) {
    const reads = Array.from({ length: READ_BATCH_SIZE }, (_, offset) =>
      readDocument(storage, getPageKey(results.length + offset), decodePage),
    );
    results.push(...(await Promise.all(reads)));
  }
  return results;
}

/** A skipped page loads as empty. Only the last page takes new sessions, so it must be readable. */
function assembleHistory(results: readonly ReadResult<HistoryPage>[]): History {
  const pageResults = results.slice(0, countPages(results));
  const pages = pageResults.map((result) => (result.status === 'loaded' ? result.value : []));
  return pageResults.at(-1)?.status === 'malformed' ? [...pages, []] : pages;
}

/** Never rejects. */
export async function readSnapshot(storage: KeyValueStorage): Promise<StorageSnapshot> {
  const [profile, badges, pages] = await Promise.all([
    readDocument(storage, PROFILE_KEY, decodeProfileDocument),
    readDocument(storage, BADGES_KEY, decodeBadges),
    readPages(storage),
  ]);
  const malformedTexts = new Map<string, string>();
  if (profile.status === 'malformed') malformedTexts.set(PROFILE_KEY, profile.text);
  if (badges.status === 'malformed') malformedTexts.set(BADGES_KEY, badges.text);
  return {
    data: {
      profile: profile.status === 'loaded' ? profile.value.profile : DEFAULT_PROFILE,
      badges: badges.status === 'loaded' ? badges.value : NO_BADGES,
      history: assembleHistory(pages),
    },
    isWritable: [profile, badges, ...pages].every(
      ({ status }) => status !== 'readFailed' && status !== 'newerVersion',
    ),
    isResetPending: profile.status === 'loaded' && profile.value.isResetPending,
    malformedTexts,
  };
}
