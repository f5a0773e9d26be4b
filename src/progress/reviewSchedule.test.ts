import { addDays } from '@/calendar/localDate';

import { countDaysUntilDue, tallyReview } from './reviewSchedule';

const START_DATE = '2027-01-07';

function createCard(answers) {
  const cards = {};
  for (const { date, isCorrect } of answers) tallyReview(cards, 'svt', date, isCorrect);
  return cards.svt;
}

/** Each of `days` is a day number and its results: 1 for correct and 0 for wrong. */
function getIntervalDays(...days) {
  const answers = days.flatMap(([day, results]) =>
    [...results].map((digit) => ({ date: addDays(START_DATE, day), isCorrect: digit === '1' })),
  );
  return countDaysUntilDue(createCard(answers), answers.at(-1).date);
}

test('each correct review lengthens the interval, up to 60 days', () => {
  const days = [0, 2, 13, 59].map((day) => [day, '1']);
  const intervals = days.map((_, index) => getIntervalDays(...days.slice(0, index + 1)));
  expect(intervals).toEqual([2, 11, 46, 60]);
});

test('many answers in a day are one review', () => {
  expect(getIntervalDays([0, '1111111111'])).toBe(getIntervalDays([0, '1']));
});

test.each([
  ['0111', '0'],
  ['100', '0'],
  ['10', '0'],
  ['110', '101'],
  ['1110', '1'],
])('a day of %s is graded like one of %s', (results, equivalentResults) => {
  expect(getIntervalDays([0, '1'], [2, results])).toBe(
    getIntervalDays([0, '1'], [2, equivalentResults]),
  );
});

test('two right of three falls between a correct day and a wrong one', () => {
  const intervalDays = getIntervalDays([0, '1'], [2, '101']);
  expect(intervalDays).toBeGreaterThan(getIntervalDays([0, '1'], [2, '0']));
  expect(intervalDays).toBeLessThan(getIntervalDays([0, '1'], [2, '1']));
});

test('a date repeated by travel adds no review', () => {
  expect(getIntervalDays([0, '1'], [2, '1'], [1, '1'], [2, '1'])).toBe(11);
});

test('a rhythm answered under a clock set years ahead is due once the clock is corrected', () => {
  const card = createCard([{ date: '2031-01-01', isCorrect: true }]);
  expect(countDaysUntilDue(card, START_DATE)).toBe(0);
});

test('an answer after the clock is corrected restarts the interval from that date', () => {
  expect(getIntervalDays([1000, '1'], [0, '1'])).toBe(2);
});
