import { describePage } from './describePage';
import { findMonitorTrace, MONITOR_RHYTHM_IDS } from './monitorTrace';

const PAGE_MS = 3900;
const NORMAL_PATTERN = /^rate [6-9]\d, regular, narrow, PR 1[2-8]\d$/;

const findTrace = (rhythmId, seed) =>
  findMonitorTrace({ rhythmId, seed, durationS: 10, level: 'ward' });

const describeFrom = (trace, onsetMs, unit = 'ms') =>
  describePage(trace, { onsetMs, endMs: onsetMs + PAGE_MS }, unit);

describe.each(MONITOR_RHYTHM_IDS.filter((id) => id !== 'normalSinus'))('%s', (rhythmId) => {
  const firstSeed = 3 * MONITOR_RHYTHM_IDS.indexOf(rhythmId);
  const traces = [0, 1, 2].map((index) => findTrace(rhythmId, firstSeed + index));

  test('a page that ends at the change is normal', () => {
    for (const trace of traces) {
      expect(describeFrom(trace, Math.floor(trace.changeMs) - PAGE_MS)).toMatch(NORMAL_PATTERN);
    }
  });

  test('a page that starts at the change is not', () => {
    for (const trace of traces) {
      expect(describeFrom(trace, Math.floor(trace.changeMs))).not.toMatch(NORMAL_PATTERN);
    }
  });
});

test('standstill has P waves and no QRS', () => {
  const trace = findTrace('ventricularStandstill', 1);
  const stripStartMs = trace.durationMs - 1000 * trace.stripKey.durationS;
  expect(describeFrom(trace, stripStartMs)).toMatch(/^no QRS, \d P waves with no QRS$/);
});

test('a pause across the edge of a page makes it irregular', () => {
  const trace = findTrace('sinusPause', 1);
  const { peakMs } = trace.beats.find((beat) => beat.peakMs > trace.changeMs);
  expect(describeFrom(trace, peakMs - 100)).toContain('irregular');
});

test('the PR is in the chosen unit', () => {
  expect(describeFrom(findTrace('normalSinus', 1), 0, 's')).toMatch(/PR 0\.1\d$/);
});
