import { CORE_RHYTHM_IDS, RHYTHM_IDS } from '@/ecg/rhythmIds';
import { getStripId, STRIP_LEVELS } from '@/ecg/strip';
import { createRandom } from '@/random/mulberry32';

import { pickIntervalDrill, pickIntervalQuestions } from './pickIntervalQuestions';
import { listRhythmIds } from './question';

const NEW_INSTALL = { questionPool: CORE_RHYTHM_IDS, durationS: 6, level: 'textbook' };

function pickDrill(overrides = {}, seed = 1) {
  return pickIntervalDrill(15, { ...NEW_INSTALL, ...overrides }, createRandom(seed));
}

function listExpectedMs(questions, intervalId) {
  return questions.filter((item) => item.intervalId === intervalId).map((item) => item.expectedMs);
}

function countBeats(questions) {
  return new Set(questions.map((item) => `${getStripId(item.stripKey)}/${item.beatIndex}`)).size;
}

test('a drill asks the PR, QRS and QT of five beats', () => {
  const questions = pickDrill();
  expect(questions.map(({ intervalId }) => intervalId)).toEqual(
    Array(5).fill(['pr', 'qrs', 'qt']).flat(),
  );
  expect(countBeats(questions)).toBe(5);
});

test.each([1, 2, 3])(
  'drill %d of a new install has short, long, wide and absent values',
  (seed) => {
    const questions = pickDrill({}, seed);
    const prsMs = listExpectedMs(questions, 'pr');
    expect(prsMs).toContain(null);
    expect(Math.min(...prsMs.filter(Boolean))).toBeLessThan(120);
    expect(Math.max(...prsMs)).toBeGreaterThan(200);
    expect(Math.max(...listExpectedMs(questions, 'qrs'))).toBeGreaterThanOrEqual(120);
  },
);

test('a drill keeps to the rhythms chosen', () => {
  const questionPool = ['normalSinus', 'mobitzI'];
  expect(new Set(listRhythmIds(pickDrill({ questionPool })))).toEqual(new Set(questionPool));
});

test('a drill keeps to the level chosen', () => {
  const levels = pickDrill({ level: 'ward' }).map(({ stripKey }) => stripKey.level);
  expect(levels).toEqual(Array(15).fill('ward'));
});

test.each(STRIP_LEVELS)('a pool of any one rhythm gives a %s question', (level) => {
  for (const rhythmId of RHYTHM_IDS) {
    const source = { ...NEW_INSTALL, level, questionPool: [rhythmId] };
    expect(pickIntervalDrill(3, source, createRandom(1))).toHaveLength(3);
  }
});

test('ten exam questions are on ten strips, and share out the intervals', () => {
  const source = { ...NEW_INSTALL, level: 'ward', questionPool: RHYTHM_IDS };
  const questions = pickIntervalQuestions(10, source, createRandom(1));
  expect(countBeats(questions)).toBe(10);
  expect(['pr', 'qrs', 'qt'].map((id) => listExpectedMs(questions, id).length)).toEqual([4, 3, 3]);
});
