export const KEY_PREFIX = 'marchout/';
export const PROFILE_KEY = `${KEY_PREFIX}profile`;
export const BADGES_KEY = `${KEY_PREFIX}badges`;

export function getPageKey(pageIndex: number): string {
  return `${KEY_PREFIX}history/${pageIndex}`;
}

/** Where a page of a backup is held until the restore is complete. */
export function getStagedPageKey(pageIndex: number): string {
  return `${KEY_PREFIX}staged/${pageIndex}`;
}

/** Where the text of a malformed document is kept before `key` is rewritten. */
export function getQuarantineKey(key: string): string {
  return `${key}.malformed`;
}
