import { NO_BADGES } from '@/progress/badges';
import { DEFAULT_PROFILE } from '@/progress/profile';

import { readDocument, type ReadResult } from './document';
import type { KeyValueStorage } from './keyValueStorage';
import { decodePage, joinPages, type SavedPage } from './pageFormat';
import { decodeProfileDocument } from './profileDocument';
import { decodeBadges } from './profileFormat';
import type { SavedData } from './savedData';
import { BADGES_KEY, getPageKey, getStagedPageKey, PROFILE_KEY } from './storageKeys';

/** The saved page count can lag or be lost, so history ends where this many in a row are absent. */
const END_GAP_PAGE_COUNT = 32;

type PageResult = ReadResult<SavedPage>;

export interface StorageSnapshot {
  /** What could be read. Its profile is DEFAULT_PROFILE itself if none could be. */
  readonly data: SavedData;
  /** False if a read failed or found a newer format, so that a write could destroy data. */
  readonly isWritable: boolean;
  /** The keys of missing pages, and of documents that were wholly or partly malformed. */
  readonly damagedKeys: ReadonlySet<string>;
  /** How many superseded pages an unfinished reset or restore has left; null if there is none. */
  readonly supersededPageCount: number | null;
  /** The text of each malformed document, by key. */
  readonly malformedTexts: ReadonlyMap<string, string>;
  /** The keys to rewrite even if nothing changes: those damaged or in an older format. */
  readonly staleKeys: ReadonlySet<string>;
}

/** Failed reads do not count, or a storage that fails every read would be read for ever. */
function countPages(results: readonly PageResult[], savedPageCount: number): number {
  const lastIndex = results.findLastIndex(
    ({ status }) => status !== 'absent' && status !== 'readFailed',
  );
  return Math.max(lastIndex + 1, savedPageCount);
}

function readPages(
  storage: KeyValueStorage,
  pageCount: number,
  getKey: (index: number) => string,
): Promise<PageResult[]> {
  const keys = Array.from({ length: pageCount }, (_, index) => getKey(index));
  return Promise.all(keys.map((key) => readDocument(storage, key, decodePage)));
}

/** The results run on past the last page. */
async function scanHistory(
  storage: KeyValueStorage,
  savedPageCount: number,
): Promise<PageResult[]> {
  let results: PageResult[] = [];
  for (;;) {
    const startIndex = results.length;
    const unreadCount = countPages(results, savedPageCount) + END_GAP_PAGE_COUNT - startIndex;
    if (unreadCount === 0) return results;
    const getKey = (offset: number): string => getPageKey(startIndex + offset);
    results = results.concat(await readPages(storage, unreadCount, getKey));
  }
}

function isReadable({ status }: ReadResult<unknown>): boolean {
  return status !== 'readFailed' && status !== 'newerVersion';
}

/** Never rejects. */
export async function readSnapshot(storage: KeyValueStorage): Promise<StorageSnapshot> {
  const [profileResult, badgesResult] = await Promise.all([
    readDocument(storage, PROFILE_KEY, decodeProfileDocument),
    readDocument(storage, BADGES_KEY, decodeBadges),
  ]);
  const { profile = DEFAULT_PROFILE, pageCount = 0, replacement } = profileResult.value ?? {};
  const scanned = await scanHistory(storage, pageCount);
  const savedPages = scanned.slice(0, countPages(scanned, pageCount));
  const pages = replacement
    ? await readPages(storage, replacement.stagedPageCount, getStagedPageKey)
    : savedPages;

  const keyedPages = pages.map((page, pageIndex) => ({ key: getPageKey(pageIndex), ...page }));
  const results = [
    { key: PROFILE_KEY, ...profileResult },
    { key: BADGES_KEY, ...badgesResult },
    ...keyedPages,
  ];
  const missing = keyedPages.filter(({ status }) => status === 'absent');
  const malformed = results.filter((result) => result.status === 'malformed');
  const outdated = results.filter(({ status }) => status === 'olderVersion');
  return {
    data: {
      profile,
      badges: replacement?.badges ?? badgesResult.value ?? NO_BADGES,
      ...joinPages(pages.map(({ value }) => value)),
    },
    isWritable: results.every(isReadable) && scanned.every(isReadable),
    damagedKeys: new Set([...missing, ...malformed].map(({ key }) => key)),
    supersededPageCount: replacement ? savedPages.length : null,
    malformedTexts: new Map(malformed.map(({ key, text }) => [key, text])),
    staleKeys: new Set([...missing, ...malformed, ...outdated].map(({ key }) => key)),
  };
}
