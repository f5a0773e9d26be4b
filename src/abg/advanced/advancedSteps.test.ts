import { getCorrectLabel } from '@test/support/stepOptions';

import { GAS_UNITS } from '../gasUnits';

import { describeMapPosition } from './acidBaseMap';
import { createAdvancedStep, createAdvancedSteps } from './advancedSteps';
import { formatDisorders, listLikelyCauses } from './caseReading';
import { PICTURE_IDS } from './clinicalPictures';
import { generateAdvancedCase } from './generateAdvancedCase';

const TIRING_PNEUMONIA = {
  pictureId: 'pneumoniaWithShock',
  pH: 7.22,
  paco2: 38,
  hco3: 15,
  pao2: 84,
  oxygenPercent: 40,
  sodium: 140,
  chloride: 101,
};

const cases = PICTURE_IDS.flatMap((pictureId) =>
  Array.from({ length: 20 }, (_, seed) => generateAdvancedCase(pictureId, seed)),
);

/** Evaluates a sum as it is printed. */
const evaluateSum = (sum) =>
  Function(`return ${sum.replaceAll('×', '*').replaceAll('÷', '/').replaceAll('−', '-')}`)();

describe('createAdvancedSteps', () => {
  test('gives the six keys of a mixed gas', () => {
    expect(createAdvancedSteps(TIRING_PNEUMONIA, 'mmHg').map(getCorrectLabel)).toEqual([
      'Type 1 respiratory failure',
      'Acidaemia',
      'Metabolic acidosis',
      'Higher than expected',
      'Raised',
      'Respiratory acidosis',
    ]);
  });

  test.each([
    ['oxygenation', 'mmHg', '84 ÷ 0.4 = 210'],
    ['compensation', 'mmHg', '1.5 × 15 + 8 = 30.5, so expect 28.5 to 32.5 mmHg'],
    ['compensation', 'kPa', '(1.5 × 15 + 8) ÷ 7.5 = 4.1, so expect 3.8 to 4.3 kPa'],
    ['anionGap', 'kPa', '140 − 101 − 15 = 24 mmol/L'],
    ['further', 'mmHg', '(24 − 12) ÷ (24 − 15) = 1.3'],
  ])('works the %s step in %s', (stepId, unit, expected) => {
    expect(createAdvancedStep(TIRING_PNEUMONIA, stepId, unit).reason).toContain(expected);
  });

  test('offers the key among the options of every step', () => {
    const steps = cases.flatMap((gas) => createAdvancedSteps(gas, 'mmHg'));
    expect(steps.filter((step) => getCorrectLabel(step) === '')).toEqual([]);
  });

  test('names no further disorder before the last step', () => {
    const reasons = cases.flatMap((gas) =>
      ['compensation', 'anionGap'].map((id) => createAdvancedStep(gas, id, 'mmHg').reason),
    );
    expect(reasons.filter((reason) => /(metabolic|respiratory) a/i.test(reason))).toEqual([]);
  });
});

describe.each(GAS_UNITS)('the working in %s', (unit) => {
  test('prints sums that come to their printed results', () => {
    const text = cases.flatMap((gas) => createAdvancedSteps(gas, unit)).map(({ reason }) => reason);
    const sums = [...text.join('\n').matchAll(/([\d(][\d. ()+−×÷]+) ([=≈]) (\d+(\.\d)?)/g)];
    const wrongSums = sums.filter(([, sum, relation, result, decimal]) => {
      const tolerance = relation === '≈' ? 0.8 : decimal ? 0.0501 : 0.501;
      return Math.abs(evaluateSum(sum) - Number(result)) > tolerance;
    });
    expect(sums.length).toBeGreaterThan(cases.length);
    expect(wrongSums.map(([match]) => match)).toEqual([]);
  });

  test('prints a value and a band that give the compensation key', () => {
    const steps = cases
      .filter((gas) => createAdvancedStep(gas, 'primary', unit).correctId !== 'none')
      .map((gas) => createAdvancedStep(gas, 'compensation', unit));
    const readings = steps.map(({ reason }) => {
      const [, min, max, value] = /expect (\S+) to (\S+) .* of (\S+) is/.exec(reason).map(Number);
      if (value < min) return 'low';
      return value > max ? 'high' : 'normal';
    });
    expect(readings).toEqual(steps.map(({ correctId }) => correctId));
  });
});

test.each([
  ['routineRecovery', 'No acid-base disorder'],
  ['copdFlare', 'Acute-on-chronic respiratory acidosis'],
  ['salicylates', 'Acute respiratory alkalosis with raised-gap metabolic acidosis'],
])('formatDisorders names %s', (pictureId, expected) => {
  expect(formatDisorders(generateAdvancedCase(pictureId, 1))).toBe(expected);
});

test('listLikelyCauses leaves acute causes out of a chronic disorder', () => {
  const [{ causes }] = listLikelyCauses(generateAdvancedCase('stableCopd', 1));
  expect(causes.join()).not.toMatch(/opioid/i);
});

test.each([
  ['routineRecovery', /in the normal area\.$/],
  ['cirrhosis', /in the band for chronic respiratory alkalosis\.$/],
  ['seizure', /between the bands, so no single disorder/],
  ['copdFlare', /between the acute and chronic bands/],
  ['salicylates', /chronic respiratory alkalosis, which the history rules out/],
  ['ketoacidosisWithVomiting', /cannot show what the anion gap reveals/],
])('describeMapPosition places every case of %s', (pictureId, expected) => {
  const captions = cases.filter((gas) => gas.pictureId === pictureId).map(describeMapPosition);
  expect([...new Set(captions)]).toEqual([expect.stringMatching(expected)]);
});
