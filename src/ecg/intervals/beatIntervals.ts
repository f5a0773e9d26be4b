import { getLengthMs, getQtInterval, type Interval } from '@/ecg/findings/measurements';
import { formatIntervalValue, roundToHundredthMs, type IntervalUnit } from '@/ecg/formatInterval';
import { getStripId, type Beat, type Strip } from '@/ecg/strip';
import type { StripMark } from '@/ecg/stripMark';

/** In the order in which a beat is measured. */
export const INTERVAL_IDS = ['pr', 'qrs', 'qt'] as const;

export type IntervalId = (typeof INTERVAL_IDS)[number];

export const INTERVAL_NAMES: Readonly<Record<IntervalId, string>> = {
  pr: 'PR',
  qrs: 'QRS',
  qt: 'QT',
};

export const INTERVAL_TOLERANCES_MS: Readonly<Record<IntervalId, number>> = {
  pr: 30,
  qrs: 20,
  qt: 40,
};

export interface Measurement {
  /** Null for the answer that there is no PR to measure. */
  readonly durationMs: number | null;
  /** The strip time of the left caliper leg; null unless the calipers gave `durationMs`. */
  readonly fromMs: number | null;
}

export const NO_PR_MEASUREMENT: Measurement = { durationMs: null, fromMs: null };

export function getBeat(strip: Strip, beatIndex: number): Beat {
  const beat = strip.beats[beatIndex];
  if (!beat) throw new RangeError(`Strip ${getStripId(strip)} has no beatIndex ${beatIndex}`);
  return beat;
}

/** Returns null for the PR of a beat that has none. */
export function findBeatInterval(beat: Beat, intervalId: IntervalId): Interval | null {
  const { qrs, prMs } = beat;
  switch (intervalId) {
    case 'pr':
      return prMs === null ? null : { fromMs: qrs.onsetMs - prMs, toMs: qrs.onsetMs };
    case 'qrs':
      return { fromMs: qrs.onsetMs, toMs: qrs.endMs };
    case 'qt':
      return getQtInterval(beat);
  }
}

/** Rounded as the calipers read, so that a verdict agrees with the figures shown in either unit. */
function roundLengthMs(interval: Interval): number {
  return roundToHundredthMs(getLengthMs(interval));
}

export function getExpectedMs(beat: Beat, intervalId: IntervalId): number | null {
  const interval = findBeatInterval(beat, intervalId);
  return interval && roundLengthMs(interval);
}

/** A band with the interval's name and value; no mark for the PR of a beat that has none. */
export function markExpectedInterval(
  beat: Beat,
  intervalId: IntervalId,
  unit: IntervalUnit,
): StripMark[] {
  const interval = findBeatInterval(beat, intervalId);
  if (!interval) return [];
  const text = `${INTERVAL_NAMES[intervalId]} ${formatIntervalValue(roundLengthMs(interval), unit)}`;
  return [{ kind: 'band', ...interval, text, isAnswer: true }];
}
