export const SAMPLE_RATE_HZ = 250;
export const SAMPLE_PERIOD_MS = 1000 / SAMPLE_RATE_HZ;

export interface Knot {
  readonly timeMs: number;
  readonly mv: number;
}

/** Knots in time order. */
export type Curve = readonly Knot[];

/** The harmonic mean of the two secants, or zero at an extremum: this is what bars overshoot. */
function getTangent(previous: Knot, knot: Knot, next: Knot | undefined): number {
  if (!next) return 0;
  const slopeBefore = (knot.mv - previous.mv) / (knot.timeMs - previous.timeMs);
  const slopeAfter = (next.mv - knot.mv) / (next.timeMs - knot.timeMs);
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

/**
 * Adds a monotone cubic spline to the samples that it spans. The spline stays between
 * neighbouring knots, so the knots alone bound the trace.
 */
export function addCurve(samples: Float32Array, curve: Curve): void {
  let startTangent = 0;
  for (let knotIndex = 1; knotIndex < curve.length; knotIndex += 1) {
    const start = curve[knotIndex - 1] as Knot;
    const end = curve[knotIndex] as Knot;
    const endTangent = getTangent(start, end, curve[knotIndex + 1]);
    const widthMs = end.timeMs - start.timeMs;
    const secant = (end.mv - start.mv) / widthMs;
    const quadratic = (3 * secant - 2 * startTangent - endTangent) / widthMs;
    const cubic = (startTangent + endTangent - 2 * secant) / (widthMs * widthMs);
    const startIndex = Math.max(0, Math.ceil(start.timeMs / SAMPLE_PERIOD_MS));
    const endIndex = Math.min(samples.length, Math.ceil(end.timeMs / SAMPLE_PERIOD_MS));
    for (let index = startIndex; index < endIndex; index += 1) {
      const ms = index * SAMPLE_PERIOD_MS - start.timeMs;
      (samples[index] as number) += start.mv + ms * (startTangent + ms * (quadratic + ms * cubic));
    }
    startTangent = endTangent;
  }
}
