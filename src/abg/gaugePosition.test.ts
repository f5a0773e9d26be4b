import { getGaugePosition } from './gaugePosition';

test.each([
  ['pH', 7.1, 0],
  ['pH', 7.35, 1 / 3],
  ['pH', 7.4, 1 / 2],
  ['paco2', 35, 1 / 3],
  ['paco2', 45, 2 / 3],
  ['hco3', 15, 1 / 6],
  ['hco3', 45, 1],
])('getGaugePosition puts %s %d at %d', (analyte, value, expected) => {
  expect(getGaugePosition(analyte, value)).toBeCloseTo(expected);
});

test('getGaugePosition clamps a value beyond the gauge', () => {
  expect([getGaugePosition('pH', 6.8), getGaugePosition('paco2', 120)]).toEqual([0, 1]);
});
