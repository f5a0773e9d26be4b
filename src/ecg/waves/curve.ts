export const SAMPLE_RATE_HZ = 250;
export const SAMPLE_PERIOD_MS = 1000 / SAMPLE_RATE_HZ;

export interface Knot {
  readonly timeMs: number;
  readonly mv: number;
}

/** Knots in time order. */
export type Curve = readonly Knot[];

export function joinCurves(curves: readonly Curve[]): Curve {
  // Several times faster than Array.prototype.flat.
  return ([] as Knot[]).concat(...curves);
}

function getSlope(start: Knot, end: Knot | undefined): number {
  return end ? (end.mv - start.mv) / (end.timeMs - start.timeMs) : 0;
}

/** The harmonic mean of the two slopes, or zero at an extremum. This prevents overshoot. */
function getTangent(slopeBefore: number, slopeAfter: number): number {
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

/**
 * Adds a monotone cubic spline to the samples that it spans. The spline stays between
 * neighboring knots, so a wave starts, peaks and ends exactly at its knots. `startMs` is the time of
 * the first sample.
 */
export function addCurve(samples: Float32Array, curve: Curve, startMs = 0): void {
  let start = curve[0];
  if (!start) return;
  let startTangent = 0;
  let slope = getSlope(start, curve[1]);
  let index = Math.max(0, Math.ceil((start.timeMs - startMs) / SAMPLE_PERIOD_MS));
  for (let knotIndex = 1; knotIndex < curve.length; knotIndex += 1) {
    const end = curve[knotIndex] as Knot;
    const widthMs = end.timeMs - start.timeMs;
    const nextSlope = getSlope(end, curve[knotIndex + 1]);
    const endTangent = getTangent(slope, nextSlope);
    const quadratic = (3 * slope - 2 * startTangent - endTangent) / widthMs;
    const cubic = (startTangent + endTangent - 2 * slope) / (widthMs * widthMs);
    const fromMs = start.timeMs - startMs;
    const toMs = end.timeMs - startMs;
    for (; index < samples.length && index * SAMPLE_PERIOD_MS < toMs; index += 1) {
      const ms = index * SAMPLE_PERIOD_MS - fromMs;
      (samples[index] as number) += start.mv + ms * (startTangent + ms * (quadratic + ms * cubic));
    }
    start = end;
    slope = nextSlope;
    startTangent = endTangent;
  }
}
