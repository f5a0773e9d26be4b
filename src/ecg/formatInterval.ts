import { MAX_NORMAL_PR_MS, MIN_NORMAL_PR_MS, MIN_WIDE_QRS_MS } from './normalLimits';

export const INTERVAL_UNITS = ['ms', 's'] as const;

export type IntervalUnit = (typeof INTERVAL_UNITS)[number];

const MS_PER_SECOND = 1000;
const MS_PER_HUNDREDTH = 10;
const SPOKEN_UNITS: Readonly<Record<IntervalUnit, string>> = { ms: 'milliseconds', s: 'seconds' };

// Every limit that the app cites belongs in one of these lists, so that one interval has one
// figure wherever it is shown.
const MIN_LIMITS_MS = [MIN_NORMAL_PR_MS, MIN_WIDE_QRS_MS];
const MAX_LIMITS_MS = [MAX_NORMAL_PR_MS];

/** Never rounds into a range from outside it: a long PR of 204 ms is 0.21 s, not 0.20 s. */
export function roundToHundredthMs(wholeMs: number): number {
  'worklet';
  const roundedMs = Math.round(wholeMs / MS_PER_HUNDREDTH) * MS_PER_HUNDREDTH;
  if (wholeMs < roundedMs && MIN_LIMITS_MS.includes(roundedMs)) return roundedMs - MS_PER_HUNDREDTH;
  if (wholeMs > roundedMs && MAX_LIMITS_MS.includes(roundedMs)) return roundedMs + MS_PER_HUNDREDTH;
  return roundedMs;
}

/** "160" or "0.16". */
export function formatIntervalValue(durationMs: number, unit: IntervalUnit): string {
  'worklet';
  const wholeMs = Math.round(durationMs);
  return unit === 'ms' ? String(wholeMs) : (roundToHundredthMs(wholeMs) / MS_PER_SECOND).toFixed(2);
}

/** "160 ms" or "0.16 s". */
export function formatInterval(durationMs: number, unit: IntervalUnit): string {
  'worklet';
  return `${formatIntervalValue(durationMs, unit)} ${unit}`;
}

/** "442 ms" or "0.442 s", for the result of a calculation, which rounding would falsify. */
export function formatExactInterval(wholeMs: number, unit: IntervalUnit): string {
  return `${unit === 'ms' ? wholeMs : (wholeMs / MS_PER_SECOND).toFixed(3)} ${unit}`;
}

/** "160 milliseconds" or "0.16 seconds", for a screen reader. */
export function formatSpokenInterval(durationMs: number, unit: IntervalUnit): string {
  return `${formatIntervalValue(durationMs, unit)} ${SPOKEN_UNITS[unit]}`;
}

/** Joins the values with `separator` and names the unit once: "0.16 to 0.24 s". */
export function formatIntervals(
  durationsMs: readonly number[],
  separator: string,
  unit: IntervalUnit,
): string {
  const values = durationsMs.map((durationMs) => formatIntervalValue(durationMs, unit));
  return `${values.join(separator)} ${unit}`;
}

/** One limit or a range, in `unit` and then in the other unit: "120–200 ms (0.12–0.20 s)". */
export function formatLimits(limitsMs: readonly number[], unit: IntervalUnit): string {
  const otherUnit = unit === 'ms' ? 's' : 'ms';
  return `${formatIntervals(limitsMs, '–', unit)} (${formatIntervals(limitsMs, '–', otherUnit)})`;
}

/** Fixed wording, or wording that cites an interval and so depends on the unit. */
export type UnitText = string | ((unit: IntervalUnit) => string);

export function resolveText(text: UnitText, unit: IntervalUnit): string {
  return typeof text === 'string' ? text : text(unit);
}
