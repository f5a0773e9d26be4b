import { RHYTHM_IDS } from '@/ecg/rhythmIds';

import { checkRhythm } from './checkRhythm';

const COUNT_PER_DURATION = 5;

function readSample(rhythmId, level) {
  const results = checkRhythm({ rhythmId, level, seed: 0, count: COUNT_PER_DURATION });
  expect(results).toHaveLength(2 * COUNT_PER_DURATION);
  return results;
}

function hasFailed({ failedChecks }) {
  return failedChecks.length > 0;
}

describe.each(RHYTHM_IDS)('%s, read blind', (rhythmId) => {
  test('every Textbook strip has the stated name, rate, PR and QRS', () => {
    expect(readSample(rhythmId, 'textbook').filter(hasFailed)).toEqual([]);
  });

  test('at most one Ward strip differs from its stated name, rate, PR or QRS', () => {
    expect(readSample(rhythmId, 'ward').filter(hasFailed).slice(1)).toEqual([]);
  });
});
