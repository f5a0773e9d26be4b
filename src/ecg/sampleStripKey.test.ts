import { createRandom } from '@/random/mulberry32';

import { RHYTHM_IDS } from './rhythmIds';
import { findUnambiguousStripKey, sampleStripKey } from './sampleStripKey';
import { isAmbiguousStrip } from './screenStrip';
import { STRIP_DURATIONS_S, STRIP_LEVELS } from './strip';

function createKey(rhythmId, seed, level = 'textbook') {
  return { rhythmId, seed, durationS: 6, level };
}

test.each([
  ['completeHeartBlock', 19, 'imitates Wenckebach'],
  ['junctional', 0, 'counts as 60'],
  ['junctional', 8, 'counts as 60'],
  ['sinusTachycardia', 12, 'has P and T waves alike'],
  ['ventricularFibrillation', 1, 'twists like torsades'],
  ['ventricularFibrillation', 5, 'twists like torsades'],
  ['ventricularFibrillation', 15, 'twists like torsades'],
])('%s seed %d is replaced, because it %s', (rhythmId, seed) => {
  expect(findUnambiguousStripKey(createKey(rhythmId, seed)).seed).not.toBe(seed);
});

test.each([
  ['sinusTachycardia', 2, 'has a QRS little taller than its T and P waves'],
  ['sinusTachycardia', 2_273_232_419, 'has an inverted T that joins its P wave'],
  ['sinusTachycardia', 1_757_011_913, 'has an ST segment that dips like a flutter wave'],
  ['normalSinus', 9, 'has a tremor that could be called artefact'],
  ['sinusBradycardia', 73_000_108, 'has a tremor that could be called artefact'],
  ['firstDegreeBlock', 73_002_515, 'has a tremor that hides the onset of its P waves'],
  ['firstDegreeBlock', 793_199_086, 'has evenly spaced waves, like 3:1 flutter'],
  ['atrialFlutter', 6, 'shows one tooth in each cycle'],
])('Ward %s seed %d is replaced, because it %s', (rhythmId, seed) => {
  expect(findUnambiguousStripKey(createKey(rhythmId, seed, 'ward')).seed).not.toBe(seed);
});

test.each([
  ['completeHeartBlock', 9],
  ['junctional', 1],
  ['sinusTachycardia', 4],
  ['ventricularFibrillation', 14],
])('%s seed %d is fair, and is kept', (rhythmId, seed) => {
  expect(findUnambiguousStripKey(createKey(rhythmId, seed))).toEqual(createKey(rhythmId, seed));
});

test('sampleStripKey gives only fair strips', () => {
  const random = createRandom(1);
  const keys = Array.from({ length: 30 }, () =>
    sampleStripKey(random, { rhythmId: 'sinusTachycardia', durationS: 6, level: 'ward' }),
  );
  expect(keys.filter(isAmbiguousStrip)).toEqual([]);
});

describe.each(STRIP_LEVELS)('%s', (level) => {
  test.each(STRIP_DURATIONS_S)(
    'over one seed in three of each rhythm is fair at %d s',
    (durationS) => {
      const seeds = [...Array(30).keys()];
      const countAmbiguous = (rhythmId) =>
        seeds.filter((seed) => isAmbiguousStrip({ rhythmId, seed, durationS, level })).length;
      expect(RHYTHM_IDS.filter((rhythmId) => countAmbiguous(rhythmId) >= 20)).toEqual([]);
    },
  );
});
