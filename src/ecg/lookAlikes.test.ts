import { findStrip } from '@test/findings/sampleStrips';

import { listLookAlikes, pickLookAlike } from './lookAlikes';
import { CORE_RHYTHM_IDS, RHYTHM_IDS } from './rhythmIds';

const getFirstStrip = (rhythmId) => findStrip(rhythmId, 'textbook', () => true);

test.each(CORE_RHYTHM_IDS)(
  'on the core fifteen, every look-alike of %s is one of them',
  (rhythmId) => {
    const lookAlikes = [
      ...listLookAlikes(rhythmId, CORE_RHYTHM_IDS),
      pickLookAlike(getFirstStrip(rhythmId), CORE_RHYTHM_IDS),
    ];
    expect(CORE_RHYTHM_IDS).toEqual(
      expect.arrayContaining(lookAlikes.map((lookAlike) => lookAlike.rhythmId)),
    );
  },
);

test.each(RHYTHM_IDS)('%s has a look-alike that applies to every strip', (rhythmId) => {
  expect(listLookAlikes(rhythmId, []).some(({ appliesTo }) => !appliesTo)).toBe(true);
});

test('a wider look-alike is shown once the learner has chosen it', () => {
  expect(pickLookAlike(getFirstStrip('pvc'), RHYTHM_IDS).rhythmId).toBe('pac');
});

test.each([
  ['fine', 'asystole'],
  ['coarse', 'ventricularTachycardia'],
])('the look-alike of %s VF is %s', (size, expectedId) => {
  const strip = findStrip(
    'ventricularFibrillation',
    'ward',
    ({ fibrillation }) => fibrillation === size,
  );
  expect(pickLookAlike(strip, CORE_RHYTHM_IDS).rhythmId).toBe(expectedId);
});
