import { SIZE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';

import { getPartTimeMs, type CaliperPart, type CaliperSpan } from './caliperSpan';

interface TouchTarget {
  readonly centerX: number;
  readonly width: number;
}

/** The paper x of a leg's handle, or of the middle of the bar. */
export function getHandleX(span: CaliperSpan, part: CaliperPart, ptPerMs: number): number {
  'worklet';
  const centerX = getPartTimeMs(span, 'bar') * ptPerMs;
  if (part === 'bar') return centerX;
  const barWidth = Math.max((span.toMs - span.fromMs) * ptPerMs, STRIP_SIZE.caliperMinBar);
  return part === 'leftLeg' ? centerX - barWidth / 2 : centerX + barWidth / 2;
}

/** The three targets adjoin. On a short span the legs' move outward, to leave the bar its own. */
export function getTouchTarget(span: CaliperSpan, part: CaliperPart, ptPerMs: number): TouchTarget {
  'worklet';
  const centerX = getHandleX(span, 'bar', ptPerMs);
  const handleDistance = 2 * (getHandleX(span, 'rightLeg', ptPerMs) - centerX);
  const barWidth = Math.max(handleDistance - SIZE.touchTarget, SIZE.touchTarget);
  if (part === 'bar') return { centerX, width: barWidth };
  const offset = (barWidth + SIZE.touchTarget) / 2;
  return { centerX: centerX + (part === 'leftLeg' ? -offset : offset), width: SIZE.touchTarget };
}
