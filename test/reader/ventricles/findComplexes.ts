import { detrendSignal, smoothSignal } from '../signal/filters';
import { decimateSignal, toSampleCount, type Signal } from '../signal/signal';
import { getMedian, getQuantile } from '../signal/statistics';
import { findRepeatingComplexes } from './findRepeatingComplexes';
import { findSharpComplexes, getSharpness } from './findSharpComplexes';

const MIN_SHARPNESS_CONTRAST = 5.5;
/** That of a sine wave 0.6 mm from peak to trough. */
const MIN_MEDIAN_DEFLECTION_MV = 0.021;
/** A complex that peaks closer than this to an edge is cut by it. */
const EDGE_MARGIN_MS = 48;

/** The trace without noise and without waves longer than about 2 * radiusMs. */
function getWaves(trace: Signal, radiusMs: number): Signal {
  return detrendSignal(smoothSignal(trace, 8), radiusMs);
}

/** Whether the trace is in motion most of the time, which lone P waves and drift are not. */
export function isOscillating(trace: Signal): boolean {
  return getMedian(decimateSignal(getWaves(trace, 140)).map(Math.abs)) >= MIN_MEDIAN_DEFLECTION_MV;
}

function hasQuietBaseline(sharpness: Signal): boolean {
  const values = decimateSignal(sharpness);
  return getQuantile(values, 0.97) >= MIN_SHARPNESS_CONTRAST * getQuantile(values, 0.3);
}

function findTips(trace: Signal): number[] {
  const sharpness = getSharpness(trace);
  if (hasQuietBaseline(sharpness)) return findSharpComplexes(trace, sharpness);
  return isOscillating(trace) ? findRepeatingComplexes(getWaves(trace, 300)) : [];
}

/** Returns the index of the tip of each whole QRS complex's largest deflection. */
export function findComplexes(trace: Signal): number[] {
  const margin = toSampleCount(EDGE_MARGIN_MS);
  return findTips(trace).filter((tip) => tip >= margin && tip < trace.length - margin);
}
