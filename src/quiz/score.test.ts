import { getPercent } from './score';

test.each([
  [0, 0, 0],
  [2, 3, 67],
  [209, 210, 99],
  [210, 210, 100],
])('%i of %i is %i%%', (correctCount, attemptCount, expected) => {
  expect(getPercent({ correctCount, attemptCount })).toBe(expected);
});
