import * as fc from 'fast-check';

import { FINDING_KINDS } from '@/ecg/findings/findingKinds';
import { markStrip } from '@/ecg/findings/markStrip';
import { generateStrip } from '@/ecg/generateStrip';
import { RHYTHM_IDS } from '@/ecg/rhythmIds';

import { layOutMarks } from './markLayout';
import { createPaperGeometry } from './paperGeometry';

const FLAT_SIGNAL = { sampleRateHz: 250, samples: new Float32Array(1500), pacingSpikes: [] };

function createLayout(signal, marks, { zoom = 1, fontSize = 12, availableWidth = 390 } = {}) {
  const geometry = createPaperGeometry(signal, { pixelRatio: 3, availableWidth, zoom });
  return { signal, marks, geometry, ...layOutMarks(marks, signal, geometry, fontSize) };
}

function checkEveryMarkup(assertion, zooms = [1, 2]) {
  const arbitrary = fc.record({
    rhythmId: fc.constantFrom(...RHYTHM_IDS),
    seed: fc.nat(),
    durationS: fc.constantFrom(6, 10),
    kind: fc.constantFrom(undefined, ...FINDING_KINDS),
    zoom: fc.constantFrom(...zooms),
    fontSize: fc.constantFrom(12, 13.8),
    availableWidth: fc.constantFrom(390, 1050),
  });
  fc.assert(
    fc.property(arbitrary, ({ rhythmId, seed, durationS, kind, ...options }) => {
      const strip = generateStrip({ rhythmId, seed, durationS, level: 'textbook' });
      assertion(createLayout(strip, markStrip(strip, 's', kind).marks, options));
    }),
    { seed: 1, numRuns: 300 },
  );
}

function listOverlappingLabels(labels) {
  return labels.filter(({ rect: first }, index) =>
    labels
      .slice(index + 1)
      .some(
        ({ rect: second }) =>
          Math.max(first.x, second.x) < Math.min(first.x + first.width, second.x + second.width) &&
          Math.max(first.y, second.y) < Math.min(first.y + first.height, second.y + second.height),
      ),
  );
}

function coversTrace({ x, y, width, height }, signal, { ptPerMs, ptPerMv, baselineY }) {
  const samplesPerPt = signal.sampleRateHz / 1000 / ptPerMs;
  return signal.samples
    .subarray(Math.ceil(x * samplesPerPt), Math.ceil((x + width) * samplesPerPt))
    .map((voltageMv) => baselineY - voltageMv * ptPerMv)
    .some((sampleY) => sampleY >= y && sampleY <= y + height);
}

test('labels never overlap', () => {
  checkEveryMarkup(({ labels }) => expect(listOverlappingLabels(labels)).toEqual([]));
});

test('labels stay on the paper', () => {
  checkEveryMarkup(({ labels, geometry }) => {
    const isOutside = ({ rect: { x, y, width, height } }) =>
      x < 0 || y < 0 || x + width > geometry.width || y + height > geometry.height;
    expect(labels.filter(isOutside)).toEqual([]);
  });
});

test('every mark gets its label', () => {
  checkEveryMarkup(({ labels, marks }) => expect(labels).toHaveLength(marks.length));
});

test('no label covers the trace at zoom 1', () => {
  checkEveryMarkup(
    ({ labels, signal, geometry }) =>
      expect(labels.filter(({ rect }) => coversTrace(rect, signal, geometry))).toEqual([]),
    [1],
  );
});

test('a wide label on every beat at 220 bpm is kept, without overlap', () => {
  const rrMs = 60_000 / 220;
  const marks = Array.from({ length: 22 }, (_, index) => ({
    kind: 'bracket',
    fromMs: index * rrMs,
    toMs: (index + 1) * rrMs,
    text: '220 bpm',
  }));
  const { labels } = createLayout(FLAT_SIGNAL, marks);
  expect(labels).toHaveLength(22);
  expect(listOverlappingLabels(labels)).toEqual([]);
});

test('a full column omits the remaining labels instead of overlapping them', () => {
  const marks = Array.from({ length: 30 }, () => ({ kind: 'caption', atMs: 1000, text: 'P' }));
  const { labels } = createLayout(FLAT_SIGNAL, marks);
  expect(labels.length).toBeGreaterThan(5);
  expect(listOverlappingLabels(labels)).toEqual([]);
});

test('a bracket spans its interval, and its label is centered below it', () => {
  const { shapes, labels } = createLayout(FLAT_SIGNAL, [
    { kind: 'bracket', fromMs: 1000, toMs: 1200, text: '200' },
  ]);
  expect(shapes[0].rect).toMatchObject({ x: 125, width: 25 });
  expect(labels[0].rect.x + labels[0].rect.width / 2).toBe(137.5);
  expect(labels[0].rect.y).toBeGreaterThan(shapes[0].rect.y + shapes[0].rect.height);
});
