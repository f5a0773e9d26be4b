import { generateStrip } from '@/ecg/generateStrip';

import { NO_PR_MEASUREMENT } from './beatIntervals';
import { explainMeasurement } from './explainMeasurement';

const createStrip = (rhythmId) =>
  generateStrip({ rhythmId, seed: 1, durationS: 6, level: 'textbook' });

const strip = createStrip('firstDegreeBlock');
const beat = strip.beats[2];
const { qrs, peakMs, tWave } = beat;
const pWave = strip.pWaves.findLast(({ onsetMs }) => onsetMs < qrs.onsetMs);

function explainSpan(intervalId, fromMs, toMs, isCorrect = false) {
  const measurement = { fromMs, durationMs: toMs - fromMs };
  return explainMeasurement(strip, beat, { intervalId, measurement, isCorrect });
}

function findTPeakMs() {
  const stepMs = 1000 / strip.sampleRateHz;
  const samples = [...strip.samples.slice(tWave.onsetMs / stepMs, tWave.endMs / stepMs)];
  return tWave.onsetMs + stepMs * samples.indexOf(Math.max(...samples));
}

test.each([
  ['pr', 'You started late, at the end of the P wave. Start', pWave.endMs, qrs.onsetMs],
  ['pr', 'You stopped late, at the peak of the QRS. Stop', pWave.onsetMs, peakMs],
  ['pr', 'You started early. Start', pWave.onsetMs - 60, qrs.onsetMs],
  ['qrs', 'You stopped early, at the peak of the QRS. Stop', qrs.onsetMs, peakMs],
  ['qt', 'You stopped early, at the peak of the T wave. Stop', qrs.onsetMs, findTPeakMs()],
  ['qt', 'You started late, at the end of the QRS. Start', qrs.endMs, tWave.endMs],
  ['qt', 'at the end of the QRS, and stopped early', qrs.endMs, findTPeakMs()],
  ['qt', 'not on the marked beat', tWave.endMs + 300, tWave.endMs + 600],
])('calipers on the %s: %s', (intervalId, expectedText, fromMs, toMs) => {
  expect(explainSpan(intervalId, fromMs, toMs)).toContain(expectedText);
});

test('well-placed calipers need no explanation', () => {
  expect(explainSpan('pr', pWave.onsetMs + 10, qrs.onsetMs, true)).toBe('');
});

test('a right length between the wrong landmarks is pointed out', () => {
  expect(explainSpan('pr', pWave.onsetMs + 45, peakMs, true)).toContain('passes, but you started');
});

test('a typed value is traced to the landmark that would give it', () => {
  const measurement = { fromMs: null, durationMs: qrs.onsetMs - pWave.endMs };
  expect(explainMeasurement(strip, beat, { intervalId: 'pr', measurement })).toContain(
    'You may have started late, at the end of the P wave',
  );
});

test.each([
  ['atrialFibrillation', 'fibrillatory waves'],
  ['idioventricular', 'starts in the ventricles'],
  ['normalSinus', 'so it has a PR'],
])('"no PR" in %s is answered with "%s"', (rhythmId, expectedText) => {
  const otherStrip = createStrip(rhythmId);
  const measured = { intervalId: 'pr', measurement: NO_PR_MEASUREMENT };
  expect(explainMeasurement(otherStrip, otherStrip.beats[1], measured)).toContain(expectedText);
});
