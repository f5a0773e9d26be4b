import { generateStrip } from '@/ecg/generateStrip';
import { findUnambiguousStripKey } from '@/ecg/sampleStripKey';

import { eraseSpans, scaleVoltage, stretchTime } from './distortStrip';
import { getPaper } from './paper';
import { readStrip } from './readStrip';
import { drawTriangularPaper } from './triangularPaper';

function readName(strip) {
  return readStrip(getPaper(strip)).rhythmId;
}

function getQtSpan(beat) {
  return { onsetMs: beat.qrs.onsetMs, endMs: beat.tWave.endMs };
}

test.each([250, 360, 500])(
  'measures a trace of known intervals sampled at %d Hz',
  (sampleRateHz) => {
    const reading = readStrip(drawTriangularPaper(sampleRateHz));

    expect(reading).toMatchObject({ rhythmId: 'normalSinus', findings: { rateBpm: 75 } });
    expect(Math.abs(reading.prMs - 160)).toBeLessThanOrEqual(8);
    expect(Math.abs(reading.qrsMs - 80)).toBeLessThanOrEqual(8);
  },
);

describe.each([1, 2, 3])('a distorted strip of seed %d', (seed) => {
  function drawStrip(rhythmId) {
    return generateStrip(
      findUnambiguousStripKey({ rhythmId, seed, durationS: 6, level: 'textbook' }),
    );
  }

  test.each([
    ['sinusBradycardia', 'junctional'],
    ['normalSinus', 'acceleratedJunctional'],
    ['bundleBranchBlock', 'acceleratedIdioventricular'],
    ['multifocalAtrialTachycardia', 'atrialFibrillation'],
    ['ventricularStandstill', 'asystole'],
  ])('%s without its P waves is %s', (rhythmId, expected) => {
    const strip = drawStrip(rhythmId);

    expect(readName(eraseSpans(strip, strip.pWaves))).toBe(expected);
  });

  test.each(['mobitzI', 'mobitzII', 'twoToOneBlock', 'completeHeartBlock'])(
    '%s without its unconducted P waves loses its name',
    (rhythmId) => {
      const strip = drawStrip(rhythmId);
      const unconducted = strip.pWaves.filter((wave) => wave.conduction !== 'conducted');

      expect(readName(eraseSpans(strip, unconducted))).not.toBe(rhythmId);
    },
  );

  test('a PAC without its P wave is a PJC', () => {
    const strip = drawStrip('pac');
    const earlyWaves = strip.pWaves.filter((wave) => wave.isPremature);

    expect(readName(eraseSpans(strip, earlyWaves))).toBe('pjc');
  });

  test.each([
    ['ventricularPaced', 'acceleratedIdioventricular'],
    ['avPaced', 'bundleBranchBlock'],
    ['failureToSense', 'pvc'],
  ])('%s without its spikes is %s', (rhythmId, expected) => {
    expect(readName({ ...drawStrip(rhythmId), pacingSpikes: [] })).toBe(expected);
  });

  test.each([
    ['normalSinus', 'mobitzII'],
    ['ventricularPaced', 'failureToCapture'],
  ])('%s with one QRS removed is %s', (rhythmId, expected) => {
    const strip = drawStrip(rhythmId);

    expect(readName(eraseSpans(strip, [getQtSpan(strip.beats[3])]))).toBe(expected);
  });

  test('a run of VT cut to two beats is PVCs', () => {
    const strip = drawStrip('vtRun');
    const run = strip.beats.filter((beat) => beat.isPremature);
    const laterBeats = { onsetMs: run[2].qrs.onsetMs, endMs: run.at(-1).tWave.endMs };

    expect(readName(eraseSpans(strip, [laterBeats]))).toBe('pvc');
  });

  test('torsades without its late T waves fits no rhythm', () => {
    const strip = drawStrip('torsades');
    const tWaves = strip.beats.filter((beat) => !beat.isPremature).map((beat) => beat.tWave);

    expect(readName(eraseSpans(strip, tWaves))).toBeNull();
  });

  test('sinus tachycardia stretched to 98 bpm is not a tachycardia', () => {
    const strip = drawStrip('sinusTachycardia');

    expect(readName(stretchTime(strip, strip.rateBpm / 98))).not.toBe('sinusTachycardia');
  });

  test('normal sinus stretched to a PR of 230 ms is first-degree block', () => {
    const strip = drawStrip('normalSinus');

    expect(readName(stretchTime(strip, 230 / strip.prMs))).toBe('firstDegreeBlock');
  });

  test('SVT stretched to 140 bpm is not SVT', () => {
    const strip = drawStrip('svt');

    expect(readName(stretchTime(strip, strip.rateBpm / 140))).not.toBe('svt');
  });

  test('flutter stretched to 220 waves a minute is not flutter', () => {
    const strip = drawStrip('atrialFlutter');

    expect(readName(stretchTime(strip, strip.atrialRateBpm / 220))).not.toBe('atrialFlutter');
  });

  test('VF at a twentieth of its gain is asystole', () => {
    expect(readName(scaleVoltage(drawStrip('ventricularFibrillation'), 0.05))).toBe('asystole');
  });

  test('normal sinus upside down fits no rhythm', () => {
    expect(readName(scaleVoltage(drawStrip('normalSinus'), -1))).toBeNull();
  });
});
