import * as v from 'valibot';

import type { KeyValueStorage } from './keyValueStorage';
import type { ReportMalformed } from './salvage';
import { getQuarantineKey } from './storageKeys';

export const FORMAT_VERSION = 2;

// When a value shrinks to 1,024 characters or fewer, iOS deletes it before it writes the new one.
const MIN_DOCUMENT_LENGTH = 1025;

const envelopeSchema = v.object({ version: v.number(), data: v.optional(v.unknown()) });

export type ReadResult<Value> =
  | { readonly status: 'loaded' | 'olderVersion'; readonly value: Value }
  /** `value` is what could be salvaged from `text`. */
  | { readonly status: 'malformed'; readonly value?: Value; readonly text: string }
  | { readonly status: 'absent' | 'readFailed' | 'newerVersion'; readonly value?: undefined };

/** Throws if nothing can be salvaged from `data`. */
type Decode<Value> = (data: unknown, reportMalformed: ReportMalformed, version: number) => Value;

function parseDocument<Value>(text: string, decode: Decode<Value>): ReadResult<Value> {
  try {
    const { version, data } = v.parse(envelopeSchema, JSON.parse(text));
    if (version > FORMAT_VERSION) return { status: 'newerVersion' };
    let isMalformed = false;
    const value = decode(data, () => (isMalformed = true), version);
    if (isMalformed) return { status: 'malformed', value, text };
    return { status: version < FORMAT_VERSION ? 'olderVersion' : 'loaded', value };
  } catch {
    return { status: 'malformed', text };
  }
}

/** Never retries: iOS answers the retry of a failed read with null, which would read as absent. */
export async function readDocument<Value>(
  storage: KeyValueStorage,
  key: string,
  decode: Decode<Value>,
): Promise<ReadResult<Value>> {
  try {
    const text = await storage.getItem(key);
    return text === null ? { status: 'absent' } : parseDocument(text, decode);
  } catch {
    return { status: 'readFailed' };
  }
}

export function writeDocument(storage: KeyValueStorage, key: string, data: unknown): Promise<void> {
  const text = JSON.stringify({ version: FORMAT_VERSION, data });
  return storage.setItem(key, text.padEnd(MIN_DOCUMENT_LENGTH));
}

/** Keeps the malformed `text` of `key`, after any that was kept before. */
export async function quarantineText(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  const quarantineKey = getQuarantineKey(key);
  const existingText = await storage.getItem(quarantineKey);
  if (existingText?.endsWith(text)) return;
  await storage.setItem(quarantineKey, existingText === null ? text : `${existingText}\n${text}`);
}
