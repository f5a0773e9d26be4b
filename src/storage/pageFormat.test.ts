import { createRateOptions } from '@/ecg/findings/rateOptions';
import { generateStrip } from '@/ecg/generateStrip';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { IDLE_PLAY_STATE } from '@/quiz/session';

import { decodePage, encodePage, joinPages } from './pageFormat';

const START_MS = new Date(2027, 0, 15, 12).getTime();

// prettier-ignore
const VERSION_1_PAGE = [
  ['mock-id', 4, 3, START_MS, 900_000, '2027-01-15', 10, 40, { deadlineAtMs: START_MS + 900_000 },
    [[0, 900_000, 8000, 12, 4294967295, 10, 13, 2], [1, 900_000, 0, 0, 0, 10, -1, 1]]],
  ['rate-id', 2, 2, START_MS, 7000, null, 6, 42, { rateMethod: 'sixSecond' },
    [[0, 5000, 4000, 3, 77, 6, 90, 1, 1]]],
  ['abg-id', 3, 2, START_MS, 86_400_000, null, 6, 43, {},
    [[0, 20_000, 19_000, 7.3, 55, 24, 70, 0, 0, 0, 0, 2, 1, 5],
     [1, 86_400_000, 9000, 7.3, 55, 24, 70, 1, 0, 0, 0, 2, 1, 0]]],
];

const LEVEL_CHOICES = { pH: 'low', paco2: 'high', hco3: 'normal' };

// prettier-ignore
const VERSION_2_PAGE = {
  configs: [
    [32767, 32767, 20, 900_000, 0, 10, {}],
    [32767, 32767, null, null, 0, 6, { rateMethod: 'sixSecond' }],
    [32767, 32767, 10, null, 0, 6, {}],
  ],
  sessions: [
    ['mock-id', 4, 3, START_MS, 900_000, '2027-01-15', 40, 0, { deadlineAtMs: START_MS + 900_000 },
      [[0, 900_000, 8000, 12, 4294967295, 10, 13, 1, 2], [0, 900_000, 0, 0, 0, 10, -1, 1, 1]]],
    ['rate-id', 2, 2, START_MS, 7000, '2027-01-15', 42, 1, {},
      [[1, 5000, 4000, 3, 77, 6, 1, 90]]],
    ['abg-id', 3, 2, START_MS, 86_400_000, '2027-01-15', 43, 2, {},
      [[2, 20_000, 19_000, 7.3, 55, 24, 70, 0, 0, [0, 4, 1, 6, 2, 5, 3, 12], 1],
       [2, 86_400_000, 9000, 7.3, 55, 24, 70, 0, 0, [0, 4, 1, 6, 2, 5, 3, 7], 0, 0, 1]]],
  ],
  streakBreaks: [],
};

describe.each([
  [1, VERSION_1_PAGE],
  [2, VERSION_2_PAGE],
])('a version %i page', (version, data) => {
  const page = decodePage(data, jest.fn(), version);
  const [mockSession, rateSession, abgSession] = page.sessions;

  test('decodes a session row', () => {
    expect(mockSession).toMatchObject({
      id: 'mock-id',
      mode: 'mock',
      state: 'timedOut',
      endedAtMs: START_MS + 900_000,
    });
  });

  test('decodes a config', () => {
    expect(mockSession.config).toEqual({
      questionPool: CORE_RHYTHM_IDS,
      answerPool: CORE_RHYTHM_IDS,
      questionLimit: 20,
      timeLimitMs: 900_000,
      level: 'textbook',
      durationS: 10,
    });
  });

  test('decodes strip rows', () => {
    expect(mockSession.attempts).toMatchObject([
      {
        sequence: 40,
        stripKey: { rhythmId: 'mobitzI', seed: 2 ** 32 - 1, durationS: 10, level: 'textbook' },
        chosen: 'mobitzII',
        missState: 'resolved',
      },
      {
        sequence: 41,
        stripKey: { rhythmId: 'normalSinus' },
        chosen: null,
        isCorrect: false,
        missState: 'open',
      },
    ]);
  });

  test('decodes a rate row', () => {
    expect(rateSession.attempts).toEqual([
      {
        kind: 'rate',
        sequence: 42,
        createdAtMs: START_MS + 5000,
        date: '2027-01-15',
        answeredMs: 4000,
        stripKey: { rhythmId: 'atrialFibrillation', seed: 77, durationS: 6, level: 'textbook' },
        enteredBpm: 90,
        isCorrect: true,
        missState: 'none',
        method: 'sixSecond',
      },
    ]);
  });

  test('decodes an ABG row', () => {
    expect(abgSession.attempts[0]).toMatchObject({
      abgCase: { pH: 7.3, paco2: 55, hco3: 24, pao2: 70, primary: 'respiratoryAcidosis' },
      stepChoices: { ...LEVEL_CHOICES, outcome: 'respiratoryAlkalosis/full' },
      isCorrect: false,
    });
  });

  test('gives each attempt its own date', () => {
    expect(abgSession.attempts.map(({ date }) => date)).toEqual(['2027-01-15', '2027-01-16']);
  });

  test('encodes to the version 2 rows', () => {
    expect(JSON.stringify(encodePage(joinPages([page]), 0))).toBe(JSON.stringify(VERSION_2_PAGE));
  });
});

// Version 1.0.0 gave these strips another rate, and so another index for the right option.
test.each([
  ['mobitzI', 87, 0],
  ['mobitzII', 585, 2],
])(
  'the open rate step of %s seed %i keeps its version 1 verdict',
  (rhythmId, seed, correctIndex) => {
    const question = { kind: 'strip', rhythmId, seed, durationS: 6 };
    const { correctId } = createRateOptions(generateStrip({ ...question, level: 'textbook' }));
    const correctIndexes = [0, 1, 2, 3].filter((optionIndex) => {
      const playState = {
        ...IDLE_PLAY_STATE,
        pendingQuestions: [question],
        stepChoices: [optionIndex],
      };
      const row = ['id', 0, 0, START_MS, null, null, 6, 0, { isStepByStep: true, playState }, []];
      return decodePage([row], jest.fn(), 1).sessions[0].stepChoices.rate === correctId;
    });
    expect(correctIndexes).toEqual([correctIndex]);
  },
);
