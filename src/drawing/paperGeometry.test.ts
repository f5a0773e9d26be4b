import * as fc from 'fast-check';

import { STRIP_SIZE } from '@/design/stripMetrics';
import { generateStrip } from '@/ecg/generateStrip';
import { RHYTHM_IDS } from '@/ecg/rhythmIds';

import { createPaperGeometry } from './paperGeometry';
import { findVoltageRange, projectVoltage } from './projection';

const strip = generateStrip({ rhythmId: 'normalSinus', seed: 1, durationS: 6, level: 'textbook' });
const PHONE = { pixelRatio: 3, availableWidth: 390 };

const constraintsArbitrary = fc.record({
  pixelRatio: fc.constantFrom(1, 1.25, 1.5, 2, 2.625, 2.75, 3, 3.5),
  availableWidth: fc.integer({ min: 280, max: 1400 }),
  zoom: fc.constantFrom(1, 2),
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

test('a millimeter is at least 5 pt', () => {
  checkEveryGeometry(({ ptPerMm }) => expect(ptPerMm).toBeGreaterThanOrEqual(5));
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

test('every rhythm has the same geometry', () => {
  for (const rhythmId of RHYTHM_IDS) {
    expect(
      createPaperGeometry(
        generateStrip({ rhythmId, seed: 2, durationS: 6, level: 'textbook' }),
        PHONE,
      ),
    ).toEqual(createPaperGeometry(strip, PHONE));
  }
});

test('zoom doubles the width and keeps the height', () => {
  expect(createPaperGeometry(strip, { ...PHONE, zoom: 2 })).toMatchObject({
    width: 1500,
    height: createPaperGeometry(strip, PHONE).height,
  });
});

describe.each([1, 2])('at zoom %i', (zoom) => {
  function checkEveryStrip(assertion) {
    const constraints = { ...PHONE, zoom };
    fc.assert(
      fc.property(fc.constantFrom(...RHYTHM_IDS), fc.nat(), (rhythmId, seed) => {
        const signal = generateStrip({ rhythmId, seed, durationS: 6, level: 'textbook' });
        assertion(createPaperGeometry(signal, constraints), signal);
      }),
      { seed: 1, numRuns: 300 },
    );
  }

  test('the trace stays above the caliper handles', () => {
    checkEveryStrip((geometry, signal) => {
      const lowestY = projectVoltage(geometry, findVoltageRange(signal).minMv);
      expect(lowestY).toBeLessThan(geometry.height - STRIP_SIZE.caliperHandle);
    });
  });

  test('a P wave of 0.25 mV is below the caliper readout', () => {
    checkEveryStrip((geometry) =>
      expect(projectVoltage(geometry, 0.25)).toBeGreaterThan(STRIP_SIZE.topMargin),
    );
  });
});
