import { CORE_RHYTHM_IDS, RHYTHM_IDS } from '@/ecg/rhythmIds';
import { CORE_STAGE_IDS, listStageRhythms, RHYTHM_STAGE_IDS } from '@/quiz/stages';
import { addResult } from '@test/support/addResult';

import { findCurrentStage, getStagePools, listStages } from './guidedPath';
import { DEFAULT_PROFILE } from './profile';
import { EMPTY_PROGRESS } from './progress';

const SINUS_IDS = ['normalSinus', 'sinusBradycardia', 'sinusTachycardia'];

function createRecord(masteredIds, profile = {}) {
  const rhythmStats = { ...EMPTY_PROGRESS.rhythmStats };
  for (const id of masteredIds) {
    rhythmStats[id] = Array(5).fill(true).reduce(addResult, rhythmStats[id]);
  }
  return {
    progress: { ...EMPTY_PROGRESS, rhythmStats },
    profile: { ...DEFAULT_PROFILE, ...profile },
  };
}

const findCurrentStageId = (record) => findCurrentStage(listStages(record))?.id;

test('each rhythm is in exactly one stage', () => {
  expect(listStageRhythms(RHYTHM_STAGE_IDS).sort()).toEqual([...RHYTHM_IDS].sort());
});

test("version 1's stages come first, and hold the core fifteen", () => {
  expect(RHYTHM_STAGE_IDS.slice(0, 5)).toEqual([
    'sinus',
    'atrial',
    'junctional',
    'ventricular',
    'blocks',
  ]);
  expect(listStageRhythms(CORE_STAGE_IDS)).toEqual(CORE_RHYTHM_IDS);
});

test.each([
  ['Core 15', {}, undefined],
  ['an extended path', { isPathExtended: true }, 'moreSinus'],
  ['All 37', { offeredRhythmIds: RHYTHM_IDS }, 'moreSinus'],
  ['a pick with a paced rhythm', { offeredRhythmIds: ['svt', 'avPaced'] }, 'paced'],
])('with the core mastered, the stage for %s', (_, profile, expectedStageId) => {
  expect(findCurrentStageId(createRecord(CORE_RHYTHM_IDS, profile))).toBe(expectedStageId);
});

test('skipping Basics leads to the sinus rhythms', () => {
  expect(findCurrentStageId(createRecord([], { isBasicsSkipped: true }))).toBe('sinus');
});

describe("a stage's practice offers", () => {
  const getAnswers = (stageId, record) => new Set(getStagePools(stageId, record).answerPool);

  test('no rhythm of a later stage', () => {
    expect(getAnswers('sinus', createRecord(RHYTHM_IDS))).toEqual(new Set(SINUS_IDS));
  });

  test('an earlier rhythm only once it was read or asked', () => {
    expect(
      getAnswers('junctional', createRecord(['svt'], { lessonsRead: ['atrialFlutter'] })),
    ).toEqual(new Set([...SINUS_IDS, 'atrialFlutter', 'svt', 'junctional']));
  });
});
