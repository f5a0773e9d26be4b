import { addResult } from '@test/support/addResult';

import { EMPTY_RHYTHM_STATS, getSelectionWeight, isWeak, listRecentResults } from './rhythmStats';

/** `results` has a 1 for each correct attempt and a 0 for each wrong one, oldest first. */
function createStat(results) {
  return [...results].reduce(
    (stat, digit) => addResult(stat, digit === '1'),
    EMPTY_RHYTHM_STATS.svt,
  );
}

test('counts every attempt', () => {
  expect(createStat('001111111111')).toMatchObject({ attemptCount: 12, correctCount: 10 });
});

test.each([
  ['001', '001'],
  ['110111111100', '0111111100'],
])('after %s, the recent results are %s', (results, expected) => {
  expect(listRecentResults(createStat(results)).map(Number).join('')).toBe(expected);
});

test.each([
  ['0000', false],
  ['00000', true],
  ['0001111111', false],
  ['0000111111', true],
  ['00000000001111111', false],
])('after %s, weak is %s', (results, expected) => {
  expect(isWeak(createStat(results))).toBe(expected);
});

test.each([
  ['', 2.5],
  ['1', 1],
  ['0', 4],
  ['1110', 1.75],
  ['00001111111111', 1],
])('after "%s", the weight is %d', (results, expected) => {
  expect(getSelectionWeight(createStat(results))).toBe(expected);
});

test.each([
  ['111', false],
  ['1111', true],
  ['11011', true],
  ['1100110011', false],
  ['00001111', true],
  ['11110000000000000', true],
])('after %s, mastered is %s', (results, expected) => {
  expect(createStat(results).isMastered).toBe(expected);
});
