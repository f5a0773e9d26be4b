import type { AtrialFocus, PWave, WaveSpan } from '@/ecg/strip';
import type { RhythmLayout } from '@/ecg/timing/layout';
import { sampleJitter, sampleQuantiles, type Quantiles } from '@/ecg/timing/range';
import { joinCurves, type Curve } from '@/ecg/waves/curve';
import { sampleEctopicPShape } from '@/ecg/waves/ectopicPShapes';
import { sampleWave, type WaveShape } from '@/ecg/waves/waveShape';
import { hashText } from '@/random/hash';
import { createRandom, type Random } from '@/random/mulberry32';
import { sampleSeed, sampleUniform } from '@/random/sampling';

import { createEventRandom } from './eventRandom';
import type { LegibilityLimits } from './legibilityLimits';

export interface Atria {
  /** Determines the ectopic shapes and each wave's own variation. */
  readonly seed: number;
  readonly pMv: number;
  readonly pShape: WaveShape;
  readonly flutterMv: number;
  readonly flutterShape: WaveShape;
}

const P_MV: Quantiles = [0.065, 0.085, 0.098, 0.112, 0.13, 0.19];
const NOTCHED_P_PROBABILITY = 0.15;
const FLUTTER_PEAK_TO_PEAK_MV: Quantiles = [0.16, 0.19, 0.24, 0.33];
const RETROGRADE_P_GAIN = 0.78;
const GAIN_JITTER = 0.09;
/** A circuit that runs clockwise gives rounded upright waves, with a broad trough between them. */
// prettier-ignore
const UPRIGHT_FLUTTER_SHAPE: WaveShape = [[0.12, 0.36], [0.32, -0.28], [0.5, -0.42], [0.72, -0.22], [0.88, 0.38], [1, 0.58]];

/** A P wave of unit height, then the shallow opposite wave of atrial repolarization. */
function sampleSinusPShape(random: Random, allowsNotch: boolean): WaveShape {
  const peak = sampleUniform(random, 0.42, 0.62);
  const flankLevel = sampleUniform(random, 0.34, 0.48);
  const repolarizationLevel = sampleUniform(random, -0.55, -0.1);
  const isNotched = random() < NOTCHED_P_PROBABILITY && allowsNotch;
  const sampleShoulder = (): number => flankLevel + sampleUniform(random, 0.26, 0.46);
  // prettier-ignore
  const peakPoints: WaveShape = isNotched
    ? [[0.33, 0.92], [0.49, 0.76], [0.65, 1]]
    : [[peak - 0.14, sampleShoulder()], [peak, 1], [peak + 0.11, sampleShoulder()]];
  return [
    [0, 0],
    [0.13, flankLevel],
    ...peakPoints,
    [0.85, flankLevel],
    [1, repolarizationLevel * 0.35], // P end
    [1.7, repolarizationLevel],
    [3.8, 0],
  ];
}

/** From a sharp sawtooth to an almost even undulation. */
function sampleFlutterShape(random: Random): WaveShape {
  return [
    [0.27, sampleUniform(random, -0.26, 0.02)],
    [0.5, -0.56], // Tip
    [sampleUniform(random, 0.73, 0.81), sampleUniform(random, 0.32, 0.44)],
    [1, sampleUniform(random, 0.18, 0.38)],
  ];
}

export function sampleAtria(
  random: Random,
  { minPMv, allowsNotchedP, minFlutterMv }: LegibilityLimits,
  pWaveGain: number,
): Atria {
  return {
    seed: sampleSeed(random),
    pMv: Math.max(minPMv, pWaveGain * sampleQuantiles(random, P_MV)),
    pShape: sampleSinusPShape(random, allowsNotchedP),
    flutterMv: Math.max(minFlutterMv, sampleQuantiles(random, FLUTTER_PEAK_TO_PEAK_MV)),
    flutterShape: sampleFlutterShape(random),
  };
}

export function getAtrialCurves(atria: Atria, layout: RhythmLayout): Curve[] {
  const getCurve = (shape: WaveShape, { onsetMs, endMs }: WaveSpan, heightMv: number): Curve => {
    const random = createEventRandom(atria.seed, onsetMs);
    const gain = heightMv * (1 + sampleJitter(random, GAIN_JITTER));
    return sampleWave(random, shape, onsetMs, endMs, gain);
  };
  const ectopicShapes: Partial<Record<AtrialFocus, WaveShape>> = {};
  const getPCurve = (pWave: PWave): Curve => {
    const { focus } = pWave;
    if (focus === 'sinus') return getCurve(atria.pShape, pWave, atria.pMv);
    ectopicShapes[focus] ??= sampleEctopicPShape(
      createRandom(hashText(`${focus}:${atria.seed}`)),
      focus,
      atria.pMv,
    );
    return getCurve(
      ectopicShapes[focus],
      pWave,
      pWave.conduction === 'retrograde' ? RETROGRADE_P_GAIN : 1,
    );
  };
  const { pWaves, flutterWaves = [], areFlutterWavesUpright } = layout;
  const flutterShape = areFlutterWavesUpright ? UPRIGHT_FLUTTER_SHAPE : atria.flutterShape;
  return [
    ...pWaves.map(getPCurve),
    joinCurves([
      flutterWaves.slice(0, 1).map(({ onsetMs }) => ({ timeMs: onsetMs, mv: 0 })),
      ...flutterWaves.map((wave) => getCurve(flutterShape, wave, atria.flutterMv)),
    ]),
  ];
}
