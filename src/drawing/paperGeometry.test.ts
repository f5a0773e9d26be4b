import * as fc from 'fast-check';

import { generateStrip } from '@/ecg/generateStrip';

import { createPaperGeometry } from './paperGeometry';
import { projectVoltage } from './projection';

const strip = generateStrip({ rhythmId: 'normalSinus', seed: 1, durationS: 6, level: 'textbook' });
const PHONE = { pixelRatio: 3, availableWidth: 390 };

const constraintsArbitrary = fc.record({
  pixelRatio: fc.constantFrom(1, 1.25, 1.5, 2, 2.625, 2.75, 3, 3.5),
  availableWidth: fc.integer({ min: 280, max: 1400 }),
  availableHeight: fc.integer({ min: 100, max: 400 }),
});

function checkEveryGeometry(assertion) {
  fc.assert(
    fc.property(constraintsArbitrary, (constraints) => {
      assertion(createPaperGeometry(strip, constraints));
    }),
    { seed: 1 },
  );
}

test('one second is 25 mm and one millivolt is 10 mm', () => {
  checkEveryGeometry(({ ptPerMs, ptPerMv, ptPerMm }) => {
    expect((1000 * ptPerMs) / ptPerMm).toBeCloseTo(25);
    expect(ptPerMv / ptPerMm).toBeCloseTo(10);
  });
});

test('a millimeter is at least 4 pt', () => {
  checkEveryGeometry(({ ptPerMm }) => expect(ptPerMm).toBeGreaterThanOrEqual(4));
});

test('a millimeter is a whole number of pixels', () => {
  checkEveryGeometry(({ ptPerMm, pixelRatio }) =>
    expect(ptPerMm * pixelRatio).toBeCloseTo(Math.round(ptPerMm * pixelRatio), 9),
  );
});

test.each([750, 768, 844, 1050])('six seconds fit in a width of %i pt', (availableWidth) => {
  const { width } = createPaperGeometry(strip, { pixelRatio: 3, availableWidth });
  expect(width).toBeLessThanOrEqual(availableWidth);
  expect(width).toBeGreaterThan(availableWidth - 50);
});

test('zoom doubles the width and keeps the height', () => {
  expect(createPaperGeometry(strip, { ...PHONE, zoom: 2 })).toMatchObject({
    width: 1500,
    height: createPaperGeometry(strip, PHONE).height,
  });
});

describe('at 2×', () => {
  function createZoomedGeometry(peakMv) {
    const signal = { sampleRateHz: 250, samples: Float32Array.of(0, peakMv), pacingSpikes: [] };
    return createPaperGeometry(signal, { ...PHONE, zoom: 2 });
  }

  test('boxes stay square where the trace fits', () => {
    expect(createZoomedGeometry(1.5)).toMatchObject({ ptPerMm: 10, ptPerMv: 100 });
  });

  test('the tallest R wave ends below the caliper readout', () => {
    const geometry = createZoomedGeometry(2);
    expect(projectVoltage(geometry, 2)).toBeGreaterThan(geometry.insets.top);
  });
});
