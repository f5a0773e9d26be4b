import { launchStore } from '@test/standIns/storeDriver';
import { nameRhythm } from '@test/support/nameRhythm';

import { listConfusedPairs, listSessionConfusions } from './confusedPairs';

function createAttempt(rhythmId, chosen) {
  return { kind: 'strip', stripKey: { rhythmId }, chosen, isCorrect: rhythmId === chosen };
}

test('counts both directions as one pair, most confused first', () => {
  const attempts = [
    createAttempt('svt', 'atrialFlutter'),
    createAttempt('mobitzII', 'mobitzI'),
    createAttempt('mobitzI', 'mobitzII'),
  ];
  expect(listSessionConfusions(attempts)).toEqual([
    { rhythmIds: ['mobitzI', 'mobitzII'], count: 2 },
    { rhythmIds: ['atrialFlutter', 'svt'], count: 1 },
  ]);
});

test('ignores correct, blank and rate attempts', () => {
  const rateAttempt = { kind: 'rate', stripKey: { rhythmId: 'svt' }, isCorrect: false };
  const attempts = [createAttempt('svt', 'svt'), createAttempt('svt', null), rateAttempt];
  expect(listSessionConfusions(attempts)).toEqual([]);
});

test.each([
  [[true, true, true, false, true, true], 1],
  [[false, true, true, true], 0],
  [[false, true, true, true, false], 1],
])('after %j, lists %d pair', async (results, pairCount) => {
  const driver = await launchStore();
  nameRhythm(driver, 'mobitzII', results);
  const { confusions, rhythmStats } = driver.getState().progress;
  expect(listConfusedPairs(confusions, rhythmStats)).toHaveLength(pairCount);
});
