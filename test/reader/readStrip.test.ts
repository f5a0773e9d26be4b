import { generateStrip } from '@/ecg/generateStrip';

import { eraseSpans, scaleVoltage, stretchTime } from './distortStrip';
import { readStrip } from './readStrip';

function readName({ samples, sampleRateHz }) {
  return readStrip(samples, sampleRateHz).rhythmId;
}

function getQtSpan(beat) {
  return { onsetMs: beat.qrs.onsetMs, endMs: beat.tWave.endMs };
}

/** Triangular waves at 75 bpm, with a PR of 160 ms and a QRS of 80 ms. */
function drawTriangularTrace(sampleRateHz) {
  const waves = [
    { onsetMs: 200, widthMs: 96, heightMv: 0.15 },
    { onsetMs: 360, widthMs: 80, heightMv: 1 },
    { onsetMs: 540, widthMs: 180, heightMv: 0.3 },
  ];
  return Array.from({ length: 6 * sampleRateHz }, (_, index) => {
    const timeMs = ((index * 1000) / sampleRateHz) % 800;
    const heightsMv = waves.map(
      ({ onsetMs, widthMs, heightMv }) =>
        heightMv * (1 - Math.abs((2 * (timeMs - onsetMs)) / widthMs - 1)),
    );
    return Math.max(0, ...heightsMv);
  });
}

test.each([250, 360, 500])(
  'measures a trace of known intervals sampled at %d Hz',
  (sampleRateHz) => {
    const reading = readStrip(drawTriangularTrace(sampleRateHz), sampleRateHz);

    expect(reading).toMatchObject({ rhythmId: 'normalSinus', rateBpm: 75 });
    expect(Math.abs(reading.prMs - 160)).toBeLessThanOrEqual(8);
    expect(Math.abs(reading.qrsMs - 80)).toBeLessThanOrEqual(8);
  },
);

describe.each([1, 2, 3])('a distorted strip of seed %d', (seed) => {
  test('sinus bradycardia without its P waves is junctional', () => {
    const strip = generateStrip({
      rhythmId: 'sinusBradycardia',
      seed,
      durationS: 6,
      level: 'textbook',
    });

    expect(readName(eraseSpans(strip, strip.pWaves))).toBe('junctional');
  });

  test('normal sinus without its P waves fits no rhythm', () => {
    const strip = generateStrip({ rhythmId: 'normalSinus', seed, durationS: 6, level: 'textbook' });

    expect(readName(eraseSpans(strip, strip.pWaves))).toBeNull();
  });

  test('complete block without its P waves is not complete block', () => {
    const strip = generateStrip({
      rhythmId: 'completeHeartBlock',
      seed,
      durationS: 6,
      level: 'textbook',
    });

    expect(readName(eraseSpans(strip, strip.pWaves))).not.toBe('completeHeartBlock');
  });

  test.each(['mobitzI', 'mobitzII'])(
    '%s without its blocked P waves loses its name',
    (rhythmId) => {
      const strip = generateStrip({ rhythmId, seed, durationS: 6, level: 'textbook' });
      const blockedWaves = strip.pWaves.filter((wave) => wave.conduction === 'blocked');

      expect(readName(eraseSpans(strip, blockedWaves))).not.toBe(rhythmId);
    },
  );

  test('normal sinus with one QRS removed is Mobitz II', () => {
    const strip = generateStrip({ rhythmId: 'normalSinus', seed, durationS: 6, level: 'textbook' });

    expect(readName(eraseSpans(strip, [getQtSpan(strip.beats[3])]))).toBe('mobitzII');
  });

  test('normal sinus with every QRS removed is asystole', () => {
    const strip = generateStrip({ rhythmId: 'normalSinus', seed, durationS: 6, level: 'textbook' });
    const spansBetweenPWaves = [...strip.pWaves, { onsetMs: 6000 }].map((wave, index) => ({
      onsetMs: strip.pWaves[index - 1]?.endMs ?? 0,
      endMs: wave.onsetMs,
    }));

    expect(readName(eraseSpans(strip, spansBetweenPWaves))).toBe('asystole');
  });

  test('sinus tachycardia stretched to 98 bpm is not a tachycardia', () => {
    const strip = generateStrip({
      rhythmId: 'sinusTachycardia',
      seed,
      durationS: 6,
      level: 'textbook',
    });

    expect(readName(stretchTime(strip, strip.rateBpm / 98))).not.toBe('sinusTachycardia');
  });

  test('normal sinus stretched to a PR of 230 ms is first-degree block', () => {
    const strip = generateStrip({ rhythmId: 'normalSinus', seed, durationS: 6, level: 'textbook' });

    expect(readName(stretchTime(strip, 230 / strip.prMs))).toBe('firstDegreeBlock');
  });

  test('SVT stretched to 140 bpm is not SVT', () => {
    const strip = generateStrip({ rhythmId: 'svt', seed, durationS: 6, level: 'textbook' });

    expect(readName(stretchTime(strip, strip.rateBpm / 140))).not.toBe('svt');
  });

  test('flutter stretched to 220 waves a minute is not flutter', () => {
    const strip = generateStrip({
      rhythmId: 'atrialFlutter',
      seed,
      durationS: 6,
      level: 'textbook',
    });

    expect(readName(stretchTime(strip, strip.atrialRateBpm / 220))).not.toBe('atrialFlutter');
  });

  test('VF at a twentieth of its gain is asystole', () => {
    const strip = generateStrip({
      rhythmId: 'ventricularFibrillation',
      seed,
      durationS: 6,
      level: 'textbook',
    });

    expect(readName(scaleVoltage(strip, 0.05))).toBe('asystole');
  });

  test('normal sinus upside down fits no rhythm', () => {
    expect(
      readName(
        scaleVoltage(
          generateStrip({ rhythmId: 'normalSinus', seed, durationS: 6, level: 'textbook' }),
          -1,
        ),
      ),
    ).toBeNull();
  });
});
