import * as v from 'valibot';

import type { KeyValueStorage } from './keyValueStorage';

const FORMAT_VERSION = 2;

// When a value shrinks to 1,024 characters or fewer, iOS deletes it before it writes the new one.
const MIN_DOCUMENT_LENGTH = 1025;

const envelopeSchema = v.object({ version: v.number(), data: v.optional(v.unknown()) });

export type ReadResult<Value> =
  | { readonly status: 'loaded'; readonly value: Value }
  | { readonly status: 'malformed'; readonly text: string }
  | { readonly status: 'absent' | 'readFailed' | 'newerVersion' };

/** Throws if `data` is malformed. */
type Decode<Value> = (data: unknown, version: number) => Value;

function parseDocument<Value>(text: string, decode: Decode<Value>): ReadResult<Value> {
  try {
    const { version, data } = v.parse(envelopeSchema, JSON.parse(text));
    if (version > FORMAT_VERSION) return { status: 'newerVersion' };
    return { status: 'loaded', value: decode(data, version) };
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
