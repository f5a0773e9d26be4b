import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';

import { decodeProfile } from './profileFormat';

test('offeredRhythmIds takes its default if too few of them are known to make a quiz', () => {
  const profile = decodeProfile({ offeredRhythmIds: ['svt', 'unknown'] }, jest.fn());
  expect(profile.offeredRhythmIds).toEqual(CORE_RHYTHM_IDS);
});
