import type { SkRect } from '@shopify/react-native-skia';

import { SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { findMinimum } from '@/ecg/findings/measurements';

import type { MarkLayout } from './markLayout';

const SHIFT_STEP = SPACE.xxs;
/** Nearest first: 0, 2, -2, 4 and so on, up to half a label. */
const SHIFTS = Array.from(
  { length: STRIP_SIZE.labelWidth / SHIFT_STEP + 1 },
  (_, index) => Math.ceil(index / 2) * (index % 2 === 0 ? -SHIFT_STEP : SHIFT_STEP),
);

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function getCenterX({ x, width }: SkRect): number {
  return x + width / 2;
}

/**
 * The paper x to center in a view of viewWidth. It is as near focusX as shows the nearest label,
 * shifted a little where that leaves fewer labels cut by the view's edges.
 */
export function findViewCenterX(
  labels: MarkLayout['labels'],
  focusX: number,
  viewWidth: number,
  paperWidth: number,
): number {
  // Where the whole paper is in view, focusX is kept for a view that later narrows.
  if (labels.length === 0 || viewWidth >= paperWidth) return focusX;
  const rects = labels.map(({ rect }) => rect);
  const halfWidth = viewWidth / 2;
  const nearest = findMinimum(rects, (rect) => Math.abs(getCenterX(rect) - focusX));
  const reach = Math.max(halfWidth - nearest.width / 2 - SPACE.xl, 0);
  const constrainCenter = (centerX: number): number => {
    const revealingX = clamp(centerX, getCenterX(nearest) - reach, getCenterX(nearest) + reach);
    return clamp(revealingX, halfWidth, paperWidth - halfWidth);
  };
  const countCutLabels = (centerX: number): number =>
    rects.filter(
      (rect) =>
        Math.abs(Math.abs(getCenterX(rect) - centerX) - halfWidth) < rect.width / 2 + SHIFT_STEP,
    ).length;
  const candidateXs = SHIFTS.map((shift) => constrainCenter(constrainCenter(focusX) + shift));
  return findMinimum(candidateXs, countCutLabels);
}
