import { RHYTHM_IDS } from './rhythmIds';
import { findFairStripKey } from './sampleStripKey';
import { getThumbnailKey } from './thumbnailKey';

test('every thumbnail passes screening', () => {
  const keys = RHYTHM_IDS.map(getThumbnailKey);
  expect(keys.map((key) => findFairStripKey(key))).toEqual(keys);
});
