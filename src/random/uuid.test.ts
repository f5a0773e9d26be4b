import { createRandom } from './mulberry32';
import { sampleSeed } from './sampling';
import { createUuid } from './uuid';

const UUID_V7_PATTERN = /^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;
const TIMESTAMP_MS = Date.UTC(2027, 0, 7);

test.each([0, 2 ** 32 - 1])('is a version 7 UUID when every random value is %i', (value) => {
  expect(createUuid(TIMESTAMP_MS, () => value)).toMatch(UUID_V7_PATTERN);
});

test('does not repeat within one millisecond', () => {
  const random = createRandom(1);
  const uuids = Array.from({ length: 10_000 }, () =>
    createUuid(TIMESTAMP_MS, () => sampleSeed(random)),
  );
  expect(new Set(uuids).size).toBe(uuids.length);
});
