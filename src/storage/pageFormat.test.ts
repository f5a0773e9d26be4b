import * as v from 'valibot';

import { encodePage, pageSchema } from './pageFormat';

const START_MS = 1_800_000_000_000;

// prettier-ignore
const SAVED_PAGE = [
  ['mock-id', 4, 3, START_MS, 900_000, '2027-01-15', 10, 40, { deadlineAtMs: START_MS + 900_000 },
    [[0, 900_000, 8000, 12, 4294967295, 10, 13, 2], [1, 900_000, 0, 0, 0, 10, -1, 1]]],
  ['rate-id', 2, 2, START_MS, 7000, null, 6, 42, { rateMethod: 'sixSecond' },
    [[0, 5000, 4000, 3, 77, 6, 90, 1, 1]]],
  ['abg-id', 3, 2, START_MS, 30_000, null, 6, 43, {},
    [[0, 20_000, 19_000, 7.3, 55, 24, 70, 0, 0, 0, 0, 2, 1, 5]]],
];

const page = v.parse(pageSchema, SAVED_PAGE);
const [mockSession, rateSession, abgSession] = page;

test('decodes a session row', () => {
  expect(mockSession).toMatchObject({
    id: 'mock-id',
    mode: 'mock',
    state: 'timedOut',
    endedAtMs: START_MS + 900_000,
    studyDay: '2027-01-15',
    stripDurationS: 10,
  });
});

test('decodes strip rows', () => {
  expect(mockSession.attempts).toMatchObject([
    {
      sequence: 40,
      rhythmId: 'mobitzI',
      seed: 2 ** 32 - 1,
      chosen: 'mobitzII',
      missState: 'resolved',
    },
    { sequence: 41, rhythmId: 'normalSinus', chosen: null, isCorrect: false, missState: 'open' },
  ]);
});

test('decodes a rate row', () => {
  expect(rateSession.attempts).toEqual([
    {
      kind: 'rate',
      sequence: 42,
      createdAtMs: START_MS + 5000,
      answeredMs: 4000,
      rhythmId: 'atrialFibrillation',
      seed: 77,
      durationS: 6,
      enteredBpm: 90,
      isCorrect: true,
      method: 'sixSecond',
    },
  ]);
});

test('decodes an ABG row', () => {
  expect(abgSession.attempts).toMatchObject([
    {
      abgCase: { pH: 7.3, paco2: 55, hco3: 24, pao2: 70, primary: 'respiratoryAcidosis' },
      stepChoices: [0, 2, 1, 5],
      isCorrect: false,
    },
  ]);
});

test('encodes a page to the rows that it was decoded from', () => {
  expect(JSON.stringify(encodePage(page))).toBe(JSON.stringify(SAVED_PAGE));
});
