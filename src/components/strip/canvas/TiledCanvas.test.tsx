import { render, screen } from '@testing-library/react-native';

import { DrawingCanvas } from './DrawingCanvas';
import { TiledCanvas } from './TiledCanvas';

/** A ten-second strip on an iPhone, whose width does not divide by its three tiles. */
const GEOMETRY = { width: 1250, height: 200, pixelRatio: 3 };

function renderTiles() {
  render(<TiledCanvas draw={jest.fn()} geometry={GEOMETRY} />);
  return screen.UNSAFE_getAllByType(DrawingCanvas).map(({ props }) => props);
}

test('tiles leave no gap once iOS has truncated their widths', () => {
  const tiles = renderTiles();
  const rightEdges = tiles.map(({ originX, width }) => originX + Math.trunc(width));
  expect(rightEdges).toEqual([...tiles.slice(1).map(({ originX }) => originX), GEOMETRY.width]);
});
