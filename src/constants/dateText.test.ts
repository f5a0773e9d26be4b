import { formatDateTime } from './dateText';

test.each([
  [new Date(2027, 0, 8, 9, 5), '8 Jan 2027, 09:05'],
  [new Date(2026, 11, 31, 23, 59), '31 Dec 2026, 23:59'],
])('formatDateTime formats %s as %s', (date, expected) => {
  expect(formatDateTime(date.getTime())).toBe(expected);
});
