import { MONITOR_SIZE } from '@/design/monitorMetrics';
import { projectVoltage } from '@/drawing/projection';
import { TRACE_MAX_MV, TRACE_MIN_MV } from '@/ecg/paperScale';

import { createSweepGeometry, getPageMask, getRevealMs } from './sweepGeometry';

const PHONE = { width: 400, maxHeight: 300, pixelRatio: 3, isPaged: false };
const SWEPT = createSweepGeometry(PHONE);
const PAGED = createSweepGeometry({ ...PHONE, isPaged: true });

/** The x range of each page that shows, by page index. */
function getVisibleRanges(geometry, positionMs) {
  const entries = [0, 1, 2, 3].map((pageIndex) => {
    const { x } = getPageMask(geometry, pageIndex, positionMs);
    return [pageIndex, [Math.max(x, 0), Math.min(x + geometry.width, geometry.width)]];
  });
  return Object.fromEntries(entries.filter(([, [fromX, toX]]) => toX > fromX));
}

test.each([320, 400, 834, 1050])('the tallest trace fits at a width of %d', (width) => {
  const geometry = createSweepGeometry({ ...PHONE, width });
  expect(projectVoltage(geometry, TRACE_MAX_MV)).toBeGreaterThan(0);
  expect(projectVoltage(geometry, TRACE_MIN_MV)).toBeLessThan(geometry.height);
  expect(MONITOR_SIZE.readoutLane + geometry.height).toBeLessThanOrEqual(PHONE.maxHeight);
});

test('a millivolt is as tall as 400 ms is wide, as on paper', () => {
  expect(SWEPT.ptPerMv).toBeCloseTo(400 * SWEPT.ptPerMs);
});

test('nothing ahead of the sweep shows', () => {
  expect(getVisibleRanges(SWEPT, 1000)).toEqual({ 0: [0, 100] });
});

test('the previous page stays beyond the erase bar', () => {
  expect(getVisibleRanges(SWEPT, 9000)).toEqual({ 1: [120, 400], 2: [0, 100] });
});

test('only the previous page is dimmed', () => {
  expect([1, 2].map((index) => getPageMask(SWEPT, index, 9000).opacity)).toEqual([0.6, 1]);
});

test.each([4000, 7999])('a paged trace shows its second page whole at %d ms', (positionMs) => {
  expect(getVisibleRanges(PAGED, positionMs)).toEqual({ 1: [0, 400] });
});

test('a paged trace reveals an event with its page', () => {
  expect(getRevealMs(PAGED, 6500)).toBe(4000);
});
