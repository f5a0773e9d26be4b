import { findPartAtPoint } from './caliperHitTest';
import { CALIPER_PARTS } from './caliperSpan';

const PT_PER_MS = 0.125;
const PAPER_HEIGHT = 209;
const HANDLE_Y = 197;
const TRACE_Y = 100;
const span = { fromMs: 800, toMs: 1600, activePart: 'rightLeg' };

test.each([
  [100, HANDLE_Y, 'leftLeg'],
  [150, HANDLE_Y, 'bar'],
  [215, HANDLE_Y, 'rightLeg'],
  [300, HANDLE_Y, null],
  [105, TRACE_Y, 'leftLeg'],
  [150, TRACE_Y, null],
])('with legs at x = 100 and 200, the point (%i, %i) hits %s', (x, y, expected) => {
  expect(findPartAtPoint(span, { x, y }, PT_PER_MS, PAPER_HEIGHT)).toBe(expected);
});

test('the first drag across the trace starts a measurement, even on a leg', () => {
  const initialSpan = { ...span, activePart: null };
  expect(findPartAtPoint(initialSpan, { x: 100, y: TRACE_Y }, PT_PER_MS, PAPER_HEIGHT)).toBeNull();
});

test.each([0, 80, 200, 600, 1500])('every part has a 44 pt target on a span of %i ms', (spanMs) => {
  const hits = Array.from({ length: 750 }, (_, x) =>
    findPartAtPoint(
      { ...span, toMs: span.fromMs + spanMs },
      { x: x + 0.1, y: HANDLE_Y },
      PT_PER_MS,
      PAPER_HEIGHT,
    ),
  );
  for (const part of CALIPER_PARTS) {
    expect(hits.filter((hit) => hit === part).length).toBeGreaterThanOrEqual(44);
  }
});
