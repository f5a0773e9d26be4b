import { areStepsComplete, areStepsCorrect, partitionSteps } from './gatedSteps';

const steps = ['yes', 'no', 'yes'].map((correctId, index) => ({
  id: `step${index}`,
  title: 'Title',
  prompt: 'Prompt',
  options: [
    { id: 'no', label: 'No' },
    { id: 'yes', label: 'Yes' },
  ],
  correctId,
  reason: 'Reason',
}));

describe('partitionSteps', () => {
  test('locks every step after the first until it is answered', () => {
    expect(partitionSteps(steps, {})).toEqual({
      answered: [],
      current: steps[0],
      locked: [steps[1], steps[2]],
    });
  });

  test('unlocks the next step after a wrong answer', () => {
    expect(partitionSteps(steps, { step0: 'no' })).toEqual({
      answered: [{ step: steps[0], chosenId: 'no', isCorrect: false }],
      current: steps[1],
      locked: [steps[2]],
    });
  });

  test('keeps the verdicts of old choices when a step is inserted before them', () => {
    const newStep = { ...steps[1], id: 'inserted' };
    const { answered } = partitionSteps([newStep, ...steps], { step0: 'yes', step1: 'no' });
    expect(answered.map(({ step, isCorrect }) => [step.id, isCorrect])).toEqual([
      ['step0', true],
      ['step1', true],
    ]);
  });

  test('has no current step once all are answered', () => {
    expect(partitionSteps(steps, { step0: 'yes', step1: 'no', step2: 'yes' })).toMatchObject({
      current: null,
      locked: [],
    });
  });
});

test.each([
  [{ step0: 'yes', step1: 'no' }, false],
  [{ step0: 'no', step1: 'no', step2: 'no' }, true],
])('areStepsComplete with choices %j is %s', (choices, expected) => {
  expect(areStepsComplete(steps, choices)).toBe(expected);
});

test.each([
  [{ step0: 'yes', step1: 'no', step2: 'yes' }, true],
  [{ step0: 'yes', step1: 'yes', step2: 'yes' }, false],
  [{ step0: 'yes', step1: 'no' }, false],
])('areStepsCorrect with choices %j is %s', (choices, expected) => {
  expect(areStepsCorrect(steps, choices)).toBe(expected);
});
