import {
  fitMarchLine,
  getPartTimeMs,
  movePart,
  type CaliperPart,
  type CaliperSpan,
} from './caliperSpan';

/** Narrow, so that a leg can be placed on the last large box in view. */
const EDGE_ZONE_WIDTH = 10;
/** A drag that only ends in the zone is released before the paper moves. */
const EDGE_HOLD_MS = 400;
const EDGE_SCROLL_PT_PER_MS = 0.25;

export type DragTarget = CaliperPart | 'marchLine' | 'paper';

/** The state of the calipers when a pointer went down. */
export interface CaliperDrag {
  readonly target: DragTarget;
  readonly span: CaliperSpan;
  /** The strip time of the dragged part, or else of the pointer. */
  readonly startMs: number;
}

export function beginDrag(target: DragTarget, span: CaliperSpan, pointerMs: number): CaliperDrag {
  'worklet';
  const isPart = target !== 'paper' && target !== 'marchLine';
  return { target, span, startMs: isPart ? getPartTimeMs(span, target) : pointerMs };
}

/** A drag on the paper places both legs afresh, wherever they were. */
export function getDraggedSpan(
  { target, span, startMs }: CaliperDrag,
  offsetMs: number,
  durationMs: number,
): CaliperSpan {
  'worklet';
  if (target === 'marchLine') return fitMarchLine(span, startMs, offsetMs, durationMs);
  if (target !== 'paper') return movePart(span, target, offsetMs, durationMs);
  const closedSpan = { fromMs: startMs, toMs: startMs, activePart: null };
  return movePart(closedSpan, 'rightLeg', offsetMs, durationMs);
}

/** -1 or 1 for a point that was dragged into the zone at the left or right edge, and otherwise 0. */
export function findEdgeDirection(startX: number, offsetX: number, viewportWidth: number): number {
  'worklet';
  if (Math.abs(offsetX) <= EDGE_ZONE_WIDTH) return 0;
  const gap = offsetX > 0 ? viewportWidth - startX - offsetX : startX + offsetX;
  return gap < EDGE_ZONE_WIDTH ? Math.sign(offsetX) : 0;
}

/** In points a millisecond, for a point that has been in an edge zone for heldMs. */
export function getEdgeScrollSpeed(heldMs: number): number {
  'worklet';
  return heldMs > EDGE_HOLD_MS ? EDGE_SCROLL_PT_PER_MS : 0;
}
