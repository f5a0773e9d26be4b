import * as fc from 'fast-check';

import { GAS_POOL } from './gasPool';
import { interpretGas } from './interpretGas';

const interpretValues = (pH, paco2, hco3, gap = 10, duration = undefined) =>
  interpretGas({ pH, paco2, hco3, sodium: 140, chloride: 140 - hco3 - gap, duration });

describe('interpretGas', () => {
  // prettier-ignore
  test.each([
    ['a normal gas', [7.41, 39, 24], []],
    ['a borderline gap alone', [7.4, 40, 24, 17], []],
    ['a raised gap behind normal values', [7.4, 40, 24, 18], ['raisedGapAcidosis', 'metabolicAlkalosis']],
    ['two low values at exactly 7.40', [7.4, 20, 12], ['normalGapAcidosis', 'respiratoryAlkalosis']],
    ['two high values at exactly 7.40', [7.4, 60, 36], ['metabolicAlkalosis', 'respiratoryAcidosis']],
    ['a known chronic disorder at exactly 7.40', [7.4, 30, 18, 10, 'chronic'], ['respiratoryAlkalosis']],
    ['a normal pH with one abnormal value', [7.36, 48, 26], ['respiratoryAcidosis']],
    ['an abnormal pH with two normal values', [7.31, 45, 22], ['respiratoryAcidosis']],
    ['a normal PaCO2 in a marked acidosis', [7.22, 35, 14], ['normalGapAcidosis', 'respiratoryAcidosis']],
    ['a normal PaCO2 in a slight acidosis', [7.39, 36, 21], ['normalGapAcidosis']],
    ['a PaCO2 that rounds into its band', [7.26, 30, 13], ['normalGapAcidosis']],
    ['two acidoses led by the lungs', [7.08, 70, 20], ['respiratoryAcidosis', 'normalGapAcidosis']],
    ['two alkaloses led by HCO3', [7.66, 33, 36], ['metabolicAlkalosis', 'respiratoryAlkalosis']],
    ['a chronic HCO3 with an acute history', [7.35, 60, 32, 10, 'acute'], ['respiratoryAcidosis', 'metabolicAlkalosis']],
    ['an acute HCO3 with a chronic history', [7.26, 60, 26, 10, 'chronic'], ['respiratoryAcidosis', 'normalGapAcidosis']],
    ['an HCO3 between acute and chronic with no history', [7.28, 70, 32], ['respiratoryAcidosis']],
    ['a delta ratio of 0.75', [7.29, 26, 12, 21], ['raisedGapAcidosis', 'normalGapAcidosis']],
    ['a delta ratio of 0.8', [7.31, 29, 14, 20], ['raisedGapAcidosis']],
    ['a delta ratio of 1.9', [7.31, 29, 14, 31], ['raisedGapAcidosis']],
    ['a delta ratio of 2', [7.31, 29, 14, 32], ['raisedGapAcidosis', 'metabolicAlkalosis']],
    ['a raised gap that uses up chronic compensation', [7.22, 60, 24, 20, 'chronic'], ['respiratoryAcidosis', 'raisedGapAcidosis']],
    ['a triple disorder', [7.12, 48, 15, 34], ['raisedGapAcidosis', 'respiratoryAcidosis', 'metabolicAlkalosis']],
  ])('reads %s', (_, values, expected) => {
    expect(interpretValues(...values).components).toEqual(expected);
  });

  test('lists two kinds of metabolic acidosis as one process', () => {
    expect(interpretValues(7.29, 26, 12, 19).processes).toEqual(['metabolicAcidosis']);
  });

  test('gives a gap of exactly 18 from decimals', () => {
    const gas = { pH: 7.33, paco2: 33.1, hco3: 17.1, sodium: 138.2, chloride: 103.1 };
    expect(interpretGas(gas)).toMatchObject({ anionGap: 18, isGapRaised: true });
  });

  test('names the same primary disorder as the four-step method', () => {
    const primaries = GAS_POOL.map(
      ({ pH, paco2, hco3 }) => interpretValues(pH, paco2, hco3).processes[0],
    );
    expect(primaries).toEqual(GAS_POOL.map(({ primary }) => primary));
  });
});

describe('interpretGas, on any plausible gas,', () => {
  const createTenths = (min, max) =>
    fc.integer({ min: 10 * min, max: 10 * max }).map((tenths) => tenths / 10);
  const durations = fc.constantFrom(undefined, 'acute', 'chronic');

  function assertForEveryGas(predicate) {
    const property = fc.property(
      createTenths(10, 120),
      createTenths(3, 60),
      createTenths(2, 45),
      durations,
      (paco2, hco3, gap, duration) => {
        const pH = 6.1 + Math.log10(hco3 / (0.03 * paco2));
        return predicate({ pH, gap, ...interpretValues(pH, paco2, hco3, gap, duration) });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 3000 });
  }

  test('puts an acidosis first in acidemia', () => {
    assertForEveryGas(({ pH, processes }) => pH >= 7.35 || processes[0].endsWith('Acidosis'));
  });

  test('puts an alkalosis first in alkalemia', () => {
    assertForEveryGas(({ pH, processes }) => pH <= 7.45 || processes[0].endsWith('Alkalosis'));
  });

  test('finds at most one respiratory disorder', () => {
    assertForEveryGas(({ processes }) => processes.filter((id) => /^resp/.test(id)).length <= 1);
  });

  test('finds a metabolic acidosis from a gap of 18', () => {
    assertForEveryGas(({ gap, processes }) => gap < 18 || processes.includes('metabolicAcidosis'));
  });
});
