import { getCoreRhythmIds } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { createRandom } from '@/random/mulberry32';

import { pickEveryRhythm, pickStageRhythms, pickWeightedRhythms } from './pickRhythms';

const SEEDS = Array.from({ length: 100 }, (_, seed) => seed);

function createSelection(seed, overrides = {}) {
  return { random: createRandom(seed), getWeight: () => 1, isMastered: () => false, ...overrides };
}

function countMatches(rhythmIds, pool) {
  return rhythmIds.filter((rhythmId) => pool.includes(rhythmId)).length;
}

describe('pickWeightedRhythms', () => {
  const getWeight = (rhythmId) => (rhythmId === 'mobitzI' ? 4 : 1);
  const picks = pickWeightedRhythms(CORE_RHYTHM_IDS, 36_000, createSelection(1, { getWeight }));

  test('picks in proportion to weight', () => {
    expect(countMatches(picks, ['mobitzI']) / picks.length).toBeCloseTo(4 / 18, 2);
  });

  test('drops no rhythm', () => {
    expect(new Set(picks)).toEqual(new Set(CORE_RHYTHM_IDS));
  });
});

describe('pickStageRhythms', () => {
  test('takes at least half from the unmastered rhythms of the stage', () => {
    const isMastered = (rhythmId) => rhythmId !== 'mobitzII';
    for (const seed of SEEDS) {
      const picks = pickStageRhythms('blocks', 10, createSelection(seed, { isMastered }));
      expect(picks).toHaveLength(10);
      expect(countMatches(picks, ['mobitzII'])).toBeGreaterThanOrEqual(5);
    }
  });

  test('takes the rest from the stages so far', () => {
    const picks = SEEDS.flatMap((seed) => pickStageRhythms('atrial', 10, createSelection(seed)));
    expect(new Set(picks)).toEqual(new Set(['sinus', 'atrial'].flatMap(getCoreRhythmIds)));
  });

  test('takes at least half from a stage that is all mastered', () => {
    const picks = pickStageRhythms('blocks', 10, createSelection(1, { isMastered: () => true }));
    expect(countMatches(picks, getCoreRhythmIds('blocks'))).toBeGreaterThanOrEqual(5);
  });
});

describe('pickEveryRhythm', () => {
  const exams = SEEDS.map((seed) => pickEveryRhythm(CORE_RHYTHM_IDS, 20, createRandom(seed)));

  test('holds each rhythm, and five more', () => {
    for (const exam of exams) {
      expect(exam).toHaveLength(20);
      expect(new Set(exam)).toEqual(new Set(CORE_RHYTHM_IDS));
    }
  });

  test('can open with any rhythm', () => {
    expect(new Set(exams.map(([first]) => first))).toEqual(new Set(CORE_RHYTHM_IDS));
  });
});
