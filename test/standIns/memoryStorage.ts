import type { KeyValueStorage } from '@/storage/keyValueStorage';

interface StorageCall {
  readonly method: keyof KeyValueStorage;
  readonly key: string;
  readonly value?: string;
}

export interface MemoryStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
  /** Makes the next call throw, once. */
  failNextCall(): void;
  /** Makes every call that matches `predicate` throw, until stopFailing. */
  failWhen(predicate: (call: StorageCall) => boolean): void;
  stopFailing(): void;
}

export const isRead = ({ method }: StorageCall) => method === 'getItem';
export const isWrite = (call: StorageCall) => !isRead(call);

/** Reads and writes `items` itself, so a second storage over the same Map is a relaunch. */
export function createMemoryStorage(items = new Map<string, string>()): MemoryStorage {
  let isNextCallFailing = false;
  let shouldFail: ((call: StorageCall) => boolean) | undefined;

  function throwIfFailing(call: StorageCall) {
    const isFailing = isNextCallFailing || shouldFail?.(call);
    isNextCallFailing = false;
    if (isFailing) throw new Error(`${call.method} failed for key ${call.key}`);
  }

  return {
    items,
    async getItem(key) {
      throwIfFailing({ method: 'getItem', key });
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      throwIfFailing({ method: 'setItem', key, value });
      items.set(key, value);
    },
    async removeItem(key) {
      throwIfFailing({ method: 'removeItem', key });
      items.delete(key);
    },
    failNextCall() {
      isNextCallFailing = true;
    },
    failWhen(predicate) {
      shouldFail = predicate;
    },
    stopFailing() {
      shouldFail = undefined;
    },
  };
}
