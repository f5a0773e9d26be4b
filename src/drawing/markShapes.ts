import type { SkRect } from '@shopify/react-native-skia';

import { SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { SMALL_BOX_MS } from '@/ecg/paperScale';
import { isOverviewMark, type StripMark } from '@/ecg/stripMark';

import type { PaperGeometry } from './paperGeometry';
import { findVoltageRange, projectVoltage, sliceSamples, type Signal } from './projection';

export interface MarkShape {
  readonly mark: StripMark;
  /** The bounds of the circle, bracket or band. For a caption, the point that it names. */
  readonly rect: SkRect;
}

const P_WAVE_HALF_WIDTH_MS = 60;

/** Brackets share one row below the trace. */
export function findBracketY(signal: Signal, geometry: PaperGeometry): number {
  return Math.min(
    projectVoltage(geometry, findVoltageRange(signal).minMv) + SPACE.sm,
    geometry.height - geometry.insets.bottom - STRIP_SIZE.bracketHeight - SPACE.xxs,
  );
}

/** At the height of the tallest wave within reachMs. */
function getCaptionAnchor(
  atMs: number,
  reachMs: number,
  signal: Signal,
  geometry: PaperGeometry,
): SkRect {
  const { maxMv } = findVoltageRange(signal, atMs - reachMs, atMs + reachMs);
  return { x: atMs * geometry.ptPerMs, y: projectVoltage(geometry, maxMv), width: 0, height: 0 };
}

/** Centers on the median voltage, so that a circle around a buried P wave ignores the R wave. */
function getCircleRect(atMs: number, signal: Signal, geometry: PaperGeometry): SkRect {
  const samples = sliceSamples(signal, atMs - P_WAVE_HALF_WIDTH_MS, atMs + P_WAVE_HALF_WIDTH_MS);
  const medianMv = samples.slice().sort()[Math.floor(samples.length / 2)] ?? 0;
  const radius = Math.max(2 * P_WAVE_HALF_WIDTH_MS * geometry.ptPerMs, STRIP_SIZE.minCircleRadius);
  // Raised, to hold the wave's caption too.
  const centerY = projectVoltage(geometry, medianMv) - SPACE.sm;
  return {
    x: atMs * geometry.ptPerMs - radius,
    y: centerY - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
}

export function createMarkShape(
  mark: StripMark,
  signal: Signal,
  geometry: PaperGeometry,
  bracketY: number,
): MarkShape {
  if (mark.kind === 'caption') {
    // Counts share one row above the whole trace.
    const reachMs = isOverviewMark(mark) ? Infinity : SMALL_BOX_MS;
    return { mark, rect: getCaptionAnchor(mark.atMs, reachMs, signal, geometry) };
  }
  if (mark.kind === 'circle') return { mark, rect: getCircleRect(mark.atMs, signal, geometry) };
  const x = Math.max(mark.fromMs * geometry.ptPerMs, 0);
  const width = Math.min(mark.toMs * geometry.ptPerMs, geometry.width) - x;
  if (mark.kind === 'bracket' && mark.hasLegs) {
    const { top, bottom } = geometry.insets;
    const height = geometry.height - top - bottom - STRIP_SIZE.labelLane / 2;
    return { mark, rect: { x, width, y: top, height } };
  }
  return mark.kind === 'band'
    ? { mark, rect: { x, width, y: 0, height: geometry.height } }
    : { mark, rect: { x, width, y: bracketY, height: STRIP_SIZE.bracketHeight } };
}
