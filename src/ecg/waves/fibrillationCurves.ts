import type { Fibrillation } from '@/ecg/timing/layout';
import { sampleJitter } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';

import type { Curve, Knot } from './curve';

/** Wavefronts at unrelated frequencies interfere, so their sum never repeats. */
const WAVEFRONTS = [
  { frequencyRatio: 1, amplitudeRatio: 0.5 },
  { frequencyRatio: 1.8, amplitudeRatio: 0.16 },
  { frequencyRatio: 0.55, amplitudeRatio: 0.16 },
];
const PERIOD_DRIFT = 0.15;
const PERIOD_JITTER = 0.3;
const DRIFT_STEP = 0.5;

/** One step of a random walk that is reflected at -1 and 1. */
function stepDrift(random: Random, drift: number): number {
  const next = drift + sampleJitter(random, DRIFT_STEP);
  return Math.abs(next) > 1 ? 2 * Math.sign(next) - next : next;
}

/** Alternate crests and troughs, whose spacing and height both drift and jitter. */
function sampleOscillation(
  random: Random,
  frequencyHz: number,
  maxMv: number,
  durationMs: number,
): Curve {
  const halfPeriodMs = 500 / frequencyHz;
  const knots: Knot[] = [];
  let periodDrift = sampleJitter(random, 1);
  let heightDrift = sampleJitter(random, 1);
  let timeMs = -2 * halfPeriodMs * random();
  while (timeMs < durationMs + 2 * halfPeriodMs) {
    const sign = knots.length % 2 === 0 ? 1 : -1;
    knots.push({ timeMs, mv: sign * maxMv * (0.75 + 0.25 * heightDrift) * (1 - 0.55 * random()) });
    periodDrift = stepDrift(random, periodDrift);
    heightDrift = stepDrift(random, heightDrift);
    timeMs += halfPeriodMs * (1 + PERIOD_DRIFT * periodDrift + sampleJitter(random, PERIOD_JITTER));
  }
  return knots;
}

export function sampleFibrillationCurves(
  random: Random,
  { frequencyHz, peakToPeakMv }: Fibrillation,
  durationMs: number,
): Curve[] {
  return WAVEFRONTS.map(({ frequencyRatio, amplitudeRatio }) =>
    sampleOscillation(
      random,
      frequencyHz * frequencyRatio,
      peakToPeakMv * amplitudeRatio,
      durationMs,
    ),
  );
}
