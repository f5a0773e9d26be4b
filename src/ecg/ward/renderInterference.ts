import { clampToRange, sampleJitter } from '@/ecg/timing/range';
import { addCurve, SAMPLE_PERIOD_MS, type Knot } from '@/ecg/waves/curve';
import { createRandom } from '@/random/mulberry32';

import type { Interference, MuscleNoise, NoiseBand } from './interference';

type GetLevel = (uniform: number, index: number) => number;

const FADE_IN_MS = 500;
/** Each maps a uniform value from -1 to 1 to a knot's level in that range. */
const PROFILES: Record<NoiseBand['profile'], GetLevel> = {
  even: (uniform) => uniform,
  sporadic: (uniform) => uniform * uniform * uniform,
  bursts: (uniform) => uniform * uniform * uniform * uniform,
  rhythmic: (uniform, index) => (index % 2 === 0 ? 0.7 : -0.7) + 0.3 * uniform,
};
/** One cycle of 50 Hz is five samples. */
const HUM_CYCLE = [0, 0.951, 0.588, -0.588, -0.951];
/** The RMS of u * |u|, for u uniform between -1 and 1. */
const WHITE_NOISE_RMS = Math.sqrt(1 / 5);

function addBand(samples: Float32Array, band: NoiseBand, startMs: number): void {
  const { seed, spacingMs, limit, startsAtLeftEdge } = band;
  const getLevel = PROFILES[band.profile];
  // A spline's slope depends on the knots on both sides, so two lie beyond each end.
  const firstIndex = Math.floor(startMs / spacingMs) - 2;
  const lastIndex = (startMs + samples.length * SAMPLE_PERIOD_MS) / spacingMs + 2;
  const random = createRandom(seed, 2 * firstIndex);
  const knots: Knot[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const timeMs = (index + 0.6 * random()) * spacingMs;
    const gain = startsAtLeftEdge ? clampToRange((index * spacingMs) / FADE_IN_MS, [0, 1]) : 1;
    const level = getLevel(sampleJitter(random, 1), index + seed);
    knots.push({ timeMs, mv: limit * level * gain });
  }
  addCurve(samples, knots, startMs);
}

function addMuscleNoise(samples: Float32Array, muscle: MuscleNoise, firstIndex: number): void {
  const random = createRandom(muscle.seed, firstIndex);
  const feedback = 2 * muscle.poleRadius * muscle.poleCosine;
  const damping = muscle.poleRadius * muscle.poleRadius;
  const lagOneCorrelation = feedback / (1 + damping);
  const filterLoss = (1 - damping * damping) * (1 - lagOneCorrelation * lagOneCorrelation);
  const whiteLimitMv = (muscle.rmsMv * Math.sqrt(filterLoss)) / WHITE_NOISE_RMS;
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
  { steadyBands, rippleBands, muscle, bursts, humMv }: Interference,
  startMs: number,
  endMs: number,
): Float32Array {
  const samples = new Float32Array((endMs - startMs) / SAMPLE_PERIOD_MS);
  const firstIndex = startMs / SAMPLE_PERIOD_MS;
  const burstGains = new Float32Array(samples.length).fill(1);
  addBand(burstGains, bursts, startMs);
  addMuscleNoise(samples, muscle, firstIndex);
  for (const band of rippleBands) addBand(samples, band, startMs);
  const humPhase = (firstIndex % HUM_CYCLE.length) + HUM_CYCLE.length;
  for (let index = 0; index < samples.length; index += 1) {
    const hum = HUM_CYCLE[(humPhase + index) % HUM_CYCLE.length] as number;
    samples[index] = (samples[index] as number) * (burstGains[index] as number) + humMv * hum;
  }
  for (const band of steadyBands) addBand(samples, band, startMs);
  return samples;
}
