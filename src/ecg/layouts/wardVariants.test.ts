import { getDifferences, getSpread } from '@/ecg/timing/intervals';
import { getMidpointMs } from '@/ecg/waveSpan';
import {
  applyHighPass,
  applyLowPass,
  getPeakToPeakBySecond,
  getPeriodicity,
} from '@test/strips/signalAnalysis';
import { getMean } from '@test/strips/statistics';
import { expectWithin } from '@test/strips/stripAssertions';
import { getCachedStrip } from '@test/strips/stripCache';
import { listClearFlutterWaves, sliceWave } from '@test/strips/waveMeasures';

/** The same sample of Ward strips in every test: 80 of six seconds and 40 of ten. */
function listStrips(rhythmId, count = 120) {
  return Array.from({ length: count }, (_, seed) =>
    getCachedStrip(rhythmId, seed, seed % 3 === 0 ? 10 : 6, 'ward'),
  );
}

/** N for each sinus beat and V for each PVC. */
const formatBeats = ({ beats }) =>
  beats.map(({ isPremature }) => (isPremature ? 'V' : 'N')).join('');
/** C for each conducted P wave and B for each blocked one. */
const formatPWaves = ({ pWaves }) =>
  pWaves.map(({ conduction }) => (conduction === 'blocked' ? 'B' : 'C')).join('');
const cropToSixSeconds = ({ beats, pWaves }) => ({
  beats: beats.filter(({ peakMs }) => peakMs < 6000),
  pWaves: pWaves.filter(({ endMs }) => endMs < 6000),
});
const getRatios = ({ rrMs, atrialRateBpm }) => rrMs.map((ms) => (ms * atrialRateBpm) / 60_000);
const countRatios = (strip) => new Set(getRatios(strip).map(Math.round)).size;
const hasChangingGroups = (strip) => new Set(formatPWaves(strip).split('B').slice(1, -1)).size > 1;
const hasROnT = ({ beats }) =>
  beats.some(({ qrs }, index) => qrs.onsetMs < beats[index - 1]?.tWave.endMs - 30);
const hasLatePWaves = ({ pWaves, beats }) =>
  pWaves.length > 0 &&
  beats.every(({ qrs }) =>
    pWaves.every((pWave) => Math.abs(getMidpointMs(pWave) - getMidpointMs(qrs)) > 60),
  );

function hasInterpolatedPvc(strip) {
  const ppMs = getDifferences(strip.pWaves.map(({ onsetMs }) => onsetMs));
  return /NN/.test(formatBeats(strip)) && getSpread(ppMs) < 100;
}

test.each([
  ['sinusBradycardia', 'a rate of 56 or more', ({ rateBpm }) => rateBpm >= 56],
  ['sinusBradycardia', 'a rate under 40', ({ rateBpm }) => rateBpm < 40],
  ['sinusTachycardia', 'a rate of 104 or less', ({ rateBpm }) => rateBpm <= 104],
  ['sinusTachycardia', 'a rate over 135', ({ rateBpm }) => rateBpm > 135],
  ['atrialFibrillation', 'a slow response', ({ rateBpm }) => rateBpm <= 55],
  ['atrialFibrillation', 'a very rapid response', ({ rateBpm }) => rateBpm >= 145],
  ['atrialFibrillation', 'a wide QRS', ({ qrsMs }) => qrsMs >= 140],
  ['atrialFlutter', 'variable conduction', (strip) => countRatios(strip) > 1],
  ['atrialFlutter', 'an atrial rate under 280', ({ atrialRateBpm }) => atrialRateBpm < 280],
  ['svt', 'a rate of 155 or less', ({ rateBpm }) => rateBpm <= 155],
  ['svt', 'a P wave after the QRS', hasLatePWaves],
  ['pvc', 'continuous bigeminy', (strip) => /^(NV)+N$/.test(formatBeats(strip))],
  ['pvc', 'trigeminy', (strip) => /VNNVNNV/.test(formatBeats(strip))],
  ['pvc', 'quadrigeminy', (strip) => /VNNNVNNNV/.test(formatBeats(strip))],
  ['pvc', 'a couplet', (strip) => /VV/.test(formatBeats(strip))],
  ['pvc', 'two foci', ({ beats }) => new Set(beats.map(({ morphology }) => morphology)).size === 3],
  ['pvc', 'R on T', hasROnT],
  ['pvc', 'an interpolated beat', hasInterpolatedPvc],
  ['ventricularTachycardia', 'a rate under 140', ({ rateBpm }) => rateBpm < 140],
  ['ventricularTachycardia', 'a rate over 200', ({ rateBpm }) => rateBpm > 200],
  ['ventricularFibrillation', 'fine waves', ({ fibrillation }) => fibrillation === 'fine'],
  ['firstDegreeBlock', 'a PR of 220', ({ prMs }) => prMs === 220],
  ['firstDegreeBlock', 'bradycardia', ({ rateBpm }) => rateBpm < 60],
  ['firstDegreeBlock', 'tachycardia', ({ rateBpm }) => rateBpm > 100],
  ['mobitzI', '6:5 conduction', (strip) => /CCCCCB/.test(formatPWaves(strip))],
  ['mobitzI', 'a changing ratio', hasChangingGroups],
  ['mobitzII', 'one isolated drop', (strip) => /^C+BC{6,}$/.test(formatPWaves(strip))],
  ['mobitzII', 'a changing ratio', hasChangingGroups],
  ['mobitzII', 'a long fixed PR', ({ prMs }) => prMs >= 220],
])('some %s strips have %s', (rhythmId, _variant, hasVariant) => {
  expect(listStrips(rhythmId).some(hasVariant)).toBe(true);
});

test.each([
  ['normalSinus', 'rateBpm', 62, 98],
  ['normalSinus', 'prMs', 128, 188],
  ['sinusBradycardia', 'rateBpm', 33, 57],
  ['sinusTachycardia', 'rateBpm', 103, 156],
  ['sinusTachycardia', 'prMs', 128, 188],
  ['atrialFibrillation', 'rateBpm', 42, 175],
  ['atrialFlutter', 'atrialRateBpm', 250, 335],
  ['svt', 'rateBpm', 152, 231],
  ['junctional', 'rateBpm', 41, 57],
  ['ventricularTachycardia', 'rateBpm', 125, 246],
  ['firstDegreeBlock', 'prMs', 220, 360],
  ['completeHeartBlock', 'rateBpm', 30, 54],
])('in %s, %s is %d to %d', (rhythmId, field, min, max) => {
  expectWithin(
    listStrips(rhythmId).map((strip) => strip[field]),
    min,
    max,
  );
});

test.each(['normalSinus', 'sinusBradycardia', 'sinusTachycardia', 'firstDegreeBlock'])(
  '%s stays short of sinus arrhythmia, whose R-R spans 120 ms',
  (rhythmId) => {
    expectWithin(
      listStrips(rhythmId).map(({ rrMs }) => Math.round(getSpread(rrMs))),
      0,
      90,
    );
  },
);

test('the R-R of AF spans over a quarter of its mean, however fast it runs', () => {
  const spreads = listStrips('atrialFibrillation').map(
    ({ rrMs }) => getSpread(rrMs) / getMean(rrMs),
  );
  expectWithin(spreads, 0.25, Infinity);
});

test('each R-R of flutter is a whole number of flutter waves', () => {
  const ratios = listStrips('atrialFlutter').flatMap(getRatios);
  expectWithin(
    ratios.map((ratio) => ratio - Math.round(ratio)),
    -0.15,
    0.15,
  );
});

test('at 2:1, each QRS ends a small box before the tip of the next flutter wave', () => {
  const strips = listStrips('atrialFlutter').filter((strip) => Math.max(...getRatios(strip)) < 2.5);
  const gapsMs = strips.flatMap(({ beats, flutterWaves }) => {
    const tipsMs = flutterWaves.map(getMidpointMs);
    return beats
      .slice(0, -1)
      .map(({ qrs }) => tipsMs.find((tipMs) => tipMs > qrs.onsetMs) - qrs.endMs);
  });
  expectWithin(gapsMs.map(Math.round), 40, Infinity);
});

test('variable flutter has waves over 2 mm, which is larger than coarse AF', () => {
  const sizesMv = listStrips('atrialFlutter')
    .filter((strip) => countRatios(strip) > 1)
    .map((strip) =>
      getMean(listClearFlutterWaves(strip).map((wave) => getSpread(sliceWave(strip, wave)))),
    );
  expectWithin(sizesMv, 0.2, Infinity);
});

test('SVT with a P wave after the QRS is too fast to be called junctional tachycardia', () => {
  const ratesBpm = listStrips('svt')
    .filter(hasLatePWaves)
    .map(({ rateBpm }) => rateBpm);
  expectWithin(ratesBpm, 181, Infinity);
});

test('PVCs come singly or in pairs, between sinus beats', () => {
  for (const strip of listStrips('pvc')) expect(formatBeats(strip)).toMatch(/^(N+VV?)+N+$/);
});

test('the marked six seconds hold a PVC and both its neighbors', () => {
  for (const strip of listStrips('pvc'))
    expect(formatBeats(cropToSixSeconds(strip))).toMatch(/NV+N/);
});

describe.each(['mobitzI', 'mobitzII'])('%s', (rhythmId) => {
  test('the marked six seconds hold two conducted beats, a drop and the next beat', () => {
    for (const strip of listStrips(rhythmId))
      expect(formatPWaves(cropToSixSeconds(strip))).toContain('CCBC');
  });

  test('conduction is never 2:1 or 3:1, which cannot be typed', () => {
    for (const strip of listStrips(rhythmId)) expect(formatPWaves(strip)).not.toMatch(/BC?B/);
  });

  test('the mean R-R gives the stated rate within 5%', () => {
    const ratios = listStrips(rhythmId).map(
      ({ rrMs, rateBpm }) => 60_000 / getMean(rrMs) / rateBpm,
    );
    expectWithin(ratios, 0.95, 1.05);
  });
});

test('the PR of Mobitz I grows by at least two small boxes', () => {
  const spreadsMs = listStrips('mobitzI').map(({ beats }) =>
    getSpread(beats.map(({ prMs }) => prMs)),
  );
  expectWithin(spreadsMs, 80, Infinity);
});

test('every second of VF shows over 1 mm from peak to trough', () => {
  expectWithin(
    listStrips('ventricularFibrillation').flatMap(getPeakToPeakBySecond),
    0.12,
    Infinity,
  );
});

test('regression: baseline drift does not make VF with waves of 2 mm borderline', () => {
  expect(getCachedStrip('ventricularFibrillation', 1378, 6, 'ward').fibrillation).toBe('fine');
});

test('no shape repeats in VF', () => {
  const strips = listStrips('ventricularFibrillation', 40);
  expectWithin(
    strips.map(({ samples }) => getPeriodicity([...samples])),
    0,
    0.75,
  );
});

test('asystole drifts by at least half a millimeter, unlike a loose lead', () => {
  const strips = listStrips('asystole', 40);
  expectWithin(
    strips.map(({ samples }) => getSpread(applyLowPass([...samples], 1))),
    0.05,
    1,
  );
});

test('ripple in asystole is under half of the finest VF', () => {
  const ripplesMv = listStrips('asystole', 40).map(({ samples }) =>
    getSpread(applyHighPass(applyLowPass([...samples], 8), 3)),
  );
  expectWithin(ripplesMv, 0, 0.06);
});
