import { getCorrectIndex, getCorrectLabel } from '@test/support/stepOptions';

import { createAbgSteps, getAbgKeys } from './abgSteps';
import { GAS_POOL } from './gasPool';
import { formatOutcome } from './gasWording';

const getCorrectOptions = (gas) => createAbgSteps(gas, 'mmHg').map(getCorrectLabel);

describe('createAbgSteps', () => {
  test('reads 7.30 / 55 / 24 as uncompensated respiratory acidosis', () => {
    expect(getCorrectOptions({ pH: 7.3, paco2: 55, hco3: 24 })).toEqual([
      'Acidosis',
      'High, pushes towards acid',
      'Normal',
      'Respiratory acidosis, uncompensated',
    ]);
  });

  test('expects a normal pH in full compensation', () => {
    expect(getCorrectOptions({ pH: 7.43, paco2: 28, hco3: 18 })).toEqual([
      'Normal',
      'Low, pushes towards alkaline',
      'Low, pushes towards acid',
      'Respiratory alkalosis, fully compensated',
    ]);
  });

  test('explains full compensation by the side of 7.40', () => {
    expect(createAbgSteps({ pH: 7.36, paco2: 33, hco3: 18 }, 'mmHg')[3].reason).toBe(
      'The pH of 7.36 is normal, but on the acid side of 7.40. ' +
        'The low HCO₃⁻ of 18 pushes it that way, so this is metabolic acidosis. ' +
        'The low PaCO₂ of 33 shows the lungs pushing back, and the pH is back in range, ' +
        'so compensation is full.',
    );
  });

  test.each([
    [
      { pH: 7.28, paco2: 35, hco3: 16 },
      'mmHg',
      'Winters’ formula expects a PaCO₂ of about 32 mmHg, so a clinician would also consider a respiratory acidosis.',
    ],
    [
      { pH: 7.38, paco2: 28, hco3: 16 },
      'kPa',
      'Winters’ formula expects a PaCO₂ of about 4.3 kPa, so a clinician would also consider a respiratory alkalosis.',
    ],
  ])('gives the exam’s name and the expected PaCO2 for %j in %s', (gas, unit, expected) => {
    expect(createAbgSteps(gas, unit)[3].reason).toContain(
      `That is the exam’s name for it. At this HCO₃⁻, ${expected}`,
    );
  });

  test('has the keys of getAbgKeys for every pooled gas', () => {
    const getStepKeys = (gas) =>
      Object.fromEntries(createAbgSteps(gas, 'kPa').map(({ id, correctId }) => [id, correctId]));
    expect(GAS_POOL.map(getStepKeys)).toEqual(GAS_POOL.map(getAbgKeys));
  });

  test('explains that a value on a limit is normal', () => {
    expect(createAbgSteps({ pH: 7.45, paco2: 28, hco3: 19 }, 'mmHg')[0].reason).toContain(
      'The pH of 7.45 is within the normal range of 7.35 to 7.45, which includes its limits.',
    );
  });

  test('no reason before the last step mentions compensation', () => {
    const reasons = GAS_POOL.flatMap((gas) => createAbgSteps(gas, 'mmHg').slice(0, 3)).map(
      ({ reason }) => reason,
    );

    expect(reasons.filter((reason) => /compensat/.test(reason))).toEqual([]);
  });

  test('marks the label of every pooled gas as correct', () => {
    expect(GAS_POOL.map((gas) => getCorrectOptions(gas)[3])).toEqual(GAS_POOL.map(formatOutcome));
  });

  test("quotes the case's own numbers in every reason", () => {
    for (const gas of GAS_POOL) {
      const steps = createAbgSteps(gas, 'mmHg');
      const quotes = [
        `pH of ${gas.pH.toFixed(2)}`,
        `PaCO₂ of ${gas.paco2}`,
        `HCO₃⁻ of ${gas.hco3}`,
      ];
      quotes.forEach((quote, index) => {
        expect(steps[index].reason).toContain(quote);
        expect(steps[3].reason).toContain(quote);
      });
    }
  });

  test('orders the twelve outcomes row-major over their two axes', () => {
    const step = createAbgSteps({ pH: 7.29, paco2: 26, hco3: 12 }, 'mmHg')[3];
    const [rows, columns] = step.axes;
    const correctIndex = getCorrectIndex(step);
    expect(rows.labels[Math.floor(correctIndex / 3)]).toBe('Metabolic acidosis');
    expect(columns.labels[correctIndex % 3]).toBe('Partial');
  });

  test('throws for a gas without a single outcome', () => {
    expect(() => createAbgSteps({ pH: 7.4, paco2: 40, hco3: 24 }, 'mmHg')).toThrow(
      'no single outcome',
    );
  });
});
