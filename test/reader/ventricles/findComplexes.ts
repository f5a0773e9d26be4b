import { detrendSignal, smoothSignal } from '../signal/filters';
import { toSampleCount, type Signal } from '../signal/signal';
import { getQuantile, getRootMeanSquare } from '../signal/statistics';
import { findRepeatingComplexes } from './findRepeatingComplexes';
import { findSharpComplexes, getSharpness } from './findSharpComplexes';

const MIN_SHARPNESS_CONTRAST = 5.5;
/** That of a sine wave 1 mm from peak to trough. */
const MIN_OSCILLATION_RMS_MV = 0.035;
/** A complex that peaks closer than this to an edge is cut by it. */
const EDGE_MARGIN_MS = 48;

/** The trace without noise and baseline wander. */
function getWaves(trace: Signal): Signal {
  return detrendSignal(smoothSignal(trace, 8), 300);
}

export function isOscillating(trace: Signal): boolean {
  return getRootMeanSquare(getWaves(trace)) >= MIN_OSCILLATION_RMS_MV;
}

function findTips(trace: Signal): number[] {
  const sharpness = getSharpness(trace);
  const hasBaseline =
    getQuantile(sharpness, 0.97) >= MIN_SHARPNESS_CONTRAST * getQuantile(sharpness, 0.3);
  if (hasBaseline) return findSharpComplexes(trace, sharpness);
  return isOscillating(trace) ? findRepeatingComplexes(getWaves(trace)) : [];
}

/** Returns the index of the tip of each whole QRS complex's largest deflection. */
export function findComplexes(trace: Signal): number[] {
  const margin = toSampleCount(EDGE_MARGIN_MS);
  return findTips(trace).filter((tip) => tip >= margin && tip < trace.length - margin);
}
