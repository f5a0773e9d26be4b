import { COMPENSATIONS } from './abgCase';
import { isSameOutcome } from './gasOutcomes';
import { GAS_POOL } from './gasPool';

describe('GAS_POOL', () => {
  test.each([
    ['respiratoryAcidosis', [74, 186, 45]],
    ['respiratoryAlkalosis', [24, 44, 15]],
    ['metabolicAcidosis', [19, 42, 13]],
    ['metabolicAlkalosis', [76, 90, 9]],
  ])('holds %s gases in the counts %j for none, partial and full', (primary, expectedCounts) => {
    const counts = COMPENSATIONS.map(
      (compensation) =>
        GAS_POOL.filter((gas) => isSameOutcome(gas, { primary, compensation })).length,
    );
    expect(counts).toEqual(expectedCounts);
  });

  test('obeys Henderson-Hasselbalch within 0.01', () => {
    const errors = GAS_POOL.map(({ pH, paco2, hco3 }) =>
      Math.abs(pH - (6.1 + Math.log10(hco3 / (0.03 * paco2)))),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(0.01);
  });

  test('omits HCO3 values that some courses call normal', () => {
    expect(GAS_POOL.filter(({ hco3 }) => [21, 27, 28].includes(hco3))).toEqual([]);
  });

  test('omits pH values within 0.01 of 7.40', () => {
    expect(GAS_POOL.filter(({ pH }) => [7.39, 7.4, 7.41].includes(pH))).toEqual([]);
  });

  test.each([
    ['metabolicAcidosis', (hco3) => 1.5 * hco3 + 8, 2],
    ['metabolicAlkalosis', (hco3) => 0.7 * hco3 + 20, 5],
  ])('keeps %s within 2 mmHg of its band', (primary, getExpectedPaco2, tolerance) => {
    const deviations = GAS_POOL.filter((gas) => gas.primary === primary).map(({ paco2, hco3 }) =>
      Math.abs(paco2 - getExpectedPaco2(hco3)),
    );
    expect(Math.max(...deviations)).toBeLessThanOrEqual(tolerance + 2);
  });

  test("keeps partially compensated metabolic acidosis within Winters' formula", () => {
    const deviations = GAS_POOL.filter((gas) =>
      isSameOutcome(gas, { primary: 'metabolicAcidosis', compensation: 'partial' }),
    ).map(({ paco2, hco3 }) => Math.abs(paco2 - (1.5 * hco3 + 8)));
    expect(Math.max(...deviations)).toBe(2);
  });
});
