import { SMALL_BOX_MS } from '@/ecg/paperScale';

/** Legs rest on multiples of a quarter of a small box. */
export const CALIPER_STEP_MS = SMALL_BOX_MS / 4;

const INITIAL_SPAN_MS = 600;

export const CALIPER_PARTS = ['leftLeg', 'bar', 'rightLeg'] as const;

export type CaliperPart = (typeof CALIPER_PARTS)[number];

export interface CaliperSpan {
  readonly fromMs: number;
  readonly toMs: number;
  /** The part moved last, which a nudge moves. Null until the calipers have been moved. */
  readonly activePart: CaliperPart | null;
}

export function snapToStep(timeMs: number): number {
  'worklet';
  return Math.round(timeMs / CALIPER_STEP_MS) * CALIPER_STEP_MS;
}

export function createInitialSpan(centerMs: number): CaliperSpan {
  const fromMs = snapToStep(centerMs - INITIAL_SPAN_MS / 2);
  return { fromMs, toMs: fromMs + INITIAL_SPAN_MS, activePart: null };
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

/** Moves a part by whole steps within the strip. A leg that passes the other one swaps with it. */
export function movePart(
  span: CaliperSpan,
  part: CaliperPart,
  offsetMs: number,
  durationMs: number,
): CaliperSpan {
  'worklet';
  const minOffsetMs = -(part === 'rightLeg' ? span.toMs : span.fromMs);
  const maxOffsetMs = durationMs - (part === 'leftLeg' ? span.fromMs : span.toMs);
  const shiftMs = Math.min(Math.max(snapToStep(offsetMs), minOffsetMs), maxOffsetMs);
  const fromMs = part === 'rightLeg' ? span.fromMs : span.fromMs + shiftMs;
  const toMs = part === 'leftLeg' ? span.toMs : span.toMs + shiftMs;
  if (fromMs <= toMs) return { fromMs, toMs, activePart: part };
  return { fromMs: toMs, toMs: fromMs, activePart: part === 'leftLeg' ? 'rightLeg' : 'leftLeg' };
}

/**
 * The time of one of lineCount repeats of the span, or null on a leg or past the strip's end. The
 * repeats cover the strip; where a short span would need more lines, they surround the legs.
 */
export function getMarchTimeMs(
  { fromMs, toMs }: CaliperSpan,
  lineIndex: number,
  lineCount: number,
  durationMs: number,
): number | null {
  'worklet';
  const spanMs = toMs - fromMs;
  if (spanMs === 0) return null;
  const countAfter = Math.floor((durationMs - fromMs) / spanMs) + 1;
  const maxCountBefore = Math.max(Math.floor(lineCount / 2), lineCount - countAfter);
  const countBefore = Math.min(Math.floor(fromMs / spanMs), maxCountBefore);
  const timeMs = fromMs + (lineIndex - countBefore) * spanMs;
  return timeMs > durationMs || timeMs === fromMs || timeMs === toMs ? null : timeMs;
}
