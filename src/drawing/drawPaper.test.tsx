import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { SCHEME_COLORS } from '@/design/colors';

import { drawPaper } from './drawPaper';
import { createPaperGeometry } from './paperGeometry';
import { createSkiaContext } from './skiaContext';

const colors = SCHEME_COLORS.light;

// A square pulse of 1 mV every 1,000 ms, with its edges between grid lines.
const PULSES = {
  sampleRateHz: 250,
  pacingSpikes: [],
  samples: Float32Array.from({ length: 500 }, (_, index) => ((index + 5) % 250 >= 150 ? 1 : 0)),
};

function renderPixels(constraints, signal = PULSES) {
  const geometry = createPaperGeometry(signal, constraints);
  const width = Math.round(geometry.width * geometry.pixelRatio);
  const height = Math.round(geometry.height * geometry.pixelRatio);
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.scale(geometry.pixelRatio, geometry.pixelRatio);
  const context = createSkiaContext(Skia, canvas, { fromX: 0, toX: geometry.width });
  drawPaper(context, signal, geometry, colors);
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = Buffer.from(canvas.readPixels(0, 0, { width, height, ...format }));
  surface.dispose();
  const getColor = (x, y) => {
    const offset = 4 * (Math.round(y) * width + Math.round(x));
    return `#${bytes.toString('hex', offset, offset + 3).toUpperCase()}`;
  };
  // Scan lines pass through the middle of a small box.
  const pixelsPerMm = geometry.ptPerMm * geometry.pixelRatio;
  const rowY = (Math.floor(geometry.baselineY / geometry.ptPerMm) - 4.5) * pixelsPerMm;
  const readColumn = (xMm) =>
    Array.from({ length: height }, (_, y) => getColor(xMm * pixelsPerMm, y));
  return {
    row: Array.from({ length: width }, (_, x) => getColor(x, rowY)),
    baselineColumn: readColumn(7.5),
    pulseColumn: readColumn(22.5),
  };
}

/** The first index of each run of matching pixels, except a run cut by the canvas's edge. */
function findRunStarts(pixels, isMatch) {
  return [...pixels.keys()].filter(
    (index) => index > 0 && isMatch(pixels[index]) && !isMatch(pixels[index - 1]),
  );
}

function listSpacings(pixels, isMatch) {
  const starts = findRunStarts(pixels, isMatch);
  return [...new Set(starts.slice(1).map((start, index) => start - starts[index]))];
}

const isTrace = (color) => parseInt(color.slice(1, 3), 16) < 0x80;
const isLargeBoxLine = (color) => color === colors.largeBox;
const isGridLine = (color) => color === colors.smallBox || isLargeBoxLine(color);

// The trace hides some grid lines, so a box is the smallest spacing.
const measureBox = (pixels, isMatch) => Math.min(...listSpacings(pixels, isMatch));

describe.each([
  { pixelRatio: 3, availableWidth: 390, zoom: 1 },
  { pixelRatio: 3, availableWidth: 390, zoom: 2 },
  { pixelRatio: 2.625, availableWidth: 412, zoom: 1 },
  { pixelRatio: 1, availableWidth: 1050, zoom: 1 },
])('pixelRatio $pixelRatio, width $availableWidth, zoom $zoom', (constraints) => {
  const { row, baselineColumn, pulseColumn } = renderPixels(constraints);

  test('1,000 ms of trace spans five large boxes', () => {
    const [firstRiseX, , secondRiseX] = findRunStarts(row, isTrace);
    expect((secondRiseX - firstRiseX) / measureBox(row, isLargeBoxLine)).toBe(5);
  });

  test('1 mV of trace spans two large boxes', () => {
    const pulseHeight =
      findRunStarts(baselineColumn, isTrace)[0] - findRunStarts(pulseColumn, isTrace)[0];
    expect(pulseHeight / measureBox(baselineColumn, isLargeBoxLine)).toBe(2);
  });

  test('small boxes are square, equal, and five to a large box', () => {
    const smallBox = measureBox(row, isLargeBoxLine) / 5;
    for (const pixels of [row, baselineColumn]) {
      expect(measureBox(pixels, isGridLine)).toBe(smallBox);
      expect(listSpacings(pixels, isGridLine).filter((spacing) => spacing % smallBox)).toEqual([]);
    }
  });
});

test('a pacing spike is a vertical line of its height from the trace', () => {
  const signal = { ...PULSES, pacingSpikes: [{ timeMs: 300, heightMv: 0.8 }] };
  const { baselineColumn } = renderPixels({ pixelRatio: 3, availableWidth: 390 }, signal);
  const pixelsPerMv = 150;
  expect(baselineColumn.filter(isTrace).length / pixelsPerMv).toBeCloseTo(0.8, 1);
});
