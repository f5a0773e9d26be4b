import * as v from 'valibot';

import type { KeyValueStorage } from './keyValueStorage';

const FORMAT_VERSION = 1;

// When a value shrinks to 1,024 characters or fewer, iOS deletes it before it writes the new one.
const MIN_DOCUMENT_LENGTH = 1025;

const envelopeSchema = v.object({ version: v.number(), data: v.optional(v.unknown()) });

export type ReadResult<Value> =
  | { readonly status: 'loaded'; readonly value: Value }
  | { readonly status: 'malformed'; readonly text: string }
  | { readonly status: 'absent' | 'readFailed' | 'newerVersion' };

function parseDocument<Value>(
  text: string,
  schema: v.GenericSchema<unknown, Value>,
): ReadResult<Value> {
  try {
    const { version, data } = v.parse(envelopeSchema, JSON.parse(text));
    if (version > FORMAT_VERSION) return { status: 'newerVersion' };
    return { status: 'loaded', value: v.parse(schema, data) };
  } catch {
    return { status: 'malformed', text };
  }
}

/** Never retries: iOS answers the retry of a failed read with null, which would read as absent. */
export async function readDocument<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<ReadResult<Value>> {
  try {
    const text = await storage.getItem(key);
    return text === null ? { status: 'absent' } : parseDocument(text, schema);
  } catch {
    return { status: 'readFailed' };
  }
}

export function writeDocument(storage: KeyValueStorage, key: string, data: unknown): Promise<void> {
  const text = JSON.stringify({ version: FORMAT_VERSION, data });
  return storage.setItem(key, text.padEnd(MIN_DOCUMENT_LENGTH));
}
