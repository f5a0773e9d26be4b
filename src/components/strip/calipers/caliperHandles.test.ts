import { STRIP_SIZE } from '@/design/stripMetrics';

import { getHandleX, getTouchTarget } from './caliperHandles';
import { CALIPER_PARTS } from './caliperSpan';

const PT_PER_MS = 0.125;

describe.each([0, 80, 200, 600, 1500])('on a span of %i ms', (spanMs) => {
  const span = { fromMs: 800, toMs: 800 + spanMs, activePart: 'rightLeg' };
  const targets = CALIPER_PARTS.map((part) => getTouchTarget(span, part, PT_PER_MS));

  test('every part has a 44 pt target', () => {
    expect(Math.min(...targets.map(({ width }) => width))).toBeGreaterThanOrEqual(44);
  });

  test('the targets adjoin', () => {
    const startXs = targets.map(({ centerX, width }) => centerX - width / 2);
    const endXs = targets.map(({ centerX, width }) => centerX + width / 2);
    expect(startXs.slice(1)).toEqual(endXs.slice(0, -1));
  });

  test('each target covers its handle', () => {
    targets.forEach(({ centerX, width }, index) => {
      const distance = Math.abs(getHandleX(span, CALIPER_PARTS[index], PT_PER_MS) - centerX);
      expect(distance + STRIP_SIZE.caliperHandle / 2).toBeLessThanOrEqual(width / 2);
    });
  });
});
