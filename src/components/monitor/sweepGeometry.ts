import { MONITOR_OPACITY, MONITOR_SIZE } from '@/design/monitorMetrics';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { COUNTING_WINDOW_MM, roundToPixel, TALLEST_TRACE_MM } from '@/drawing/paperGeometry';
import type { Projection } from '@/drawing/projection';
import { PAPER_GAIN_MM_PER_MV, SMALL_BOX_MS, TRACE_MAX_MV } from '@/ecg/paperScale';

/** A trace is cut into pages, each as wide as the monitor. */
export interface SweepGeometry extends Projection {
  readonly width: number;
  readonly height: number;
  readonly pixelRatio: number;
  readonly pageMs: number;
  /** Whether each page appears whole, with no moving edge. */
  readonly isPaged: boolean;
}

interface SweepConstraints extends Pick<SweepGeometry, 'width' | 'pixelRatio' | 'isPaged'> {
  /** Includes the readout lane. */
  readonly maxHeight: number;
}

/** It takes no signal, so neither scale nor baseline can hint at the rhythm to come. */
export function createSweepGeometry({ maxHeight, ...display }: SweepConstraints): SweepGeometry {
  const { readoutLane, traceMargin } = MONITOR_SIZE;
  const fittingPtPerMm = Math.min(
    display.width / COUNTING_WINDOW_MM,
    (maxHeight - readoutLane - 2 * traceMargin) / TALLEST_TRACE_MM,
    STRIP_SIZE.maxMillimeter,
  );
  const ptPerMm = Math.max(fittingPtPerMm, STRIP_SIZE.minMillimeter);
  const ptPerMv = ptPerMm * PAPER_GAIN_MM_PER_MV;
  return {
    ...display,
    ptPerMv,
    ptPerMs: ptPerMm / SMALL_BOX_MS,
    pageMs: (display.width * SMALL_BOX_MS) / ptPerMm,
    baselineY: traceMargin + TRACE_MAX_MV * ptPerMv,
    height: Math.round(TALLEST_TRACE_MM * ptPerMm) + 2 * traceMargin,
  };
}

export function countPages({ pageMs }: SweepGeometry, durationMs: number): number {
  return Math.ceil(durationMs / pageMs);
}

/** The sweep position at which `timeMs` comes into view. */
export function getRevealMs({ isPaged, pageMs }: SweepGeometry, timeMs: number): number {
  return isPaged ? Math.floor(timeMs / pageMs) * pageMs : timeMs;
}

interface PageMask {
  /** The left edge of a page-wide window, through which the page shows. */
  readonly x: number;
  readonly opacity: number;
}

/** The window's right edge writes the page, and on the next pass its left edge erases it. */
export function getPageMask(
  { width, pageMs, pixelRatio, isPaged }: SweepGeometry,
  pageIndex: number,
  positionMs: number,
): PageMask {
  'worklet';
  const passCount = positionMs / pageMs - pageIndex;
  if (isPaged) return { x: Math.floor(passCount) === 0 ? 0 : -width, opacity: 1 };
  const overrunX = Math.max(passCount - 1, -1) * width;
  // The erase bar opens, and the page dims, over the first stretch of the next pass.
  const opening = Math.min(Math.max(overrunX / MONITOR_SIZE.eraseBar, 0), 1);
  return {
    x: roundToPixel(Math.min(overrunX + opening * MONITOR_SIZE.eraseBar, width), pixelRatio),
    opacity: 1 - opening * (1 - MONITOR_OPACITY.previousPage),
  };
}
