import { judgeInterval } from './judgeInterval';

function judgeBeat(
  intervalId,
  { prMs = 160, qrsMs = 80, qtMs = 400, rrMs = [1000, 1000], unit = 'ms' },
) {
  const beats = [0, rrMs[0], rrMs[0] + rrMs[1]].map((onsetMs) => ({
    prMs,
    morphology: qrsMs < 120 ? 'narrow' : 'bundleBranchBlock',
    peakMs: onsetMs + 40,
    qrs: { onsetMs, endMs: onsetMs + qrsMs },
    tWave: { endMs: onsetMs + qtMs },
  }));
  const strip = { beats, rrMs, pWaves: [], flutterWaves: [], pacingSpikes: [], artifacts: [] };
  return judgeInterval(strip, beats[1], intervalId, unit);
}

test.each([
  ['pr', { prMs: 118 }, 'short'],
  ['pr', { prMs: 120 }, 'normal'],
  ['pr', { prMs: 200 }, 'normal'],
  ['pr', { prMs: 202 }, 'prolonged'],
  ['qrs', { qrsMs: 118 }, 'narrow'],
  ['qrs', { qrsMs: 120 }, 'wide'],
  ['qt', { qtMs: 340 }, 'short'],
  ['qt', { qtMs: 440 }, 'normal'],
  ['qt', { qtMs: 460 }, 'borderline'],
  ['qt', { qtMs: 470 }, 'prolonged'],
  ['qt', { qtMs: 400, rrMs: [640, 640] }, 'prolonged'],
  ['qt', { qtMs: 360, rrMs: [700, 1000] }, 'probably normal'],
  ['qt', { qtMs: 460, rrMs: [700, 1000] }, 'possibly long'],
  ['qt', { qtMs: 480, qrsMs: 160 }, 'with a wide QRS'],
])('the %s of %j is %s', (intervalId, values, expectedSummary) => {
  expect(judgeBeat(intervalId, values).summary).toBe(expectedSummary);
});

test.each([
  ['ms', 'QTc = 380 ÷ √0.74 = 442 ms'],
  ['s', 'QTc = 0.38 ÷ √0.74 = 0.442 s'],
])('the working in %s is %s', (unit, expectedWorking) => {
  expect(judgeBeat('qt', { qtMs: 380, rrMs: [740, 740], unit }).working).toBe(expectedWorking);
});

test('an irregular strip gets no QTc', () => {
  expect(judgeBeat('qt', { rrMs: [700, 1000] }).working).toBeUndefined();
});

test('a QTc over 500 ms warns of torsades', () => {
  expect(judgeBeat('qt', { qtMs: 510 }).reason).toContain('torsades');
});

test.each([
  [500, 'probably shorter'],
  [1500, 'probably longer'],
])('at an R-R of %d ms the true QTc is %s', (rrMs, expectedText) => {
  expect(judgeBeat('qt', { rrMs: [rrMs, rrMs] }).reason).toContain(expectedText);
});
