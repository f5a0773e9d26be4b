import { CORE_RHYTHM_IDS, RHYTHM_IDS } from '@/ecg/rhythmIds';

import { resolveConfig } from './sessionConfig';

const SETTINGS = { offeredRhythmIds: ['mobitzI', 'svt'], stripLevel: 'ward', stripDurationS: 6 };

test.each(['rhythm', 'speed', 'weak', 'rate'])(
  "%s follows the learner's rhythms and level",
  (mode) => {
    expect(resolveConfig({ mode }, SETTINGS)).toMatchObject({
      questionPool: ['svt', 'mobitzI'],
      level: 'ward',
    });
  },
);

test.each(['daily', 'mock'])('%s keeps to the core rhythms on Textbook strips', (mode) => {
  expect(resolveConfig({ mode }, SETTINGS)).toMatchObject({
    questionPool: CORE_RHYTHM_IDS,
    level: 'textbook',
  });
});

test('a pool of core rhythms is answered from all fifteen', () => {
  expect(resolveConfig({ mode: 'rhythm' }, SETTINGS).answerPool).toEqual(CORE_RHYTHM_IDS);
});

test('an answer pool that lacks a rhythm of the question pool is replaced', () => {
  const options = { mode: 'rhythm', questionPool: ['pvc', 'pac'], answerPool: CORE_RHYTHM_IDS };
  expect(resolveConfig(options, SETTINGS).answerPool).toEqual(RHYTHM_IDS);
});

test('a resolved config resolves to itself under other settings', () => {
  const config = resolveConfig({ mode: 'rhythm', isStepByStep: true }, SETTINGS);
  const settings = {
    offeredRhythmIds: CORE_RHYTHM_IDS,
    stripLevel: 'textbook',
    stripDurationS: 10,
  };
  expect(resolveConfig({ mode: 'rhythm', ...config }, settings)).toEqual(config);
});
