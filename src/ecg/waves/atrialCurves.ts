import type { PWave, WaveSpan } from '@/ecg/strip';
import { sampleJitter, sampleNearMinimum, sampleRange, type Range } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';
import { sampleUniform } from '@/random/sampling';

import type { Curve } from './curve';
import { stretchShape, type WaveShape } from './waveShape';

const UPRIGHT_P_MV: Range = [0.1, 0.19];
const INVERTED_P_MV: Range = [-0.2, -0.13];
const FLUTTER_PEAK_TO_PEAK_MV: Range = [0.2, 0.3];
const GAIN_JITTER = 0.05;

/** A P wave of unit height, then the shallow opposite wave of atrial repolarisation. */
function samplePShape(random: Random): WaveShape {
  const peak = sampleUniform(random, 0.42, 0.62);
  const repolarizationLevel = -sampleUniform(random, 0.05, 0.25);
  return [
    [0, 0],
    [0.15, sampleUniform(random, 0.24, 0.38)],
    [peak - 0.15, sampleUniform(random, 0.62, 0.9)],
    [peak, 1],
    [0.82, sampleUniform(random, 0.3, 0.5)],
    [1, repolarizationLevel / 2],
    [1.6, repolarizationLevel],
    [3.8, 0],
  ];
}

export function samplePWaveCurves(random: Random, pWaves: readonly PWave[]): Curve[] {
  const shape = samplePShape(random);
  const heightMv = {
    upright: sampleNearMinimum(random, UPRIGHT_P_MV),
    inverted: sampleRange(random, INVERTED_P_MV),
  };
  return pWaves.map(({ onsetMs, endMs, polarity }) => {
    const gain = heightMv[polarity] * (1 + sampleJitter(random, GAIN_JITTER));
    return stretchShape(shape, onsetMs, endMs, gain);
  });
}

/** One unbroken sawtooth: a gentle slope, a steeper fall to the tip, and a quick rise. */
export function sampleFlutterCurve(random: Random, flutterWaves: readonly WaveSpan[]): Curve {
  const peakToPeakMv = sampleRange(random, FLUTTER_PEAK_TO_PEAK_MV);
  const shape: WaveShape = [
    [0.25, sampleUniform(random, -0.14, 0)],
    [0.5, -0.56],
    [sampleUniform(random, 0.74, 0.82), 0.44],
    [1, sampleUniform(random, 0.2, 0.3)],
  ];
  return flutterWaves.flatMap(({ onsetMs, endMs }) =>
    stretchShape(shape, onsetMs, endMs, peakToPeakMv * (1 + sampleJitter(random, GAIN_JITTER))),
  );
}
