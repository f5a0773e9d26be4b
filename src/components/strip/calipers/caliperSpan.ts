import type { Measurement } from '@/ecg/intervals/beatIntervals';
import { SMALL_BOX_MS } from '@/ecg/paperScale';

/** A nudge, and the precision of the reading. The legs themselves rest anywhere. */
export const CALIPER_STEP_MS = SMALL_BOX_MS / 4;

const INITIAL_SPAN_MS = 600;
const MIN_MARCH_SPAN_MS = SMALL_BOX_MS;

export const CALIPER_PARTS = ['leftLeg', 'bar', 'rightLeg'] as const;

export type CaliperPart = (typeof CALIPER_PARTS)[number];

export interface CaliperSpan {
  readonly fromMs: number;
  readonly toMs: number;
  /** The part moved last, which a nudge moves. Null until the calipers have been moved. */
  readonly activePart: CaliperPart | null;
}

export function createInitialSpan(centerMs: number): CaliperSpan {
  const fromMs = centerMs - INITIAL_SPAN_MS / 2;
  return { fromMs, toMs: fromMs + INITIAL_SPAN_MS, activePart: null };
}

/** Returns null for a measurement that the calipers did not make. */
export function restoreSpan({ fromMs, durationMs }: Measurement): CaliperSpan | null {
  if (fromMs === null || durationMs === null) return null;
  return { fromMs, toMs: fromMs + durationMs, activePart: 'rightLeg' };
}

export function getReadingMs({ fromMs, toMs }: CaliperSpan): number {
  'worklet';
  return Math.round((toMs - fromMs) / CALIPER_STEP_MS) * CALIPER_STEP_MS;
}

export function getPartTimeMs({ fromMs, toMs }: CaliperSpan, part: CaliperPart): number {
  'worklet';
  if (part === 'bar') return (fromMs + toMs) / 2;
  return part === 'leftLeg' ? fromMs : toMs;
}

/** The time to center in a view of visibleMs: the whole span if it fits, or else the active leg. */
export function getSpanFocusMs(span: CaliperSpan, visibleMs: number): number {
  if (span.toMs - span.fromMs < visibleMs) return getPartTimeMs(span, 'bar');
  return span.activePart === 'rightLeg' ? span.toMs : span.fromMs;
}

/** Moves a part within the strip. A leg that passes the other one swaps with it. */
export function movePart(
  span: CaliperSpan,
  part: CaliperPart,
  offsetMs: number,
  durationMs: number,
): CaliperSpan {
  'worklet';
  const minOffsetMs = -(part === 'rightLeg' ? span.toMs : span.fromMs);
  const maxOffsetMs = durationMs - (part === 'leftLeg' ? span.fromMs : span.toMs);
  const shiftMs = Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
  const fromMs = part === 'rightLeg' ? span.fromMs : span.fromMs + shiftMs;
  const toMs = part === 'leftLeg' ? span.toMs : span.toMs + shiftMs;
  if (fromMs <= toMs) return { fromMs, toMs, activePart: part };
  return { fromMs: toMs, toMs: fromMs, activePart: part === 'leftLeg' ? 'rightLeg' : 'leftLeg' };
}

/** March repeats the span. Line 0 is the left leg, and line 1 the right leg. */
function findNearestLineIndex({ fromMs, toMs }: CaliperSpan, timeMs: number): number {
  'worklet';
  return Math.round((timeMs - fromMs) / (toMs - fromMs));
}

function hasMarchLine({ fromMs, toMs }: CaliperSpan, lineIndex: number): boolean {
  'worklet';
  return toMs - fromMs >= MIN_MARCH_SPAN_MS && lineIndex !== 0 && lineIndex !== 1;
}

/** The time of the line lineOffset after the one nearest centerMs, or null where a leg is. */
export function getMarchTimeMs(
  span: CaliperSpan,
  centerMs: number,
  lineOffset: number,
): number | null {
  'worklet';
  const lineIndex = findNearestLineIndex(span, centerMs) + lineOffset;
  return hasMarchLine(span, lineIndex) ? span.fromMs + lineIndex * (span.toMs - span.fromMs) : null;
}

/**
 * Moves the March line nearest timeMs by offsetMs, and keeps the left leg still. The tenth line
 * changes the span by a tenth of its move, so a far line fits the span finely.
 */
export function fitMarchLine(
  span: CaliperSpan,
  timeMs: number,
  offsetMs: number,
  durationMs: number,
): CaliperSpan {
  'worklet';
  const lineIndex = findNearestLineIndex(span, timeMs);
  if (!hasMarchLine(span, lineIndex)) return span;
  const minChangeMs = 2 * MIN_MARCH_SPAN_MS - (span.toMs - span.fromMs);
  const changeMs = Math.max(offsetMs / lineIndex, Math.min(minChangeMs, 0));
  return movePart(span, 'rightLeg', changeMs, durationMs);
}
