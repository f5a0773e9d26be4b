import { generateStrip } from '@/ecg/generateStrip';

import { measureBeat } from './measureBeat';
import { getPaper } from './paper';
import { drawTriangularPaper } from './triangularPaper';

function drawStrip(rhythmId) {
  return generateStrip({ rhythmId, seed: 1, durationS: 6, level: 'textbook' });
}

test.each([
  ['prMs', 160],
  ['qrsMs', 80],
  ['qtMs', 360],
])('measures %s on a trace where it is %d', (interval, expectedMs) => {
  const measured = measureBeat(drawTriangularPaper(250), 2000);

  expect(Math.abs(measured[interval] - expectedMs)).toBeLessThanOrEqual(12);
});

test('returns null between beats', () => {
  expect(measureBeat(drawTriangularPaper(250), 2400)).toBeNull();
});

test('returns null on a strip without complexes', () => {
  expect(measureBeat(getPaper(drawStrip('asystole')), 2000)).toBeNull();
});

test.each([
  'normalSinus',
  'mobitzI',
  'pac',
  'pvc',
  'bundleBranchBlock',
  'preExcitation',
  'acceleratedIdioventricular',
])('each inner beat of %s has its own PR, QRS and QT', (rhythmId) => {
  const strip = drawStrip(rhythmId);

  for (const { peakMs, prMs, qrs, tWave } of strip.beats.slice(1, -1)) {
    const measured = measureBeat(getPaper(strip), peakMs);
    expect(Math.abs((measured.prMs ?? 0) - (prMs ?? 0))).toBeLessThanOrEqual(30);
    expect(Math.abs(measured.qrsMs - (qrs.endMs - qrs.onsetMs))).toBeLessThanOrEqual(20);
    expect(Math.abs(measured.qtMs - (tWave.endMs - qrs.onsetMs))).toBeLessThanOrEqual(40);
  }
});
