import { classifyGas } from './classifyGas';
import { GAS_OUTCOMES, isSameOutcome } from './gasOutcomes';
import { GAS_POOL } from './gasPool';
import { generateCase } from './generateCase';

const CASE_COUNT = 24_000;
const cases = Array.from({ length: CASE_COUNT }, (_, seed) => generateCase(seed));

describe('generateCase', () => {
  test.each([0, 1, 2 ** 32 - 1])('returns the same case each time for seed %d', (seed) => {
    expect(generateCase(seed)).toEqual(generateCase(seed));
  });

  test('labels every case as classifyGas does', () => {
    expect(cases.filter((gas) => !isSameOutcome(classifyGas(gas), gas))).toEqual([]);
  });

  test.each(GAS_OUTCOMES)('draws $primary, $compensation one time in twelve', (outcome) => {
    const count = cases.filter((gas) => isSameOutcome(gas, outcome)).length;
    expect(count / CASE_COUNT).toBeCloseTo(1 / 12, 2);
  });

  test('draws every gas of the pool and no other', () => {
    const toKey = ({ pH, paco2, hco3 }) => `${pH}/${paco2}/${hco3}`;
    expect(new Set(cases.map(toKey))).toEqual(new Set(GAS_POOL.map(toKey)));
  });

  test('gives a PaO2 under 60 only in respiratory acidosis', () => {
    const primaries = cases.filter((gas) => gas.pao2 < 60).map((gas) => gas.primary);
    expect(new Set(primaries)).toEqual(new Set(['respiratoryAcidosis']));
  });

  test.each([
    [40, 75, 95],
    [55, 56, 76],
    [80, 40, 45],
  ])('gives a PaCO2 of %d a room-air PaO2 from %d to %d', (paco2, expectedMin, expectedMax) => {
    const values = cases.filter((gas) => gas.paco2 === paco2).map((gas) => gas.pao2);
    expect([Math.min(...values), Math.max(...values)]).toEqual([expectedMin, expectedMax]);
  });
});
