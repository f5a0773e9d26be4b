import { CORE_RHYTHM_IDS, RHYTHM_IDS } from '@/ecg/rhythmIds';
import { STRIP_LEVELS } from '@/ecg/strip';

import { checkRhythm } from './checkRhythm';

const COUNT_PER_DURATION = 5;

function listDisagreements(rhythmId, level) {
  const results = checkRhythm({ rhythmId, level, seed: 0, count: COUNT_PER_DURATION });
  expect(results).toHaveLength(2 * COUNT_PER_DURATION);
  return results.filter(({ failedChecks }) => failedChecks.length > 0);
}

describe.each(RHYTHM_IDS)('%s, read blind', (rhythmId) => {
  test('every Textbook strip has the stated name', () => {
    const misnamed = listDisagreements(rhythmId, 'textbook').filter(
      ({ readAs }) => readAs !== rhythmId,
    );

    expect(misnamed).toEqual([]);
  });

  // The reader is not perfect, and `npm run check:strips` holds it to the exact goals.
  test.each(STRIP_LEVELS)('at most one %s strip differs in name, rate, PR or QRS', (level) => {
    expect(listDisagreements(rhythmId, level).slice(1)).toEqual([]);
  });
});

test.each(CORE_RHYTHM_IDS)(
  'every Textbook strip of %s has the stated rate, PR and QRS',
  (rhythmId) => {
    expect(listDisagreements(rhythmId, 'textbook')).toEqual([]);
  },
);
