import { findEdgeDirection, getEdgeScrollSpeed } from './caliperDrag';

test.each([
  ['ends 15 pt from the right edge', 250, 375, 0],
  ['ends 15 pt from the left edge', 140, 15, 0],
  ['reaches the right edge', 200, 385, 1],
  ['reaches the left edge', 200, 5, -1],
  ['starts at an edge and moves inward', 2, 14, 0],
  ['is a fine adjustment at an edge', 382, 386, 0],
])('a drag that %s, from %i to %i, has edge direction %i', (_name, startX, endX, expected) => {
  expect(findEdgeDirection(startX, endX - startX, 390)).toBe(expected);
});

test('the paper scrolls only after a hold at the edge', () => {
  expect(getEdgeScrollSpeed(300)).toBe(0);
  expect(getEdgeScrollSpeed(500)).toBeGreaterThan(0);
});
