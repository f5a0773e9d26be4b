/** @jest-environment ./test/standIns/timeZoneEnvironment.js */
import { addDays, getLocalDate } from './localDate';

describe('getLocalDate', () => {
  test.each([
    ['Etc/GMT+12', '2027-01-06'],
    ['Europe/London', '2027-01-07'],
    ['Pacific/Kiritimati', '2027-01-08'],
  ])('reads 11:00 UTC on 7 January in %s as %s', (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(getLocalDate(Date.UTC(2027, 0, 7, 11), null)).toBe(expected);
  });

  test.each([
    ['2027-03-14T07:59Z', '2027-03-13'],
    ['2027-03-14T08:00Z', '2027-03-14'],
  ])('a 4 am start follows the wall clock on a 23-hour day: %s is %s', (time, expected) => {
    expect(getLocalDate(Date.parse(time), 'America/New_York', 4)).toBe(expected);
  });
});

describe('addDays', () => {
  test.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-15', -1, '2027-03-14'],
    ['2027-11-07', 1, '2027-11-08'],
  ])('%s plus %i days is %s in a zone with daylight saving', (date, dayCount, expected) => {
    setTimeZone('America/New_York');
    expect(addDays(date, dayCount)).toBe(expected);
  });
});
