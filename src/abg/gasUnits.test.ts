import { formatPressure } from './gasUnits';
import { formatNormalRange } from './gasWording';

test('the normal PaCO2 reads 4.7 to 6.0 in kPa', () => {
  expect(formatNormalRange('paco2', 'kPa')).toBe('4.7 to 6.0');
});

test.each([35, 45, 60, 80, 100])(
  'every whole pressure is on the same side of %d mmHg when both are shown in kPa',
  (limit) => {
    const pressures = Array.from({ length: 300 }, (_, index) => index);
    const toKpa = (pressure) => Number(formatPressure(pressure, 'kPa'));
    expect(pressures.map((pressure) => Math.sign(toKpa(pressure) - toKpa(limit)))).toEqual(
      pressures.map((pressure) => Math.sign(pressure - limit)),
    );
  },
);
