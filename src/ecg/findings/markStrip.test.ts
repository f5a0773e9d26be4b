import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { findStrip, sampleStrips } from '@test/findings/sampleStrips';

import { FINDING_KINDS } from './findingKinds';
import { markStrip } from './markStrip';

const getMarksOfKind = ({ marks }, kind) => marks.filter((mark) => mark.kind === kind);
const getMidpointMs = ({ onsetMs, endMs }) => (onsetMs + endMs) / 2;

describe.each(RHYTHM_IDS)('the marks of %s', (rhythmId) => {
  const markups = sampleStrips(rhythmId).flatMap((strip) =>
    [undefined, ...FINDING_KINDS].map((kind) => ({ strip, ...markStrip(strip, 'ms', kind) })),
  );

  test('lie on the strip', () => {
    const outside = markups.flatMap(({ strip, marks }) =>
      marks.filter(
        ({ atMs, fromMs = atMs, toMs = atMs }) => !(fromMs >= 0 && toMs <= strip.durationS * 1000),
      ),
    );
    expect(outside).toEqual([]);
  });

  test('include one that the narrowest phone shows at the focus', () => {
    const outOfView = markups.filter(({ marks, focusMs }) =>
      marks.every(
        ({ atMs, fromMs = atMs, toMs = atMs }) => Math.abs((fromMs + toMs) / 2 - focusMs) > 1100,
      ),
    );
    expect(outOfView.map(({ strip, marks }) => [strip.seed, marks])).toEqual([]);
  });

  test('are never drawn twice', () => {
    const duplicated = markups.filter(
      ({ marks }) => new Set(marks.map((mark) => JSON.stringify(mark))).size < marks.length,
    );
    expect(duplicated.map(({ strip }) => strip.seed)).toEqual([]);
  });

  test('state the length that they span', () => {
    const mislabeled = markups
      .flatMap(({ marks }) => marks)
      .filter(({ kind, text }) => kind !== 'caption' && / \d+$/.test(text))
      .filter(({ fromMs, toMs, text }) => Number(text.match(/\d+$/)) !== Math.round(toMs - fromMs));
    expect(mislabeled).toEqual([]);
  });
});

test.each(['mobitzI', 'mobitzII'])('%s circles exactly the blocked P waves', (rhythmId) => {
  for (const strip of sampleStrips(rhythmId)) {
    const blocked = strip.pWaves.filter(({ conduction }) => conduction === 'blocked');
    expect(getMarksOfKind(markStrip(strip, 'ms'), 'circle')).toEqual(
      blocked.map((pWave) => ({ kind: 'circle', atMs: getMidpointMs(pWave), text: 'no QRS' })),
    );
  }
});

test('a PR bracket runs from the onset of a P wave to the onset of its QRS', () => {
  const [strip] = sampleStrips('firstDegreeBlock');
  expect(getMarksOfKind(markStrip(strip, 'ms'), 'bracket')[0]).toMatchObject({
    fromMs: expect.closeTo(strip.pWaves[0].onsetMs),
    toMs: strip.beats[0].qrs.onsetMs,
  });
});

test('each PVC is marked, and so is the pause after it', () => {
  for (const strip of sampleStrips('pvc', ['textbook'])) {
    const pvcs = strip.beats.filter(({ isPremature }) => isPremature);
    const markup = markStrip(strip, 'ms');
    const pauses = markup.marks.filter(({ text }) => text.startsWith('pause'));
    expect(getMarksOfKind(markup, 'band').map(({ fromMs }) => fromMs)).toEqual(
      pvcs.map(({ qrs }) => qrs.onsetMs),
    );
    expect(pauses.map(({ fromMs }) => fromMs)).toEqual(pvcs.map(({ peakMs }) => peakMs));
  }
});

test('complete block captions every P wave, buried ones included', () => {
  for (const strip of sampleStrips('completeHeartBlock')) {
    const captions = getMarksOfKind(markStrip(strip, 'ms'), 'caption');
    expect(captions.map(({ atMs }) => atMs)).toEqual(strip.pWaves.map(getMidpointMs));
  }
});

test('flutter captions every tooth', () => {
  const [strip] = sampleStrips('atrialFlutter');
  expect(getMarksOfKind(markStrip(strip, 'ms'), 'caption').map(({ atMs }) => atMs)).toEqual(
    strip.flutterWaves.map(getMidpointMs),
  );
});

test.each([
  ['regularity', /^R-R \d\.\d\d$/],
  ['pr', /^PR 0\.\d\d$/],
  ['qrs', /^QRS 0\.\d\d$/],
])('a %s mark names its interval, in the chosen unit', (kind, expectedPattern) => {
  const [strip] = sampleStrips('normalSinus');
  expect(markStrip(strip, 's', kind).marks[0].text).toMatch(expectedPattern);
});

test('failure to capture marks exactly the spikes that have no QRS', () => {
  for (const strip of sampleStrips('failureToCapture')) {
    const loneSpikes = strip.pacingSpikes.filter(({ capture }) => capture === 'failed');
    const marks = markStrip(strip, 'ms').marks.filter(({ text }) => text === 'no QRS');
    expect(marks.map(({ fromMs, toMs }) => (fromMs + toMs) / 2)).toEqual(
      loneSpikes.map(({ timeMs }) => expect.closeTo(timeMs)),
    );
  }
});

test('a P wave whose QRS is beyond the right edge is marked as such', () => {
  const strip = findStrip(
    'firstDegreeBlock',
    'textbook',
    ({ beats, pWaves }) => pWaves.at(-1).onsetMs > beats.at(-1).peakMs,
  );
  expect(markStrip(strip, 'ms').marks.at(-1)).toMatchObject({
    text: 'QRS cut off',
    toMs: strip.durationS * 1000,
  });
});
