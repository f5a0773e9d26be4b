import { areStepsComplete, areStepsCorrect, partitionSteps } from './gatedSteps';

const steps = [1, 0, 1].map((correctIndex, index) => ({
  id: `step${index}`,
  title: 'Title',
  prompt: 'Prompt',
  options: ['No', 'Yes'],
  correctIndex,
  reason: 'Reason',
}));

describe('partitionSteps', () => {
  test('locks every step after the first until it is answered', () => {
    expect(partitionSteps(steps, [])).toEqual({
      answered: [],
      current: steps[0],
      locked: [steps[1], steps[2]],
    });
  });

  test('unlocks the next step after a wrong answer', () => {
    expect(partitionSteps(steps, [0])).toEqual({
      answered: [{ step: steps[0], choice: 0, isCorrect: false }],
      current: steps[1],
      locked: [steps[2]],
    });
  });

  test('has no current step once all are answered', () => {
    expect(partitionSteps(steps, [1, 0, 1])).toMatchObject({ current: null, locked: [] });
  });
});

test.each([
  [[1, 0], false],
  [[0, 0, 0], true],
])('areStepsComplete with choices %j is %s', (choices, expected) => {
  expect(areStepsComplete(steps, choices)).toBe(expected);
});

test.each([
  [[1, 0, 1], true],
  [[1, 1, 1], false],
  [[1, 0], false],
])('areStepsCorrect with choices %j is %s', (choices, expected) => {
  expect(areStepsCorrect(steps, choices)).toBe(expected);
});
