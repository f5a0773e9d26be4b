import { assessOxygenation, explainOxygenation } from './oxygenation';

test.each([
  [80, 40, 21, 'normal'],
  [79, 40, 21, 'hypoxemia'],
  [60, 40, 21, 'hypoxemia'],
  [59, 45, 21, 'type1Failure'],
  [59, 46, 21, 'type2Failure'],
  [90, 30, 40, 'type1Failure'],
  [200, 30, 40, 'normal'],
])(
  'assessOxygenation reads PaO2 %d, PaCO2 %d on %d%% as %s',
  (pao2, paco2, oxygenPercent, expected) => {
    expect(assessOxygenation({ pao2, paco2, oxygenPercent })).toBe(expected);
  },
);

describe('explainOxygenation', () => {
  test('names respiratory failure and its type', () => {
    expect(explainOxygenation({ pao2: 43, paco2: 76, oxygenPercent: 21 }, 'mmHg')).toBe(
      'The PaO₂ of 43 is under 60 mmHg, which is respiratory failure. ' +
        'The PaCO₂ of 76 is high, so it is type 2.',
    );
  });

  test('does not rule failure in or out for a high PaCO2 with a PaO2 over 60', () => {
    const text = explainOxygenation({ pao2: 68, paco2: 55, oxygenPercent: 21 }, 'mmHg');
    expect(text).toBe(
      'The PaO₂ of 68 is below the normal range of 80 to 100, which is hypoxaemia.',
    );
  });

  test('works the P/F ratio in kPa', () => {
    expect(explainOxygenation({ pao2: 90, paco2: 30, oxygenPercent: 40 }, 'kPa')).toContain(
      '12.0 ÷ 0.4 = 30. That is under 40 kPa, which is respiratory failure.',
    );
  });
});
