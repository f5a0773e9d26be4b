import { RHYTHM_IDS } from './rhythmIds';
import { findUnambiguousStripKey } from './sampleStripKey';
import { getThumbnailKey } from './thumbnailKey';

test('every thumbnail passes screening', () => {
  const keys = RHYTHM_IDS.map(getThumbnailKey);
  expect(keys.map((key) => findUnambiguousStripKey(key))).toEqual(keys);
});
