export const PROFILE_KEY = 'marchout/profile';
export const BADGES_KEY = 'marchout/badges';

export function getPageKey(pageIndex: number): string {
  return `marchout/history/${pageIndex}`;
}

/** Where the text of a malformed document is kept before `key` is rewritten. */
export function getQuarantineKey(key: string): string {
  return `${key}.malformed`;
}
