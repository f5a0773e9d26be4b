import type { SkRect } from '@shopify/react-native-skia';

import { SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { SMALL_BOX_MS } from '@/ecg/paperScale';
import type { StripMark } from '@/ecg/stripMark';

import type { PaperGeometry } from './paperGeometry';
import { findVoltageRange, projectVoltage, type Signal } from './projection';

export interface MarkShape {
  readonly mark: StripMark;
  /** The bounds of the circle, bracket or band. For a caption, the point that it names. */
  readonly rect: SkRect;
}

type PointMark = Extract<StripMark, { atMs: number }>;
type RangeMark = Extract<StripMark, { fromMs: number }>;

function getPointRect(mark: PointMark, signal: Signal, geometry: PaperGeometry): SkRect {
  const { maxMv } = findVoltageRange(signal, mark.atMs - SMALL_BOX_MS, mark.atMs + SMALL_BOX_MS);
  const radius = mark.kind === 'circle' ? STRIP_SIZE.markCircleRadius : 0;
  return {
    x: mark.atMs * geometry.ptPerMs - radius,
    y: projectVoltage(geometry, maxMv) - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
}

function getRangeRect(mark: RangeMark, signal: Signal, geometry: PaperGeometry): SkRect {
  const x = Math.max(mark.fromMs * geometry.ptPerMs, 0);
  const width = Math.min(mark.toMs * geometry.ptPerMs, geometry.width) - x;
  if (mark.kind === 'band') return { x, width, y: 0, height: geometry.height };
  const { minMv } = findVoltageRange(signal);
  const y = Math.min(
    projectVoltage(geometry, minMv) + SPACE.xs,
    geometry.height - STRIP_SIZE.bracketRowHeight,
  );
  return { x, width, y, height: STRIP_SIZE.bracketHeight };
}

export function createMarkShapes(
  marks: readonly StripMark[],
  signal: Signal,
  geometry: PaperGeometry,
): MarkShape[] {
  return marks.map((mark) => ({
    mark,
    rect:
      'atMs' in mark ? getPointRect(mark, signal, geometry) : getRangeRect(mark, signal, geometry),
  }));
}
