import type { SkRect, SkSize } from '@shopify/react-native-skia';

import { SPACE } from '@/design/metrics';

import type { PaperGeometry } from './paperGeometry';
import { findVoltageRange, projectVoltage, type Signal } from './projection';

const LABEL_GAP = SPACE.xxs;
const SEARCH_STEP = SPACE.xxs;

export interface LabelRequest extends SkSize {
  readonly centerX: number;
  readonly preferredY: number;
  /** Which way to search first when the preferred position is taken: away from the trace. */
  readonly direction: 'up' | 'down';
}

function areTooClose(first: SkRect, second: SkRect): boolean {
  return (
    first.x < second.x + second.width + LABEL_GAP &&
    second.x < first.x + first.width + LABEL_GAP &&
    first.y < second.y + second.height + LABEL_GAP &&
    second.y < first.y + first.height + LABEL_GAP
  );
}

function listCandidateYs(request: LabelRequest, { height, insets }: PaperGeometry): number[] {
  const minY = insets.top + LABEL_GAP;
  const maxY = height - insets.bottom - request.height - LABEL_GAP;
  const startY = Math.min(Math.max(request.preferredY, minY), maxY);
  const upwardYs: number[] = [];
  const downwardYs: number[] = [];
  for (let y = startY; y >= minY; y -= SEARCH_STEP) upwardYs.push(y);
  for (let y = startY; y <= maxY; y += SEARCH_STEP) downwardYs.push(y);
  return request.direction === 'up' ? [...upwardYs, ...downwardYs] : [...downwardYs, ...upwardYs];
}

/**
 * Finds the nearest position in the label's column that is clear of occupiedRects and, if possible,
 * of the trace. A label never moves sideways, where it would appear to name another wave. Returns
 * undefined when the column is full.
 */
export function positionLabel(
  request: LabelRequest,
  occupiedRects: readonly SkRect[],
  signal: Signal,
  geometry: PaperGeometry,
): SkRect | undefined {
  const { width, height, centerX } = request;
  const x = Math.min(Math.max(centerX - width / 2, LABEL_GAP), geometry.width - width - LABEL_GAP);
  const range = findVoltageRange(signal, x / geometry.ptPerMs, (x + width) / geometry.ptPerMs);
  const traceRect = {
    x,
    width,
    y: projectVoltage(geometry, range.maxMv),
    height: (range.maxMv - range.minMv) * geometry.ptPerMv,
  };
  const candidates = listCandidateYs(request, geometry).map((y) => ({
    x,
    y,
    width,
    height,
  }));
  const isUnoccupied = (rect: SkRect): boolean =>
    !occupiedRects.some((other) => areTooClose(rect, other));
  return (
    candidates.find((rect) => !areTooClose(rect, traceRect) && isUnoccupied(rect)) ??
    candidates.find(isUnoccupied)
  );
}
