import * as v from 'valibot';

import { FORMAT_VERSION } from './document';
import { rowSchema, timestampSchema } from './fieldSchemas';
import { decodePage, encodePage, joinPages } from './pageFormat';
import { decodeBadges, decodeProfile } from './profileFormat';
import { tryDecode } from './salvage';
import type { SavedData } from './savedData';

export const MAX_BACKUP_MEGABYTES = 50;

const BACKUP_TYPE = 'marchout-backup';
const BACKUP_PREFIX = `{"type":"${BACKUP_TYPE}"`;

/** How the byte-order mark of UTF-16 reads when it is decoded as UTF-8. */
const UTF16_MARK = '\uFFFD\uFFFD';

export interface Backup {
  readonly data: SavedData;
  readonly savedAtMs: number;
  /** Whether malformed parts of the file were left out of `data`. */
  readonly isSalvaged: boolean;
}

export type BackupFault = 'empty' | 'foreign' | 'incomplete' | 'newerVersion';

const headerSchema = v.object({ type: v.literal(BACKUP_TYPE), version: v.number() });

const contentSchema = v.object({
  savedAtMs: timestampSchema,
  profile: v.unknown(),
  badges: v.unknown(),
  pages: rowSchema,
});

export function encodeBackup(data: SavedData, savedAtMs: number): string {
  const { profile, badges, history } = data;
  const pages = history.map((_, pageIndex) => encodePage(data, pageIndex));
  return JSON.stringify({
    type: BACKUP_TYPE,
    version: FORMAT_VERSION,
    savedAtMs,
    profile,
    badges,
    pages,
  });
}

/** A backup is ASCII, so UTF-16 only adds zero bytes. `trim` also removes a UTF-8 byte-order mark. */
function normalizeText(text: string): string {
  const isUtf16 = text.startsWith(UTF16_MARK);
  return (isUtf16 ? text.slice(UTF16_MARK.length).replace(/\0/g, '') : text).trim();
}

function startsLikeBackup(text: string): boolean {
  return BACKUP_PREFIX.startsWith(text.replace(/\s/g, '').slice(0, BACKUP_PREFIX.length));
}

function decodeContent(json: unknown, version: number): Backup {
  const { savedAtMs, profile, badges, pages } = v.parse(contentSchema, json);
  let isSalvaged = false;
  const reportMalformed = (): void => {
    isSalvaged = true;
  };
  const savedPages = pages.map((page) =>
    tryDecode(() => decodePage(page, reportMalformed, version)),
  );
  if (savedPages.includes(null)) reportMalformed();
  const data = {
    profile: decodeProfile(profile, reportMalformed),
    badges: decodeBadges(badges, reportMalformed),
    ...joinPages(savedPages),
  };
  return { data, savedAtMs, isSalvaged };
}

export function decodeBackup(fileText: string): Backup | BackupFault {
  const text = normalizeText(fileText);
  if (text === '') return 'empty';
  const json: unknown = tryDecode(() => JSON.parse(text));
  if (!v.is(headerSchema, json)) return startsLikeBackup(text) ? 'incomplete' : 'foreign';
  if (json.version > FORMAT_VERSION) return 'newerVersion';
  return tryDecode(() => decodeContent(json, json.version)) ?? 'incomplete';
}
