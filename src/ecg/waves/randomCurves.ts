import { sampleJitter } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';

import type { Curve, Knot } from './curve';

const PERIOD_DRIFT = 0.12;
const PERIOD_JITTER = 0.3;
const HEIGHT_DRIFT = 0.3;
const HEIGHT_JITTER = 0.45;
const DRIFT_STEP = 0.7;

/** A smooth random curve between -limitMv and limitMv, with knots about `spacingMs` apart. */
export function sampleNoiseCurve(
  random: Random,
  spacingMs: number,
  limitMv: number,
  durationMs: number,
): Curve {
  const knots: Knot[] = [];
  let timeMs = -spacingMs * random();
  while (timeMs < durationMs + 1.5 * spacingMs) {
    knots.push({ timeMs, mv: sampleJitter(random, limitMv) });
    timeMs += spacingMs * (0.5 + random());
  }
  return knots;
}

/** One step of a random walk that is reflected at -1 and 1. */
function stepDrift(random: Random, drift: number): number {
  const next = drift + sampleJitter(random, DRIFT_STEP);
  return Math.abs(next) > 1 ? 2 * Math.sign(next) - next : next;
}

/**
 * Alternate crests and troughs within limitMv. Their spacing and height follow random walks,
 * because a periodic envelope would look like torsades de pointes.
 */
export function sampleOscillation(
  random: Random,
  frequencyHz: number,
  limitMv: number,
  durationMs: number,
): Curve {
  const halfPeriodMs = 500 / frequencyHz;
  const knots: Knot[] = [];
  let periodDrift = sampleJitter(random, 1);
  let heightDrift = sampleJitter(random, 1);
  let timeMs = -2 * halfPeriodMs * random();
  while (timeMs < durationMs + 2 * halfPeriodMs) {
    const sign = knots.length % 2 === 0 ? 1 : -1;
    const envelopeMv = limitMv * (1 + HEIGHT_DRIFT * (heightDrift - 1));
    knots.push({ timeMs, mv: sign * envelopeMv * (1 - HEIGHT_JITTER * random()) });
    periodDrift = stepDrift(random, periodDrift);
    heightDrift = stepDrift(random, heightDrift);
    timeMs += halfPeriodMs * (1 + PERIOD_DRIFT * periodDrift + sampleJitter(random, PERIOD_JITTER));
  }
  return knots;
}
