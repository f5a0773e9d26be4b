import { sampleJitter } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';

import type { Knot } from './curve';

/** A point of a wave: how far through its span (0 to 1), and its voltage before any gain. */
type ShapePoint = readonly [fraction: number, level: number];

export type WaveShape = readonly ShapePoint[];

const BEAT_TO_BEAT_JITTER = 0.03;

export function scaleWaveShape(shape: WaveShape, gain: number): WaveShape {
  return shape.map(([fraction, level]) => [fraction, gain * level]);
}

/** One occurrence of a shape. Each point varies slightly, since no two real beats are the same. */
export function sampleWave(
  random: Random,
  shape: WaveShape,
  fromMs: number,
  toMs: number,
  gain: number,
): Knot[] {
  return shape.map((point) => ({
    timeMs: fromMs + point[0] * (toMs - fromMs),
    mv: point[1] * gain * (1 + sampleJitter(random, BEAT_TO_BEAT_JITTER)),
  }));
}
