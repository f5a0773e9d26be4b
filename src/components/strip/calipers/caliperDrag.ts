import type { SkPoint } from '@shopify/react-native-skia';

import { convertTimeToX, convertXToTime, getScrollX, type Viewport } from '../scroll/viewport';
import { findPartAtPoint } from './caliperHitTest';
import { movePart, snapToStep, type CaliperPart, type CaliperSpan } from './caliperSpan';
import type { DragExtent } from './edgeScroll';

// A tap that slips by less than this keeps the current measurement.
const MIN_PLACEMENT_DISTANCE = 5;

/** The state of the calipers when a pointer went down. */
export interface CaliperDrag extends DragExtent {
  readonly span: CaliperSpan;
  /** Null for a drag that places both legs afresh. */
  readonly part: CaliperPart | null;
  readonly startX: number;
  readonly startMs: number;
}

export function beginDrag(
  span: CaliperSpan,
  { x, y }: SkPoint,
  viewport: Viewport,
  paperHeight: number,
): CaliperDrag {
  'worklet';
  const paperPoint = { x: x + getScrollX(viewport), y };
  const part = findPartAtPoint(span, paperPoint, viewport.ptPerMs, paperHeight);
  const carriedLegXs = (part === 'bar' ? [span.fromMs, span.toMs] : [])
    .map((timeMs) => convertTimeToX(viewport, timeMs))
    .filter((legX) => legX >= 0 && legX <= viewport.width);
  return {
    span,
    part,
    startX: x,
    startMs: convertXToTime(viewport, x),
    minX: Math.min(x, ...carriedLegXs),
    maxX: Math.max(x, ...carriedLegXs),
  };
}

/** Works in strip time, so that the result also follows a scroll during the drag. */
export function getDraggedSpan(
  { span, part, startMs }: CaliperDrag,
  pointerX: number,
  viewport: Viewport,
): CaliperSpan {
  'worklet';
  const offsetMs = convertXToTime(viewport, pointerX) - startMs;
  if (part !== null) return movePart(span, part, offsetMs, viewport.durationMs);
  if (Math.abs(offsetMs) * viewport.ptPerMs < MIN_PLACEMENT_DISTANCE) return span;
  const anchorMs = snapToStep(startMs);
  const closedSpan = { fromMs: anchorMs, toMs: anchorMs, activePart: null };
  return movePart(closedSpan, 'rightLeg', offsetMs, viewport.durationMs);
}
