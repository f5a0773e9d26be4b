import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { RHYTHM_STAGE_IDS } from '@/quiz/stages';
import { addResult } from '@test/support/addResult';

import { listStages } from './guidedPath';
import { BASICS_TOPIC_IDS } from './lessons';
import { getNextStep } from './nextStep';
import { DEFAULT_PROFILE } from './profile';
import { EMPTY_PROGRESS } from './progress';

const TODAY = '2027-01-07';
const SINUS_IDS = ['normalSinus', 'sinusBradycardia', 'sinusTachycardia'];
const PRACTICED_RATES = { correctRateCounts: { largeBoxes: 5, sixSecond: 5 } };

function createRecord({ masteredIds = [], weakIds = [], progress = {}, profile = {} } = {}) {
  const rhythmStats = { ...EMPTY_PROGRESS.rhythmStats };
  for (const id of masteredIds)
    rhythmStats[id] = Array(5).fill(true).reduce(addResult, rhythmStats[id]);
  for (const id of weakIds)
    rhythmStats[id] = Array(5).fill(false).reduce(addResult, rhythmStats[id]);
  return {
    progress: { ...EMPTY_PROGRESS, rhythmStats, ...progress },
    profile: { ...DEFAULT_PROFILE, ...profile },
    today: TODAY,
  };
}

test('the path is Basics, then the rhythm stages', () => {
  const stageIds = listStages(createRecord()).map(({ id }) => id);
  expect(stageIds).toEqual(['basics', ...RHYTHM_STAGE_IDS]);
});

test('a stage counts its lessons read and rhythms mastered', () => {
  const record = createRecord({
    masteredIds: ['normalSinus'],
    profile: { lessonsRead: SINUS_IDS },
  });
  expect(listStages(record)[1]).toMatchObject({
    readCount: 3,
    masteredCount: 1,
    isComplete: false,
  });
});

test('a beginner starts with the first lesson', () => {
  expect(getNextStep(createRecord())).toEqual({ kind: 'lesson', lessonId: 'paper' });
});

test('the Basics lessons lead to the rate method that lacks practice', () => {
  const record = createRecord({
    profile: { lessonsRead: BASICS_TOPIC_IDS },
    progress: { correctRateCounts: { largeBoxes: 5, sixSecond: 4 } },
  });
  expect(getNextStep(record)).toEqual({ kind: 'rateDrill', rateMethod: 'sixSecond' });
});

test('a stage opens with its first unmastered rhythm', () => {
  const record = createRecord({
    masteredIds: ['normalSinus'],
    profile: { lessonsRead: BASICS_TOPIC_IDS },
    progress: PRACTICED_RATES,
  });
  expect(getNextStep(record)).toEqual({ kind: 'lesson', lessonId: 'sinusBradycardia' });
});

test('practice follows the lessons of a stage', () => {
  const record = createRecord({
    profile: { lessonsRead: [...BASICS_TOPIC_IDS, ...SINUS_IDS] },
    progress: PRACTICED_RATES,
  });
  expect(getNextStep(record)).toEqual({ kind: 'stagePractice', stage: 'sinus' });
});

test('a learner who mastered a group is not sent back to Basics', () => {
  const record = createRecord({ masteredIds: SINUS_IDS });
  expect(getNextStep(record)).toEqual({ kind: 'lesson', lessonId: 'atrialFibrillation' });
});

const HARDEST = { offeredRhythmIds: RHYTHM_IDS, stripLevel: 'ward' };
const DAILY_DONE = { ...HARDEST, dailyDates: [TODAY] };

test.each([
  [{ kind: 'mode', mode: 'weak' }, { weakIds: ['svt'] }],
  [{ kind: 'stepUp' }, {}],
  [
    { kind: 'mode', mode: 'daily' },
    { progress: { openMissCount: 1 }, profile: HARDEST },
  ],
  [
    { kind: 'mode', mode: 'review' },
    { progress: { openMissCount: 1 }, profile: DAILY_DONE },
  ],
  [{ kind: 'mock', examId: 'standard' }, { profile: DAILY_DONE }],
])('after the path, suggests %j', (expected, overrides) => {
  const record = createRecord({ masteredIds: RHYTHM_IDS, ...overrides });
  expect(getNextStep(record)).toEqual(expected);
});

test('Basics stays complete for a learner who read the five lessons of version 1', () => {
  const lessonsRead = ['paper', 'waves', 'largeBoxRate', 'sixSecondRate', 'fiveSteps'];
  const [basics] = listStages(
    createRecord({ profile: { lessonsRead }, progress: PRACTICED_RATES }),
  );
  expect(basics.isComplete).toBe(true);
});
