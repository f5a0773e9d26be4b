import {
  sampleJitter,
  sampleQuantiles,
  sampleRange,
  type Quantiles,
  type Range,
} from '@/ecg/timing/range';
import { addCurve, SAMPLE_PERIOD_MS, type Knot } from '@/ecg/waves/curve';
import { createRandom, type Random } from '@/random/mulberry32';
import { sampleSeed } from '@/random/sampling';

import type { LegibilityLimits } from './legibilityLimits';

/** A smooth random curve within limitMv, with knots about spacingMs apart. */
interface NoiseBand {
  readonly seed: number;
  readonly spacingMs: number;
  readonly limitMv: number;
  /** Crests and troughs alternate, as in a tremor. */
  readonly isRhythmic?: boolean;
}

/** White noise through a two-pole resonator, which stands for the recorder's filter. */
interface MuscleNoise {
  readonly seed: number;
  readonly rmsMv: number;
  readonly poleRadius: number;
  readonly poleCosine: number;
}

/** Every part is a function of time, so a trace can be extended to the left without a seam. */
export interface Interference {
  readonly wanderBands: readonly NoiseBand[];
  readonly rippleBands: readonly NoiseBand[];
  readonly muscle: MuscleNoise;
  /** Ripple and muscle noise swell together as the patient moves. */
  readonly activity: NoiseBand;
  readonly humMv: number;
}

const WANDER_LIMIT_MV: Quantiles = [0.012, 0.025, 0.035, 0.05, 0.07, 0.1, 0.15, 0.3];
const HEAVY_WANDER_GAIN = 2.5;
const MOTION_FRACTION_OF_WANDER: Range = [0.15, 0.5];
const MUSCLE_RMS_MV: Quantiles = [0.0025, 0.005, 0.007, 0.009, 0.011, 0.014, 0.019, 0.034];
const MAX_MUSCLE_FRACTION_OF_P = 0.2;
const POLE_RADIUS: Range = [0.2, 0.65];
const POLE_COSINE: Range = [0.25, 0.8];
const RIPPLE_FLOOR_MV: Range = [0.002, 0.012];
const RIPPLE_FRACTION_OF_MUSCLE: Range = [0.4, 1.2];
const MAX_RIPPLE_FRACTION_OF_P = 0.22;
const QUIET = { maxRippleMv: 0.018, maxMotionMv: 0.05, maxMuscleRmsMv: 0.016 };
const ACTIVITY_DEPTH: Quantiles = [0.1, 0.2, 0.35, 0.8];
const TREMOR = { probability: 0.1, halfPeriodMs: [60, 100], fractionOfP: 0.16 } as const;
const HUM = { probability: 0.12, mv: [0.006, 0.024] } as const;
/** One cycle of 50 Hz is five samples. */
const HUM_CYCLE = [0, 0.951, 0.588, -0.588, -0.951];
/** The RMS of u * |u|, for u uniform between -1 and 1. */
const WHITE_NOISE_RMS = Math.sqrt(1 / 5);

function sampleBand(random: Random, spacingMs: Range, limitMv: number): NoiseBand {
  return { seed: sampleSeed(random), spacingMs: sampleRange(random, spacingMs), limitMv };
}

/** Slow drift from breathing, and the quicker sway of an electrode. */
function sampleWanderBands(random: Random, limits: LegibilityLimits): NoiseBand[] {
  const gain = limits.allowsHeavyMotion ? HEAVY_WANDER_GAIN : 1;
  const driftMv = gain * sampleQuantiles(random, WANDER_LIMIT_MV);
  const motionMv = driftMv * sampleRange(random, MOTION_FRACTION_OF_WANDER);
  const maxMotionMv = limits.needsQuietBaseline ? QUIET.maxMotionMv : Infinity;
  return [
    sampleBand(random, [1100, 2200], driftMv),
    sampleBand(random, [320, 520], Math.min(motionMv, maxMotionMv)),
  ];
}

function sampleRippleBands(
  random: Random,
  { needsQuietBaseline }: LegibilityLimits,
  muscleRmsMv: number,
  pMv: number,
): NoiseBand[] {
  const limitMv = Math.min(
    sampleRange(random, RIPPLE_FLOOR_MV) +
      muscleRmsMv * sampleRange(random, RIPPLE_FRACTION_OF_MUSCLE),
    needsQuietBaseline ? QUIET.maxRippleMv : MAX_RIPPLE_FRACTION_OF_P * pMv,
  );
  const slow = sampleBand(random, [90, 150], limitMv);
  const fast = sampleBand(random, [26, 40], 0.8 * limitMv);
  const tremor = sampleBand(random, TREMOR.halfPeriodMs, TREMOR.fractionOfP * pMv);
  const hasTremor = random() < TREMOR.probability && !needsQuietBaseline;
  return [hasTremor ? { ...tremor, isRhythmic: true } : slow, fast];
}

/** A patient with small P waves gets a cleaner trace, so that noise does not hide them. */
export function sampleInterference(
  random: Random,
  limits: LegibilityLimits,
  pMv: number,
): Interference {
  const rmsMv = Math.min(
    sampleQuantiles(random, MUSCLE_RMS_MV),
    limits.needsQuietBaseline ? QUIET.maxMuscleRmsMv : MAX_MUSCLE_FRACTION_OF_P * pMv,
  );
  return {
    wanderBands: sampleWanderBands(random, limits),
    rippleBands: sampleRippleBands(random, limits, rmsMv, pMv),
    muscle: {
      seed: sampleSeed(random),
      rmsMv,
      poleRadius: sampleRange(random, POLE_RADIUS),
      poleCosine: sampleRange(random, POLE_COSINE),
    },
    activity: sampleBand(random, [250, 900], sampleQuantiles(random, ACTIVITY_DEPTH)),
    humMv: random() < HUM.probability ? sampleRange(random, HUM.mv) : 0,
  };
}

function addBand(samples: Float32Array, band: NoiseBand, startMs: number): void {
  const { seed, spacingMs, limitMv, isRhythmic } = band;
  // A spline's slope depends on the knots on both sides, so two lie beyond each end.
  const firstIndex = Math.floor(startMs / spacingMs) - 2;
  const lastIndex = (startMs + samples.length * SAMPLE_PERIOD_MS) / spacingMs + 2;
  const random = createRandom(seed, 2 * firstIndex);
  const knots: Knot[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const timeMs = (index + 0.6 * random()) * spacingMs;
    const level = sampleJitter(random, 1);
    const sign = index % 2 === 0 ? 1 : -1;
    knots.push({ timeMs, mv: limitMv * (isRhythmic ? 0.7 * sign + 0.3 * level : level) });
  }
  addCurve(samples, knots, startMs);
}

function addMuscleNoise(samples: Float32Array, muscle: MuscleNoise, firstIndex: number): void {
  const random = createRandom(muscle.seed, firstIndex);
  const feedback = 2 * muscle.poleRadius * muscle.poleCosine;
  const damping = muscle.poleRadius * muscle.poleRadius;
  const lagOne = feedback / (1 + damping);
  const filterLoss = Math.sqrt((1 - damping * damping) * (1 - lagOne * lagOne));
  const whiteLimitMv = (muscle.rmsMv * filterLoss) / WHITE_NOISE_RMS;
  let lastMv = 0;
  let secondLastMv = 0;
  for (let index = 0; index < samples.length; index += 1) {
    const uniform = 2 * random() - 1;
    const whiteMv = whiteLimitMv * uniform * Math.abs(uniform);
    const noiseMv = whiteMv + feedback * lastMv - damping * secondLastMv;
    (samples[index] as number) += noiseMv;
    secondLastMv = lastMv;
    lastMv = noiseMv;
  }
}

/** The trace without the heart, from startMs to endMs. */
export function renderInterference(
  { wanderBands, rippleBands, muscle, activity, humMv }: Interference,
  startMs: number,
  endMs: number,
): Float32Array {
  const samples = new Float32Array((endMs - startMs) / SAMPLE_PERIOD_MS);
  const firstIndex = startMs / SAMPLE_PERIOD_MS;
  const swells = new Float32Array(samples.length);
  addBand(swells, activity, startMs);
  addMuscleNoise(samples, muscle, firstIndex);
  for (const band of rippleBands) addBand(samples, band, startMs);
  const humPhase = (firstIndex % HUM_CYCLE.length) + HUM_CYCLE.length;
  for (let index = 0; index < samples.length; index += 1) {
    const hum = HUM_CYCLE[(humPhase + index) % HUM_CYCLE.length] as number;
    samples[index] = (samples[index] as number) * (1 + (swells[index] as number)) + humMv * hum;
  }
  for (const band of wanderBands) addBand(samples, band, startMs);
  return samples;
}
