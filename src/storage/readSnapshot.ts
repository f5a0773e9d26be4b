import { NO_BADGES } from '@/progress/badges';
import { DEFAULT_PROFILE } from '@/progress/profile';

import { readDocument, type ReadResult } from './document';
import type { KeyValueStorage } from './keyValueStorage';
import { decodePage, joinPages, type SavedPage } from './pageFormat';
import { decodeProfileDocument } from './profileDocument';
import { decodeBadges } from './profileFormat';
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
  /** The text of each malformed document, by key. */
  readonly malformedTexts: ReadonlyMap<string, string>;
  /** The keys to rewrite even if nothing changes: those malformed or in an older format. */
  readonly staleKeys: ReadonlySet<string>;
}

/** Failed reads do not count, or a storage that fails every read would be read for ever. */
function countPages(results: readonly ReadResult<SavedPage>[]): number {
  return results.findLastIndex(({ status }) => status !== 'absent' && status !== 'readFailed') + 1;
}

async function readPages(storage: KeyValueStorage): Promise<ReadResult<SavedPage>[]> {
  const results: ReadResult<SavedPage>[] = [];
  while (results.length < countPages(results) + END_GAP_PAGE_COUNT) {
    const reads = Array.from({ length: READ_BATCH_SIZE }, (_, offset) =>
      readDocument(storage, getPageKey(results.length + offset), decodePage),
    );
    results.push(...(await Promise.all(reads)));
  }
  return results;
}

/** Never rejects. */
export async function readSnapshot(storage: KeyValueStorage): Promise<StorageSnapshot> {
  const [profile, badges, pages] = await Promise.all([
    readDocument(storage, PROFILE_KEY, decodeProfileDocument),
    readDocument(storage, BADGES_KEY, decodeBadges),
    readPages(storage),
  ]);
  const results = [
    { key: PROFILE_KEY, ...profile },
    { key: BADGES_KEY, ...badges },
    ...pages.map((page, pageIndex) => ({ key: getPageKey(pageIndex), ...page })),
  ];
  const malformed = results.filter((result) => result.status === 'malformed');
  const outdated = results.filter(({ status }) => status === 'olderVersion');
  return {
    data: {
      profile: profile.value?.profile ?? DEFAULT_PROFILE,
      badges: badges.value ?? NO_BADGES,
      ...joinPages(pages.slice(0, countPages(pages)).map(({ value }) => value)),
    },
    isWritable: results.every(({ status }) => status !== 'readFailed' && status !== 'newerVersion'),
    isResetPending: profile.value?.isResetPending ?? false,
    malformedTexts: new Map(malformed.map(({ key, text }) => [key, text])),
    staleKeys: new Set([...malformed, ...outdated].map(({ key }) => key)),
  };
}
