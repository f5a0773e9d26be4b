import { NO_PR_MEASUREMENT } from '@/ecg/intervals/beatIntervals';

import { isMeasurementCorrect } from './intervalMarking';

test.each([
  ['pr', 30],
  ['qrs', 20],
  ['qt', 40],
])('the %s is right within %d ms on either side', (intervalId, toleranceMs) => {
  const errorsMs = [-toleranceMs - 1, -toleranceMs, toleranceMs, toleranceMs + 1];
  const verdicts = errorsMs.map((errorMs) =>
    isMeasurementCorrect({ intervalId, expectedMs: 160 }, { durationMs: 160 + errorMs }),
  );
  expect(verdicts).toEqual([false, true, true, false]);
});

test.each([
  [null, NO_PR_MEASUREMENT, true],
  [null, { durationMs: 0 }, false],
  [null, null, false],
  [160, NO_PR_MEASUREMENT, false],
  [160, null, false],
])('for a PR of %j, %j is marked %j', (expectedMs, measurement, isCorrect) => {
  expect(isMeasurementCorrect({ intervalId: 'pr', expectedMs }, measurement)).toBe(isCorrect);
});
