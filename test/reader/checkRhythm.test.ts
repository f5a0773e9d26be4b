import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';

import { checkRhythm } from './checkRhythm';

const SEED_COUNT = 10;

describe('generated strips, read blind', () => {
  test.each(CORE_RHYTHM_IDS)('%s has the stated name, rate, PR and QRS', (rhythmId) => {
    const results = checkRhythm(rhythmId, 0, SEED_COUNT);

    expect(results).toHaveLength(2 * SEED_COUNT);
    expect(results.filter((result) => result.failedChecks.length > 0)).toEqual([]);
  });
});
