import { getCoreRhythmIds } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { createRandom } from '@/random/mulberry32';

import { pickStageRhythms, pickWeightedRhythms } from './pickRhythms';

const SEEDS = Array.from({ length: 100 }, (_, seed) => seed);

function createSelection(seed, overrides = {}) {
  return { random: createRandom(seed), getWeight: () => 1, isMastered: () => false, ...overrides };
}

function countMatches(rhythmIds, pool) {
  return rhythmIds.filter((rhythmId) => pool.includes(rhythmId)).length;
}

function hasConsecutiveRepeat(rhythmIds) {
  return rhythmIds.some((rhythmId, index) => rhythmId === rhythmIds[index + 1]);
}

describe('pickWeightedRhythms', () => {
  const getWeight = (rhythmId) => (rhythmId === 'mobitzI' ? 4 : 1);
  const selection = createSelection(1, { getWeight });
  const picks = Array.from({ length: 36_000 }, () =>
    pickWeightedRhythms(CORE_RHYTHM_IDS, 1, selection),
  ).flat();
  const pickQuizzes = (poolSize) =>
    SEEDS.map((seed) =>
      pickWeightedRhythms(
        CORE_RHYTHM_IDS.slice(-poolSize),
        10,
        createSelection(seed, { getWeight }),
      ),
    );

  test('picks in proportion to weight', () => {
    expect(countMatches(picks, ['mobitzI']) / picks.length).toBeCloseTo(4 / 18, 2);
  });

  test('asks no rhythm of a pool of eight twice running', () => {
    expect(pickQuizzes(8).filter(hasConsecutiveRepeat)).toEqual([]);
  });

  test('asks no rhythm of a pool of eight three times in ten', () => {
    const counts = pickQuizzes(8).flatMap((quiz) => quiz.map((id) => countMatches(quiz, [id])));
    expect(Math.max(...counts)).toBe(2);
  });

  test('can repeat a rhythm of a pool of seven', () => {
    expect(pickQuizzes(7).some(hasConsecutiveRepeat)).toBe(true);
  });

  test('drops no rhythm', () => {
    expect(new Set(picks)).toEqual(new Set(CORE_RHYTHM_IDS));
  });
});

describe('pickStageRhythms', () => {
  test('takes at least half from the unmastered rhythms of the stage', () => {
    const isMastered = (rhythmId) => rhythmId !== 'mobitzII';
    for (const seed of SEEDS) {
      const picks = pickStageRhythms(
        'blocks',
        CORE_RHYTHM_IDS,
        10,
        createSelection(seed, { isMastered }),
      );
      expect(picks).toHaveLength(10);
      expect(countMatches(picks, ['mobitzII'])).toBeGreaterThanOrEqual(5);
    }
  });

  test('takes the rest from the pool', () => {
    const pool = ['sinus', 'atrial'].flatMap(getCoreRhythmIds);
    const picks = SEEDS.flatMap((seed) =>
      pickStageRhythms('atrial', pool, 10, createSelection(seed)),
    );
    expect(new Set(picks)).toEqual(new Set(pool));
  });

  test('takes at least half from a stage that is all mastered', () => {
    const picks = pickStageRhythms(
      'blocks',
      CORE_RHYTHM_IDS,
      10,
      createSelection(1, { isMastered: () => true }),
    );
    expect(countMatches(picks, getCoreRhythmIds('blocks'))).toBeGreaterThanOrEqual(5);
  });
});
