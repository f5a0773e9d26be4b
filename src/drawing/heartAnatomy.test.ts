import {
  CHAMBER_BOUNDS,
  CHAMBER_OUTLINES,
  convertToBoundsFrame,
  getPointAlong,
  PATHWAY_LINES,
} from './heartAnatomy';

function isInBounds(point, chambers) {
  const { width, height } = CHAMBER_BOUNDS[chambers];
  const { x, y } = convertToBoundsFrame(point, chambers);
  return x > 0 && x < width && y > 0 && y < height;
}

describe.each([
  ['atria', 'ventricles'],
  ['ventricles', 'atria'],
])('the bounds of the %s', (chambers, otherChambers) => {
  test('hold both chambers whole', () => {
    const points = CHAMBER_OUTLINES[chambers].flat();
    expect(points.filter((point) => !isInBounds(point, chambers))).toEqual([]);
  });

  test(`hold no part of the ${otherChambers}`, () => {
    const points = CHAMBER_OUTLINES[otherChambers].flat();
    expect(points.filter((point) => isInBounds(point, chambers))).toEqual([]);
  });
});

test.each([
  ['internodal', 'avNode'],
  ['avNode', 'his'],
  ['his', 'bundleBranches'],
  ['lowerHis', 'bundleBranches'],
  ['bundleBranches', 'purkinje'],
  ['slowPathway', 'fastPathway'],
  ['fastPathway', 'slowPathway'],
])('%s ends where %s starts', (pathway, nextPathway) => {
  expect(getPointAlong(PATHWAY_LINES[pathway][0], 1)).toEqual(PATHWAY_LINES[nextPathway][0][0]);
});

test('typical flutter climbs the septal side of its circuit as its wave falls to the tip', () => {
  const [circuit] = PATHWAY_LINES.counterclockwiseFlutter;
  const [start, middle, tip] = [0.27, 0.35, 0.5].map((phase) => getPointAlong(circuit, phase));
  expect(tip.y).toBeLessThan(start.y);
  expect(middle.x).toBeCloseTo(Math.max(...circuit.map(({ x }) => x)));
});
