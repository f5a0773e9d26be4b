import type { SkPoint } from '@shopify/react-native-skia';

import { SIZE, SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';

import { getPartTimeMs, type CaliperPart, type CaliperSpan } from './caliperSpan';

const LEG_HIT_SLOP = SPACE.md;

/** The paper x of a leg's handle, or of the middle of the bar. */
export function getHandleX(span: CaliperSpan, part: CaliperPart, ptPerMs: number): number {
  'worklet';
  const centerX = getPartTimeMs(span, 'bar') * ptPerMs;
  if (part === 'bar') return centerX;
  const barWidth = Math.max((span.toMs - span.fromMs) * ptPerMs, STRIP_SIZE.caliperMinBar);
  return part === 'leftLeg' ? centerX - barWidth / 2 : centerX + barWidth / 2;
}

/** The part under a point on the paper, or null where a drag starts a new measurement. */
export function findPartAtPoint(
  span: CaliperSpan,
  point: SkPoint,
  ptPerMs: number,
  paperHeight: number,
): CaliperPart | null {
  'worklet';
  const centerX = getHandleX(span, 'bar', ptPerMs);
  const nearestLeg = point.x < centerX ? 'leftLeg' : 'rightLeg';
  if (point.y < paperHeight - SIZE.touchTarget) {
    const legDistance = Math.abs(point.x - getPartTimeMs(span, nearestLeg) * ptPerMs);
    return span.activePart !== null && legDistance <= LEG_HIT_SLOP ? nearestLeg : null;
  }
  const handleOffset = getHandleX(span, 'rightLeg', ptPerMs) - centerX;
  const barReach = Math.max(handleOffset - SIZE.touchTarget / 2, SIZE.touchTarget / 2);
  const centerDistance = Math.abs(point.x - centerX);
  if (centerDistance < barReach) return 'bar';
  return centerDistance <= barReach + SIZE.touchTarget ? nearestLeg : null;
}
