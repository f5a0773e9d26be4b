import { getEdgeScrollVelocity } from './edgeScroll';

function getVelocity(startX, endX) {
  return getEdgeScrollVelocity({ minX: startX, maxX: startX }, endX - startX, 390);
}

test('does not scroll away from the edges', () => {
  expect(getVelocity(100, 340)).toBe(0);
});

test('scrolls toward the edge that the pointer reaches', () => {
  expect(getVelocity(200, 380)).toBeGreaterThan(0);
  expect(getVelocity(200, 10)).toBeLessThan(0);
});

test('scrolls faster nearer the edge', () => {
  expect(getVelocity(200, 388)).toBeGreaterThan(getVelocity(200, 370));
});

test('does not scroll when a drag starts at an edge and moves inward', () => {
  expect(getVelocity(5, 15)).toBe(0);
});

test('scrolls when a carried leg reaches the edge before the pointer', () => {
  expect(getEdgeScrollVelocity({ minX: 100, maxX: 300 }, 80, 390)).toBeGreaterThan(0);
});

test('does not scroll during a fine adjustment at an edge', () => {
  expect(getVelocity(372, 376)).toBe(0);
});
