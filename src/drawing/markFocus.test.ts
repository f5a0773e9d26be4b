import { findViewCenterX } from './markFocus';

function findCenterX(labelXs, focusX) {
  const labels = labelXs.map((x) => ({ rect: { x, y: 0, width: 60, height: 16 } }));
  return findViewCenterX(labels, focusX, 400, 1500);
}

test('centers the focus where no label is cut', () => {
  expect(findCenterX([350, 470], 500)).toBe(500);
});

test('shifts the least distance that leaves no label cut', () => {
  expect(findCenterX([470, 650], 500)).toBe(512);
});

test('leaves a focus that has no label in view', () => {
  expect(findCenterX([900], 500)).toBe(780);
});

test('stays on the paper', () => {
  expect(findCenterX([2], 0)).toBe(200);
});

test('keeps the focus where the whole paper is in view', () => {
  const labels = [{ rect: { x: 2, y: 0, width: 60, height: 16 } }];
  expect(findViewCenterX(labels, 100, 1500, 1500)).toBe(100);
});
