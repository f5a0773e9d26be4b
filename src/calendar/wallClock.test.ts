/** @jest-environment ./test/standIns/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import { getWallClockMs } from './wallClock';

test.each(['Australia/Sydney', 'America/St_Johns', 'Asia/Kathmandu', 'UTC'])(
  'the wall clock of %s matches that of an engine running there',
  (timeZone) => {
    setTimeZone(timeZone);
    const timestamps = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
    const property = fc.property(timestamps, (timestampMs) => {
      expect(getWallClockMs(timestampMs, timeZone)).toBe(getWallClockMs(timestampMs, null));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  },
);

test("a zone that the engine rejects falls back to the engine's own", () => {
  setTimeZone('Asia/Tokyo');
  expect(getWallClockMs(Date.UTC(2027, 0, 7, 11), 'Unknown/Zone')).toBe(Date.UTC(2027, 0, 7, 20));
});
