import { readSnapshot } from '@/storage/readSnapshot';
import { createMemoryStorage } from '@test/standIns/memoryStorage';

// Version 1.1.0's web build saved these keys. Never regenerate them: add a fixture for a new format.
import decodedFixture from './fixtures/history-v2.decoded.json';
import savedFixture from './fixtures/history-v2.saved.json';

function readFixture() {
  return readSnapshot(createMemoryStorage(new Map(Object.entries(savedFixture.items))));
}

describe('a history saved by version 1.1.0', () => {
  test('loads with nothing set aside', async () => {
    expect(await readFixture()).toMatchObject({ isWritable: true, damagedKeys: new Set() });
  });

  test('keeps every field that version 1.1.0 decoded', async () => {
    const { profile, badges, history } = (await readFixture()).data;

    expect({ profile, badges, sessions: history.flat() }).toMatchObject(decodedFixture);
  });
});
