import { formatInterval } from '@/ecg/formatInterval';
import { generateStrip } from '@/ecg/generateStrip';

import { createInitialSpan } from './caliperSpan';
import { formatReading, listCycles } from './formatReading';

const WITHOUT_RATE = { unit: 'ms', formatInterval, cycles: [] };

const createSpan = (fromMs, toMs) => ({ fromMs, toMs, activePart: 'bar' });
const createStrip = (rhythmId, seed = 1) =>
  generateStrip({ rhythmId, seed, durationS: 6, level: 'textbook' });

function readRateBpm(strip, fromMs, toMs) {
  const format = { unit: 'ms', formatInterval, cycles: listCycles(strip) };
  const match = formatReading(createSpan(fromMs, toMs), format).match(/(\d+) bpm$/);
  return match && Number(match[1]);
}

test.each([
  [40, '40 ms · 1 small box'],
  [170, '170 ms · 4.25 small boxes'],
  [996.4, '1000 ms · 25 small boxes'],
])('formats %d ms', (spanMs, expected) => {
  expect(formatReading(createSpan(0, spanMs), WITHOUT_RATE)).toBe(expected);
});

test('formats seconds', () => {
  expect(formatReading(createSpan(0, 160), { ...WITHOUT_RATE, unit: 's' })).toBe(
    '0.16 s · 4 small boxes',
  );
});

test('shows a hint until the calipers are moved', () => {
  expect(formatReading(createInitialSpan(1500), WITHOUT_RATE)).toBe(
    'Drag across the strip to measure',
  );
});

describe('a rate', () => {
  const sinus = createStrip('normalSinus');
  const [first, second, third] = sinus.beats;

  test('is given from R to R, with each leg 2 pt off', () => {
    const rateBpm = readRateBpm(sinus, first.peakMs - 16, second.peakMs + 16);
    expect(Math.abs(rateBpm / sinus.rateBpm - 1)).toBeLessThan(0.1);
  });

  test('is given from one T wave to the next', () => {
    expect(readRateBpm(sinus, first.tWave.endMs, second.tWave.endMs)).not.toBeNull();
  });

  test('from P to P is the atrial rate', () => {
    const strip = createStrip('completeHeartBlock');
    const rateBpm = readRateBpm(strip, strip.pWaves[1].onsetMs, strip.pWaves[2].onsetMs);
    expect(Math.abs(rateBpm / strip.atrialRateBpm - 1)).toBeLessThan(0.1);
  });

  test('is not given for any long PR', () => {
    for (let seed = 0; seed < 50; seed += 1) {
      const strip = createStrip('firstDegreeBlock', seed);
      const { qrs, prMs } = strip.beats[1];
      expect(readRateBpm(strip, qrs.onsetMs - prMs, qrs.onsetMs)).toBeNull();
    }
  });

  test.each([
    ['a QT', first.qrs.onsetMs, first.tWave.endMs],
    ['an R to the next P', first.peakMs, second.qrs.onsetMs - second.prMs],
    ['two cycles', first.peakMs, third.peakMs],
  ])('is not given for %s', (_name, fromMs, toMs) => {
    expect(readRateBpm(sinus, fromMs, toMs)).toBeNull();
  });
});
