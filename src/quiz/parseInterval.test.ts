import { inferUnit, parseInterval } from './parseInterval';

test.each([
  '0.16',
  '.16',
  '0,16',
  '160',
  '160 ms',
  ' 160MS ',
  '0.160 s',
  '.16 sec.',
  '160.0',
  '٠٫١٦',
])('%j is 160 ms', (text) => {
  expect(parseInterval(text, 'pr')).toEqual({ isValid: true, durationMs: 160 });
});

test.each([
  ['', 'pr', 'empty'],
  ['16', 'pr', 'unclearUnit'],
  ['016', 'pr', 'unclearUnit'],
  ['4', 'pr', 'unclearUnit'],
  ['2.5', 'qrs', 'unclearUnit'],
  ['44', 'qt', 'unclearUnit'],
  ['0', 'pr', 'tooShort'],
  ['0.016', 'pr', 'tooShort'],
  ['0.16 ms', 'pr', 'tooShort'],
  ['0.8', 'qrs', 'tooLong'],
  ['160 s', 'pr', 'tooLong'],
  ['.', 'pr', 'unreadable'],
  ['0.1.6', 'pr', 'unreadable'],
  ['-160', 'pr', 'unreadable'],
  ['4 boxes', 'pr', 'unreadable'],
])('%j for the %s is refused as %s', (text, intervalId, error) => {
  expect(parseInterval(text, intervalId)).toEqual({ isValid: false, error });
});

test.each([
  ['0', 's'],
  ['.', 's'],
  ['0,1', 's'],
  ['16', 'ms'],
  ['160 ms', undefined],
])('the unit inferred from %j is %s', (text, expectedUnit) => {
  expect(inferUnit(text)).toBe(expectedUnit);
});
