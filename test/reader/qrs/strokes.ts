import { scaleSignal } from '../signal/filters';
import { findBestIndex } from '../signal/search';
import { SAMPLE_MS, getSample, toSampleCount, type Signal } from '../signal/signal';

/** In mV a sample. Every stroke of a QRS is at least this steep. */
export const MIN_STROKE_SLOPE = (2.2 * SAMPLE_MS) / 1000;

const CORNER = { radiusMs: 20, maxOnwardFraction: 0.45 };
/** A step could be the tail of the stroke before it, so it must be larger to count. */
const EXTRA_STEP_MV = 0.01;
const INVERTED_P = { depthMv: 0.08, delayMs: 32, returnMs: 24, returnMv: 0.045 };

/** Where to look for a minor stroke, beyond the main wave of a QRS. */
export interface StrokeSearch {
  /** Runs away from the tip of the QRS, which points up. */
  readonly limb: Signal;
  readonly fromIndex: number;
  /** How far a stroke must rise beyond what MIN_STROKE_SLOPE would give. */
  readonly noiseMv: number;
}

/** How late a minor stroke may start, and how long it may last. */
interface StrokeLimits {
  readonly delayMs: number;
  readonly durationMs: number;
}

/** In mV a sample. */
export function getSlope(limb: Signal, fromIndex: number, toIndex: number): number {
  return (getSample(limb, toIndex) - getSample(limb, fromIndex)) / (toIndex - fromIndex);
}

/** The end of an upstroke that stands above the noise and stops at a corner; or null. */
export function findUpstrokeEnd(
  { limb, fromIndex, noiseMv }: StrokeSearch,
  limits: StrokeLimits,
): number | null {
  const maxLength = toSampleCount(limits.durationMs);
  const lastStart = fromIndex + toSampleCount(limits.delayMs);
  const minSlope = Math.max(MIN_STROKE_SLOPE, getSlope(limb, fromIndex, lastStart + maxLength));
  const getExcessMv = (index: number): number => getSample(limb, index) - minSlope * index;
  const start = findBestIndex(fromIndex, lastStart, (index) => -getExcessMv(index));
  const end = findBestIndex(start, start + maxLength, getExcessMv);
  const onwardSlope = getSlope(limb, end, end + toSampleCount(CORNER.radiusMs));
  const hasCorner = onwardSlope <= CORNER.maxOnwardFraction * getSlope(limb, start, end);
  return hasCorner && getExcessMv(end) - getExcessMv(start) >= noiseMv ? end : null;
}

/** The end of a further downstroke, beyond a notch or a shoulder; or null. */
export function findStepEnd(
  { limb, fromIndex, noiseMv }: StrokeSearch,
  limits: StrokeLimits,
): number | null {
  const inverted = { limb: scaleSignal(limb, -1), fromIndex, noiseMv: noiseMv + EXTRA_STEP_MV };
  return findUpstrokeEnd(inverted, limits);
}

/** Beside a narrow QRS, a deep step that comes late or rebounds is an inverted P wave. */
export function findNarrowStepEnd(search: StrokeSearch, limits: StrokeLimits): number | null {
  const { limb, fromIndex } = search;
  const end = findStepEnd(search, limits);
  if (end === null) return null;
  const getRiseMv = (index: number): number => getSample(limb, index) - getSample(limb, end);
  const isLate = end - fromIndex > toSampleCount(INVERTED_P.delayMs);
  const rebounds = getRiseMv(end + toSampleCount(INVERTED_P.returnMs)) > INVERTED_P.returnMv;
  return getRiseMv(fromIndex) > INVERTED_P.depthMv && (isLate || rebounds) ? null : end;
}
