import type { Beat } from '@/ecg/strip';
import { sampleQuantiles, sampleRange, type Quantiles, type Range } from '@/ecg/timing/range';
import { sampleComplexShape } from '@/ecg/waves/complexShapes';
import type { ComplexShape, WaveShape } from '@/ecg/waves/waveShape';
import { hashText } from '@/random/hash';
import { createRandom, type Random } from '@/random/mulberry32';
import { sampleItem, sampleUniform } from '@/random/sampling';

const POSITIVE_FOCUS_PROBABILITY = 0.6;
const POSITIVE_PEAK_MV: Quantiles = [0.65, 1, 1.4, 1.9];
const NEGATIVE_PEAK_MV: Quantiles = [-1.5, -1, -0.65];
const T_FRACTION_OF_PEAK: Record<'isolated' | 'sustained', Range> = {
  isolated: [0.26, 0.52],
  sustained: [0.4, 0.72],
};

type SampleLimb = (draw: (min: number, max: number) => number) => WaveShape;

// Levels are fractions of the main deflection.

// prettier-ignore
const FIRST_LIMBS: Record<string, SampleLimb> = {
  slurred: (draw) => [[0.2, draw(0.1, 0.16)], [draw(0.5, 0.66), draw(0.32, 0.5)]],
  rounded: (draw) => [[0.22, draw(0.14, 0.24)], [0.65, draw(0.68, 0.84)]],
  notched: (draw) => [[0.18, 0.14], [draw(0.42, 0.5), draw(0.48, 0.6)], [0.66, draw(0.5, 0.64)]],
  withOppositeWave: (draw) => [[draw(0.22, 0.36), draw(-0.28, -0.1)], [0.7, draw(0.45, 0.65)]],
};

// prettier-ignore
const SECOND_LIMBS: Record<string, SampleLimb> = {
  steep: (draw) => [[draw(0.3, 0.42), draw(0.35, 0.5)], [0.8, draw(0, 0.08)]],
  rounded: (draw) => [[draw(0.3, 0.4), draw(0.66, 0.8)], [0.8, draw(0.02, 0.14)]],
  notched: (draw) => [[0.3, draw(0.5, 0.66)], [draw(0.44, 0.52), draw(0.46, 0.62)], [0.84, 0.06]],
};

/** A complex of unit height that starts in a ventricle. Its T wave points the other way. */
function sampleFocusShape(random: Random, isSustained: boolean): ComplexShape {
  const draw = (min: number, max: number): number => sampleUniform(random, min, max);
  const t = -sampleRange(random, T_FRACTION_OF_PEAK[isSustained ? 'sustained' : 'isolated']);
  const tPeak = isSustained ? draw(0.32, 0.52) : draw(0.52, 0.64);
  const jFraction = isSustained ? draw(0.4, 0.7) : draw(0.25, 0.5);
  // In a run, each T wave leads straight into the next complex.
  const onsetLevel = isSustained ? t * draw(0.05, 0.35) : 0;
  // prettier-ignore
  const tEnd: WaveShape = isSustained
    ? [[0.8, onsetLevel + t * draw(0.2, 0.32)]]
    : [[0.83, t * draw(0.32, 0.46)], [1, 0.05 * t], [1.3, 0]];
  return {
    initial: [[0, onsetLevel], ...sampleItem(random, Object.values(FIRST_LIMBS))(draw), [1, 1]],
    terminal: sampleItem(random, Object.values(SECOND_LIMBS))(draw),
    repolarization: [
      [0, t * jFraction],
      [0.42 * tPeak, t * (jFraction + (1 - jFraction) * draw(0.3, 0.55))],
      [tPeak, t],
      ...tEnd,
    ],
  };
}

function scaleShape({ initial, terminal, repolarization }: ComplexShape, gain: number) {
  const scaleWave = (wave: WaveShape): WaveShape =>
    wave.map(([fraction, level]) => [fraction, gain * level]);
  return {
    initial: scaleWave(initial),
    terminal: scaleWave(terminal),
    repolarization: scaleWave(repolarization),
  };
}

/** Each morphology has its own stream, so its shape does not depend on what else is drawn. */
export function sampleWideComplex(seed: number, beat: Beat, narrowSizeMv: number): ComplexShape {
  const { morphology } = beat;
  const random = createRandom(hashText(`${morphology}:${seed}`));
  const isFocusPositive = createRandom(seed)() < POSITIVE_FOCUS_PROBABILITY;
  if (morphology !== 'ectopic' && morphology !== 'secondEctopic' && morphology !== 'sustained') {
    const gain = Math.sqrt(Math.sqrt(narrowSizeMv));
    return scaleShape(sampleComplexShape(random, beat, isFocusPositive), gain);
  }
  const isPositive = isFocusPositive !== (morphology === 'secondEctopic');
  const peakMv = sampleQuantiles(random, isPositive ? POSITIVE_PEAK_MV : NEGATIVE_PEAK_MV);
  return scaleShape(sampleFocusShape(random, morphology === 'sustained'), peakMv);
}
