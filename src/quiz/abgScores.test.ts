import { scoreByDisorder, scoreByStep } from './abgScores';

const acidosis = {
  pH: 7.3,
  paco2: 55,
  hco3: 24,
  primary: 'respiratoryAcidosis',
  compensation: 'none',
};
const alkalosis = {
  pH: 7.5,
  paco2: 42,
  hco3: 32,
  primary: 'metabolicAlkalosis',
  compensation: 'none',
};
const attempts = [
  {
    kind: 'abg',
    abgCase: alkalosis,
    stepChoices: { pH: 'high', paco2: 'normal', hco3: 'high', outcome: 'respiratoryAcidosis/none' },
    isCorrect: false,
  },
  {
    kind: 'abg',
    abgCase: acidosis,
    stepChoices: { pH: 'low', paco2: 'high', hco3: 'normal', outcome: 'respiratoryAcidosis/none' },
    isCorrect: true,
  },
  {
    kind: 'abg',
    abgCase: acidosis,
    stepChoices: {
      pH: 'low',
      paco2: 'low',
      hco3: 'normal',
      outcome: 'respiratoryAcidosis/partial',
    },
    isCorrect: false,
  },
];

test('scoreByStep counts each step on its own', () => {
  expect(scoreByStep(attempts)).toEqual([
    { name: 'pH', correctCount: 3, attemptCount: 3 },
    { name: 'PaCO₂', correctCount: 2, attemptCount: 3 },
    { name: 'HCO₃⁻', correctCount: 3, attemptCount: 3 },
    { name: 'Disorder and compensation', correctCount: 1, attemptCount: 3 },
  ]);
});

test('scoreByDisorder counts whole cases of the disorders that were asked', () => {
  expect(scoreByDisorder(attempts)).toEqual([
    { name: 'Respiratory acidosis', correctCount: 1, attemptCount: 2 },
    { name: 'Metabolic alkalosis', correctCount: 0, attemptCount: 1 },
  ]);
});
