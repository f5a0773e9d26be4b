import * as fc from 'fast-check';

import { createHistory } from '@test/standIns/createHistory';
import { createMemoryStorage } from '@test/standIns/memoryStorage';

import { decodeBackup, encodeBackup } from './backupFormat';
import { readSnapshot } from './readSnapshot';

const SAVED_AT_MS = Date.UTC(2027, 0, 7);

let data;
let text;
beforeAll(async () => {
  ({ data } = await readSnapshot(createMemoryStorage(await createHistory(300))));
  text = encodeBackup(data, SAVED_AT_MS);
});

const indentText = () => JSON.stringify(JSON.parse(text), null, 2);
const encodeUtf16 = () => Buffer.from(`\uFEFF${text}`, 'utf16le');

test.each([
  ['as saved', () => text],
  ['with a byte-order mark', () => `\uFEFF${text}`],
  ['with CRLF line ends', () => `${indentText()}\n`.replaceAll('\n', '\r\n')],
  ['with CR line ends', () => indentText().replaceAll('\n', '\r')],
  ['as little-endian UTF-16', () => encodeUtf16().toString()],
  ['as big-endian UTF-16', () => encodeUtf16().swap16().toString()],
])('a backup %s decodes whole', (_, createText) => {
  expect(decodeBackup(createText())).toEqual({ data, savedAtMs: SAVED_AT_MS, isSalvaged: false });
});

test('a backup cut off at any length is incomplete', () => {
  const property = fc.property(fc.integer({ min: 1, max: text.length - 1 }), (length) => {
    expect(decodeBackup(text.slice(0, length))).toBe('incomplete');
  });
  fc.assert(property, { seed: 1, examples: [[1], [10], [text.length - 1]] });
});

test.each([
  [' \n', 'empty'],
  ['name,score\nAda,10', 'foreign'],
  ['null', 'foreign'],
  ['{}', 'foreign'],
  ['{"type":"module","version":3}', 'foreign'],
  ['{"type":"marchout-backup","version":2}', 'incomplete'],
  ['{"type":"marchout-backup","version":3}', 'newerVersion'],
])('%j is %s', (fileText, expected) => {
  expect(decodeBackup(fileText)).toBe(expected);
});

test('a malformed session is left out and reported', () => {
  const json = JSON.parse(text);
  json.pages[0].sessions[0] = null;
  const backup = decodeBackup(JSON.stringify(json));
  expect(backup.isSalvaged).toBe(true);
  expect(backup.data.history.flat()).toEqual(data.history.flat().slice(1));
});
