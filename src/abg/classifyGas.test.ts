import { classifyGas } from './classifyGas';

describe('classifyGas', () => {
  test.each([
    [7.3, 55, 24, 'respiratoryAcidosis', 'none'],
    [7.32, 60, 30, 'respiratoryAcidosis', 'partial'],
    [7.36, 60, 33, 'respiratoryAcidosis', 'full'],
    [7.51, 30, 23, 'respiratoryAlkalosis', 'none'],
    [7.5, 25, 19, 'respiratoryAlkalosis', 'partial'],
    [7.43, 28, 18, 'respiratoryAlkalosis', 'full'],
    [7.3, 38, 18, 'metabolicAcidosis', 'none'],
    [7.29, 26, 12, 'metabolicAcidosis', 'partial'],
    [7.36, 31, 17, 'metabolicAcidosis', 'full'],
    [7.5, 42, 32, 'metabolicAlkalosis', 'none'],
    [7.52, 48, 38, 'metabolicAlkalosis', 'partial'],
    [7.44, 49, 32, 'metabolicAlkalosis', 'full'],
  ])('classifies %d / %d / %d as %s, compensation %s', (pH, paco2, hco3, primary, compensation) => {
    expect(classifyGas({ pH, paco2, hco3 })).toEqual({ primary, compensation });
  });

  test.each([
    ['pH 7.35', { pH: 7.35, paco2: 60, hco3: 32 }, 'full'],
    ['pH 7.45', { pH: 7.45, paco2: 28, hco3: 19 }, 'full'],
    ['PaCO2 35', { pH: 7.31, paco2: 35, hco3: 17 }, 'none'],
    ['PaCO2 45', { pH: 7.5, paco2: 45, hco3: 34 }, 'none'],
    ['HCO3 22', { pH: 7.49, paco2: 30, hco3: 22 }, 'none'],
    ['HCO3 26', { pH: 7.3, paco2: 55, hco3: 26 }, 'none'],
  ])('treats the boundary %s as normal', (_, gas, expectedCompensation) => {
    expect(classifyGas(gas)?.compensation).toBe(expectedCompensation);
  });

  test.each([
    ['a normal gas', { pH: 7.41, paco2: 39, hco3: 24 }],
    ['a mixed acidosis', { pH: 7.14, paco2: 55, hco3: 18 }],
    ['a mixed alkalosis', { pH: 7.59, paco2: 32, hco3: 30 }],
    ['two abnormal values at exactly 7.40', { pH: 7.4, paco2: 50, hco3: 30 }],
    ['a normal pH with one abnormal value', { pH: 7.36, paco2: 48, hco3: 26 }],
    ['an abnormal pH with two normal values', { pH: 7.31, paco2: 45, hco3: 22 }],
    ['an abnormal value that cannot explain the pH', { pH: 7.3, paco2: 30, hco3: 24 }],
  ])('returns null for %s', (_, gas) => {
    expect(classifyGas(gas)).toBeNull();
  });
});
