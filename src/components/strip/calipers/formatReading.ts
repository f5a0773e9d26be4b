import { CALIPER_TEXT } from '@/constants/stripText';
import type { IntervalUnit } from '@/ecg/formatInterval';
import { MS_PER_MINUTE, SMALL_BOX_MS } from '@/ecg/paperScale';
import type { Strip, WaveSpan } from '@/ecg/strip';

import { getReadingMs, type CaliperSpan } from './caliperSpan';

/** How far a leg may miss a wave, and how far two legs may differ in their places on two waves. */
const LIKE_POINT_TOLERANCE_MS = SMALL_BOX_MS;

/** A wave, and the time from it to the same wave of the next beat. */
interface Cycle extends WaveSpan {
  readonly lengthMs: number;
}

export interface ReadingFormat {
  readonly unit: IntervalUnit;
  readonly formatInterval: (durationMs: number, unit: IntervalUnit) => string;
  /** A span has a rate only where it matches one of these. */
  readonly cycles: readonly Cycle[];
}

function listWaveCycles(waves: readonly WaveSpan[]): Cycle[] {
  return waves.flatMap(({ onsetMs, endMs }, index) => {
    const nextWave = waves[index + 1];
    return nextWave ? { onsetMs, endMs, lengthMs: nextWave.onsetMs - onsetMs } : [];
  });
}

export function listCycles({ beats, pWaves, flutterWaves, pacingSpikes }: Strip): Cycle[] {
  return [
    beats.map(({ peakMs }) => ({ onsetMs: peakMs, endMs: peakMs })),
    beats.map(({ qrs }) => qrs),
    beats.map(({ tWave }) => tWave),
    pWaves,
    flutterWaves,
    // An atrial spike starts its P wave, but a ventricular one may have no QRS.
    pacingSpikes
      .filter(({ chamber }) => chamber === 'ventricular')
      .map(({ timeMs }) => ({ onsetMs: timeMs, endMs: timeMs })),
  ].flatMap(listWaveCycles);
}

function isOnLikePoints({ fromMs, toMs }: CaliperSpan, cycles: readonly Cycle[]): boolean {
  'worklet';
  return cycles.some(
    ({ onsetMs, endMs, lengthMs }) =>
      fromMs >= onsetMs - LIKE_POINT_TOLERANCE_MS &&
      fromMs <= endMs + LIKE_POINT_TOLERANCE_MS &&
      Math.abs(toMs - fromMs - lengthMs) <= LIKE_POINT_TOLERANCE_MS,
  );
}

/**
 * Reads the exact span to the nearest step, which is as finely as a finger can place a leg. The
 * initial span has no reading, because it could be mistaken for one of the strip's intervals.
 */
export function formatReading(
  span: CaliperSpan,
  { unit, formatInterval, cycles }: ReadingFormat,
): string {
  'worklet';
  if (span.activePart === null) return CALIPER_TEXT.hint;
  const spanMs = getReadingMs(span);
  const boxCount = spanMs / SMALL_BOX_MS;
  const segments = [
    formatInterval(spanMs, unit),
    `${boxCount} ${boxCount === 1 ? CALIPER_TEXT.smallBox : CALIPER_TEXT.smallBoxes}`,
  ];
  if (isOnLikePoints(span, cycles)) {
    segments.push(`${Math.round(MS_PER_MINUTE / spanMs)} ${CALIPER_TEXT.beatsPerMinute}`);
  }
  return segments.join(CALIPER_TEXT.separator);
}
